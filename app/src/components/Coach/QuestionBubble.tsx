import type { CoachMessage } from '@katori/core/schemas/coachMessage.schemas';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { colors } from '../../constants/colors';
import type { CoachChat } from '../../hooks/useCoachChat';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Column } from '../Column';
import { Icon } from '../Icon';
import { Row } from '../Row';
import { Bubble } from './Bubble';

interface QuestionBubbleProps {
  message: CoachMessage;
  chat: CoachChat;
  canAsk: boolean;
}

export function QuestionBubble({ message, chat, canAsk }: QuestionBubbleProps): ReactElement {
  const isActive = message.id === chat.activeQuestionId;
  const isUnanswered = message.state !== 'done';
  // A question that was still being sent when the app closed has no request, so it offers a retry.
  const isWaiting = isUnanswered && isActive && chat.isBusy;

  return (
    <Column gap="sm">
      <Bubble sender="user">
        <Row gap="xs">
          {message.viaVoice && <Icon name="microphone" size={16} color="textOnFill" />}
          <AppText color="textOnFill" selectable>
            {message.text}
          </AppText>
        </Row>
      </Bubble>
      {isWaiting && (
        <Bubble sender="assistant">
          <ActivityIndicator color={colors.accent} accessibilityLabel="Waiting for the answer" />
        </Bubble>
      )}
      {isUnanswered && !isWaiting && (
        <Row justify="flex-end">
          <AppText role="alert" variant="detail" color="danger" align="right">
            {(isActive && chat.errorMessage) || 'Not answered.'}
          </AppText>
          <Button
            label="Retry"
            icon="refresh"
            variant="outline"
            size="small"
            disabled={!canAsk}
            onPress={() => chat.sendQuestion(message)}
          />
        </Row>
      )}
    </Column>
  );
}
