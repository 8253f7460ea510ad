import type { CoachMessage } from '@katori/core/schemas/coachMessage.schemas';
import { type ReactElement, useRef, useState } from 'react';
import { type LayoutChangeEvent, ScrollView, StyleSheet } from 'react-native';
import { colors } from '../../constants/colors';
import { radii, spacing } from '../../constants/layout';
import { formatRelativeDate } from '../../helpers/date.helper';
import type { CoachChat } from '../../hooks/useCoachChat';
import { useToday } from '../../hooks/useToday';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Column } from '../Column';
import { CoachWelcome } from './CoachWelcome';
import { QuestionBubble } from './QuestionBubble';
import { QuestionChips } from './QuestionChips';
import { ReplyBubble } from './ReplyBubble';

const MESSAGES_PER_PAGE = 20;
/** How much of the question stays visible above a reply that is taller than the panel. */
const QUESTION_PEEK_HEIGHT = 64;

interface MessageListProps {
  messages: readonly CoachMessage[];
  hasOlderMessages: boolean;
  loadOlderMessages: () => void;
  chat: CoachChat;
  canAsk: boolean;
}

export function MessageList({
  messages,
  hasOlderMessages,
  loadOlderMessages,
  chat,
  canAsk,
}: MessageListProps): ReactElement {
  const today = useToday();
  const scrollViewRef = useRef<ScrollView>(null);
  const latestOffsetRef = useRef(0);
  const [visibleCount, setVisibleCount] = useState(MESSAGES_PER_PAGE);
  const [idWhenPagedBack, setIdWhenPagedBack] = useState<string>();
  const visibleMessages = messages.slice(-visibleCount);
  const latestMessage = messages.at(-1);
  const areChipsDisabled = !canAsk || chat.remainingCount === 0;

  /** A reply leads with its answer, so the list shows its start and not its end. */
  function scrollToLatestMessage(): void {
    if (latestMessage?.id !== idWhenPagedBack) {
      scrollViewRef.current?.scrollTo({
        y: latestOffsetRef.current - QUESTION_PEEK_HEIGHT,
        animated: false,
      });
    }
  }

  function measureLatestMessage(event: LayoutChangeEvent): void {
    latestOffsetRef.current = event.nativeEvent.layout.y;
    scrollToLatestMessage();
  }

  function showEarlierMessages(): void {
    setIdWhenPagedBack(latestMessage?.id);
    setVisibleCount(visibleCount + MESSAGES_PER_PAGE);
    if (hasOlderMessages && visibleCount + MESSAGES_PER_PAGE > messages.length) {
      loadOlderMessages();
    }
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={scrollToLatestMessage}
      onLayout={scrollToLatestMessage}
      style={styles.panel}
      contentContainerStyle={styles.content}
    >
      {(messages.length > visibleCount || hasOlderMessages) && (
        <Button
          label="Show earlier messages"
          variant="link"
          size="small"
          onPress={showEarlierMessages}
        />
      )}
      {messages.length === 0 && (
        <CoachWelcome disabled={areChipsDisabled} onAsk={chat.askQuestion} />
      )}
      {visibleMessages.map((message, index) => (
        <Column
          key={message.id + message.createdAt}
          gap="md"
          onLayout={message === latestMessage ? measureLatestMessage : undefined}
        >
          {message.date !== visibleMessages[index - 1]?.date && (
            <AppText variant="caption" color="textMuted" align="center">
              {formatRelativeDate(message.date, today)}
            </AppText>
          )}
          {message.role === 'user' ? (
            <QuestionBubble message={message} chat={chat} canAsk={canAsk} />
          ) : (
            <ReplyBubble message={message} />
          )}
        </Column>
      ))}
      {latestMessage?.relatedQuestions && (
        <QuestionChips
          questions={latestMessage.relatedQuestions}
          justify="flex-end"
          disabled={areChipsDisabled}
          onAsk={chat.askQuestion}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: {
    borderRadius: radii.panel,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.md },
});
