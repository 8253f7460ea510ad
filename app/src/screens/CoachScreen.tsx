import { DAILY_QUESTION_LIMIT } from '@katori/core/schemas/coach.schemas';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '../components/Badge';
import { Composer } from '../components/Coach/Composer';
import { MessageList } from '../components/Coach/MessageList';
import { Column } from '../components/Column';
import { LoadBoundary } from '../components/LoadBoundary';
import { Notice } from '../components/Notice';
import { Screen } from '../components/Screen';
import { TabHeader } from '../components/TabHeader';
import { spacing } from '../constants/layout';
import { useCoachChat } from '../hooks/useCoachChat';
import { useCoachContext } from '../hooks/useCoachContext';
import { useCoachMessages } from '../hooks/useCoachMessages';
import { useIsOnline } from '../hooks/useIsOnline';

export function CoachScreen(): ReactElement {
  const isOnline = useIsOnline();
  const history = useCoachMessages();
  const { context, loadStates } = useCoachContext();
  const chat = useCoachChat(history.messages, context);
  const { remainingCount } = chat;
  const isDiaryLoaded = loadStates.every(({ isLoading, hasError }) => !isLoading && !hasError);
  // The limit does not disable the field, because the server always answers a message about a crisis.
  const canAsk = isOnline && isDiaryLoaded && !chat.isBusy;
  const historyState = {
    ...history,
    isLoading: history.isLoading && history.messages.length === 0,
  };

  const remainingBadge = remainingCount !== undefined && (
    <Badge
      label={`${remainingCount} left today`}
      tone={remainingCount === 0 ? 'warning' : 'success'}
    />
  );
  const footer = (
    <>
      {!isOnline && (
        <Notice
          tone="information"
          icon="wifi-off"
          message="You are offline. The coach needs a connection."
        />
      )}
      {isOnline && remainingCount === 0 && (
        <Notice
          tone="warning"
          message={`You have used today's ${DAILY_QUESTION_LIMIT} questions. Ask again tomorrow.`}
        />
      )}
      <Composer isOnline={isOnline} canAsk={canAsk} onAsk={chat.askQuestion} />
    </>
  );

  return (
    <Screen
      isScrollable={false}
      header={<TabHeader caption="Food and diary" title="Coach" trailing={remainingBadge} />}
      footer={footer}
    >
      <Column fill style={styles.body}>
        <LoadBoundary loadStates={[historyState, ...loadStates]}>
          <MessageList {...history} chat={chat} canAsk={canAsk} />
        </LoadBoundary>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});
