import { MAX_MEAL_TEXT_LENGTH, MAX_RECORDING_SECONDS } from '@katori/core/schemas/limits';
import { type ReactElement, useState } from 'react';
import { useAutoStart } from '../../hooks/useAutoStart';
import { useIsOnline } from '../../hooks/useIsOnline';
import { type MealText, OFFLINE_MESSAGES } from '../../hooks/useMealText';
import { useServices } from '../../hooks/useServices';
import { useVoiceRecorder } from '../../hooks/useVoiceRecorder';
import type { LocalFile } from '../../types/device.types';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { Notice } from '../Notice';
import { TextField } from '../TextField';
import { CaptureCard } from './CaptureCard';

interface VoicePanelProps {
  spokenMeal: MealText;
  isStartRequested: boolean;
  onType: () => void;
}

function formatSeconds(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

export function VoicePanel({
  spokenMeal,
  isStartRequested,
  onType,
}: VoicePanelProps): ReactElement {
  const { device } = useServices();
  const isOnline = useIsOnline();
  const [unsentRecording, setUnsentRecording] = useState<LocalFile>();
  const recorder = useVoiceRecorder(sendRecording);
  const { text, isBusy, errorMessage } = spokenMeal;
  const [isCorrecting, setIsCorrecting] = useState(false);
  const hasTranscript = text !== '' || isCorrecting;
  const isRecording = recorder.status === 'recording';
  const isDenied = recorder.status === 'denied';

  function sendRecording(recording: LocalFile): void {
    setUnsentRecording(recording);
    void spokenMeal.submitRecording(recording, () => setUnsentRecording(undefined));
  }

  function startRecording(): Promise<void> {
    spokenMeal.changeText('');
    setIsCorrecting(false);
    return recorder.startRecording();
  }

  useAutoStart(
    isStartRequested && !hasTranscript && !unsentRecording,
    device.recorder,
    startRecording,
  );

  return (
    <>
      {!isOnline && <Notice tone="information" icon="wifi-off" message={OFFLINE_MESSAGES.voice} />}
      {isDenied && (
        <Notice
          tone="warning"
          icon="microphone-off"
          title="Microphone access is off"
          message="Allow it in your phone’s settings, or type your meal."
          action={{ label: 'Open settings', onPress: device.openSettings }}
        />
      )}
      {recorder.status === 'failed' && (
        <Notice tone="error" message="Couldn't record. Another app may be using the microphone." />
      )}
      {isOnline && !hasTranscript && errorMessage !== undefined && (
        <Notice tone="error" message={errorMessage} />
      )}
      {unsentRecording && !isRecording && !isBusy && (
        <Button
          label="Send the recording again"
          icon="refresh"

          onPress={() => sendRecording(unsentRecording)}
        />
      )}
      {(isDenied || !isOnline) && (
        <Button label="Type it instead" icon="keyboard-outline" onPress={onType} />
      )}
      {hasTranscript && (
        <Card>
          <TextField
            label="What we heard"
            multiline
            maxLength={MAX_MEAL_TEXT_LENGTH}
            value={text}
            error={errorMessage}
            onFocus={() => setIsCorrecting(true)}
            onBlur={() => setIsCorrecting(false)}
            onChangeText={spokenMeal.changeText}
          />
          <Button label="Review meal" isBusy={isBusy} onPress={spokenMeal.submitText} />
        </Card>
      )}
      <CaptureCard
        title={isRecording ? 'Listening…' : 'Say what you ate'}
        hint="Voice understands English with Indian food names: “Two roti and a bowl of dal.”"
        icon={isRecording ? 'stop' : 'microphone'}
        buttonLabel={isRecording ? 'Finish recording' : 'Start recording'}
        level={recorder.level}
        isBusy={recorder.status === 'starting' || isBusy}
        disabled={!isOnline && !isRecording}
        onPress={isRecording ? recorder.stopRecording : startRecording}
      >
        <AppText
          role="timer"
          variant="heading"
          color={isRecording ? 'text' : 'textMuted'}
          align="center"
        >
          {formatSeconds(recorder.elapsedSeconds)}
          <AppText color="textMuted"> / {formatSeconds(MAX_RECORDING_SECONDS)}</AppText>
        </AppText>
        {isRecording && <Button label="Cancel" variant="link" onPress={recorder.cancelRecording} />}
      </CaptureCard>
      <AppText variant="caption" color="textMuted" align="center">
        You can correct what we heard. Recordings are not kept.
      </AppText>
    </>
  );
}
