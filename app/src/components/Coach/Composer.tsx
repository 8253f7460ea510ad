import { MAX_QUESTION_LENGTH } from '@katori/core/schemas/coach.schemas';
import { type ReactElement, useState } from 'react';
import { ActivityIndicator, Keyboard, StyleSheet } from 'react-native';
import { colors } from '../../constants/colors';
import { MIN_TOUCH_SIZE, radii } from '../../constants/layout';
import { useServices } from '../../hooks/useServices';
import { useSpokenQuestion } from '../../hooks/useSpokenQuestion';
import { IconButton } from '../IconButton';
import { Notice } from '../Notice';
import { Row } from '../Row';
import { TextField } from '../TextField';
import { RecordingBar } from './RecordingBar';

interface ComposerProps {
  isOnline: boolean;
  canAsk: boolean;
  onAsk: (question: string, viaVoice: boolean) => void;
}

export function Composer({ isOnline, canAsk, onAsk }: ComposerProps): ReactElement {
  const { device } = useServices();
  const [draft, setDraft] = useState({ text: '', viaVoice: false });
  // The transcript goes into the field, so that a misheard word can be corrected before it is sent.
  const speech = useSpokenQuestion(transcript =>
    setDraft(({ text }) => ({ text: `${text} ${transcript}`.trim(), viaVoice: true })),
  );
  const { recorder, resendRecording } = speech;
  const question = draft.text.trim();
  const isTooLong = question.length > MAX_QUESTION_LENGTH;
  const canSend = canAsk && question !== '' && !isTooLong;

  function sendQuestion(): void {
    if (canSend) {
      onAsk(question, draft.viaVoice);
      setDraft({ text: '', viaVoice: false });
      speech.clearError();
      Keyboard.dismiss();
    }
  }

  function startRecording(): Promise<void> {
    speech.clearError();
    return recorder.startRecording();
  }

  if (recorder.status === 'recording') {
    return <RecordingBar recorder={recorder} />;
  }
  return (
    <>
      {recorder.status === 'denied' && (
        <Notice
          tone="warning"
          icon="microphone-off"
          message="Microphone access is off. Allow it, or type your question."
          action={{ label: 'Open Settings', onPress: device.openSettings }}
        />
      )}
      {recorder.status === 'failed' && (
        <Notice tone="error" message="Couldn't record. Try again, or type your question." />
      )}
      {speech.errorMessage !== undefined && (
        <Notice
          tone="error"
          message={speech.errorMessage}
          action={resendRecording && { label: 'Try again', onPress: resendRecording }}
        />
      )}
      <Row align="flex-end">
        {speech.isTranscribing ? (
          <ActivityIndicator
            color={colors.accent}
            accessibilityLabel="Writing down your question"
            style={styles.spinner}
          />
        ) : (
          <IconButton
            icon="microphone"
            label="Speak your question"
            variant="solid"
            disabled={!isOnline || recorder.status === 'starting'}
            onPress={startRecording}
          />
        )}
        <TextField
          label="Your question"
          isLabelHidden
          fill
          multiline
          placeholder="Ask the coach"
          returnKeyType="send"
          submitBehavior="submit"
          readOnly={!isOnline}
          value={draft.text}
          error={isTooLong ? `Shorten it to ${MAX_QUESTION_LENGTH} characters.` : undefined}
          onChangeText={text => setDraft({ text, viaVoice: draft.viaVoice && text !== '' })}
          onSubmitEditing={sendQuestion}
          frameStyle={[styles.frame, !isOnline && styles.disabledFrame]}
          style={styles.input}
        />
        <IconButton
          icon="send"
          label="Send"
          variant="solid"
          disabled={!canSend}
          onPress={sendQuestion}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  spinner: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
  frame: { borderRadius: radii.panel },
  disabledFrame: { backgroundColor: colors.neutralSurface },
  input: { maxHeight: 120, textAlignVertical: 'center' },
});
