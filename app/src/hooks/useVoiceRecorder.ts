import { MAX_RECORDING_SECONDS } from '@katori/core/schemas/limits';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';
import type { LocalFile } from '../types/device.types';
import { useServices } from './useServices';

type VoiceRecorderStatus = 'idle' | 'starting' | 'recording' | 'denied' | 'failed';

export interface VoiceRecorder {
  status: VoiceRecorderStatus;
  elapsedSeconds: number;
  /** The input level, from 0 to 1. */
  level: number;
  startRecording(): Promise<void>;
  stopRecording(): Promise<void>;
  /** Stops without calling `onRecorded`. */
  cancelRecording(): Promise<void>;
}

interface RecordingSession {
  phase: 'starting' | 'recording' | 'stopping';
  isCancelled: boolean;
}

/**
 * Calls `onRecorded` after `stopRecording`, at `MAX_RECORDING_SECONDS`, and when the app moves to
 * the background. Leaving the screen cancels the recording. The file stays available for retries
 * until the next recording ends or the component unmounts.
 */
export function useVoiceRecorder(onRecorded: (recording: LocalFile) => void): VoiceRecorder {
  const { recorder, files } = useServices().device;
  const [status, setStatus] = useState<VoiceRecorderStatus>('idle');
  const [elapsedSeconds, setElapsedSeconds] = useState(0);
  const [level, setLevel] = useState(0);
  const [lastRecording, setLastRecording] = useState<LocalFile>();
  const sessionRef = useRef<RecordingSession>(undefined);

  const endSession = useCallback((finalStatus: VoiceRecorderStatus) => {
    sessionRef.current = undefined;
    setLevel(0);
    setElapsedSeconds(0);
    setStatus(finalStatus);
  }, []);

  /** Returns the recording, or undefined if `session` was cancelled or the recorder failed. */
  const stopSession = useCallback(
    async (session: RecordingSession) => {
      session.phase = 'stopping';
      try {
        const recording = await recorder.stopRecording();
        if (session.isCancelled) {
          await files.deleteFile(recording);
        }
        endSession('idle');
        return session.isCancelled ? undefined : recording;
      } catch {
        endSession(session.isCancelled ? 'idle' : 'failed');
        return undefined;
      }
    },
    [recorder, files, endSession],
  );

  async function startRecording(): Promise<void> {
    if (sessionRef.current) {
      return;
    }
    const session: RecordingSession = { phase: 'starting', isCancelled: false };
    sessionRef.current = session;
    setStatus('starting');
    try {
      if ((await recorder.requestPermission()) === 'denied') {
        endSession('denied');
        return;
      }
      await recorder.startRecording(setLevel);
    } catch {
      endSession('failed');
      return;
    }
    if (session.isCancelled) {
      await stopSession(session);
      return;
    }
    session.phase = 'recording';
    setStatus('recording');
  }

  async function stopRecording(): Promise<void> {
    if (sessionRef.current?.phase !== 'recording') {
      return;
    }
    const recording = await stopSession(sessionRef.current);
    if (recording) {
      setLastRecording(recording);
      onRecorded(recording);
    }
  }

  const cancelRecording = useCallback(async () => {
    const session = sessionRef.current;
    if (!session) {
      return;
    }
    session.isCancelled = true;
    if (session.phase === 'recording') {
      await stopSession(session);
    }
  }, [stopSession]);

  const stopAutomatically = useEffectEvent(stopRecording);

  useEffect(() => {
    if (status !== 'recording') {
      return undefined;
    }
    const interval = setInterval(() => setElapsedSeconds(seconds => seconds + 1), 1000);
    const timeout = setTimeout(() => stopAutomatically(), MAX_RECORDING_SECONDS * 1000);
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'background') {
        void stopAutomatically();
      }
    });
    return () => {
      clearInterval(interval);
      clearTimeout(timeout);
      subscription.remove();
    };
  }, [status]);

  useFocusEffect(useCallback(() => () => void cancelRecording(), [cancelRecording]));

  useEffect(() => {
    return lastRecording && (() => void files.deleteFile(lastRecording));
  }, [lastRecording, files]);

  return { status, elapsedSeconds, level, startRecording, stopRecording, cancelRecording };
}
