import { useState } from 'react';
import type { LocalFile } from '../types/device.types';
import { useRequest } from './useRequest';
import { useServices } from './useServices';
import { useVoiceRecorder, type VoiceRecorder } from './useVoiceRecorder';

interface SpokenQuestion {
  recorder: VoiceRecorder;
  isTranscribing: boolean;
  errorMessage: string | undefined;
  /** Defined while the last recording has not reached the server. */
  resendRecording: (() => void) | undefined;
  clearError(): void;
}

/** Records a question and passes its text to `onTranscript`. */
export function useSpokenQuestion(onTranscript: (text: string) => void): SpokenQuestion {
  const { api } = useServices();
  const request = useRequest();
  const [lastRecording, setLastRecording] = useState<LocalFile>();
  const [isSilent, setIsSilent] = useState(false);
  const recorder = useVoiceRecorder(transcribeRecording);

  function transcribeRecording(recording: LocalFile): void {
    setLastRecording(recording);
    void request.runRequest(async () => {
      const { transcript } = await api.parseVoice(recording);
      setIsSilent(transcript === '');
      if (transcript !== '') {
        onTranscript(transcript);
      }
    });
  }

  const silenceMessage = isSilent ? "Couldn't hear a question. Try again, or type it." : undefined;
  const canResend = lastRecording !== undefined && request.errorMessage !== undefined;
  return {
    recorder,
    isTranscribing: request.isBusy,
    errorMessage: request.errorMessage ?? silenceMessage,
    resendRecording: canResend ? () => transcribeRecording(lastRecording) : undefined,
    clearError() {
      request.clearError();
      setIsSilent(false);
    },
  };
}
