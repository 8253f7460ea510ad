import { clampNumber } from '@katori/core/numbers/clampNumber';
import { mkdir } from 'react-native-fs';
import { type AudioSet, AudioSourceAndroidType, Sound } from 'react-native-nitro-sound';
import { createId } from '../helpers/createId';
import type { Recorder } from '../types/device.types';
import { ACCOUNT_CACHE_DIRECTORY } from './files';
import { microphonePermission } from './permissions';

const LEVEL_INTERVAL_SECONDS = 0.1;
/** Metering runs from -160 dB to 0 dB; a quiet room is near this value. */
const SILENCE_DECIBELS = -50;

// AAC in an MPEG-4 container on both platforms: 240 kB a minute, at the speech model's sample rate.
const AUDIO_SETTINGS: AudioSet = {
  AudioChannels: 1,
  AudioSamplingRate: 16_000,
  AudioEncodingBitRate: 32_000,
  AudioSourceAndroid: AudioSourceAndroidType.VOICE_RECOGNITION,
};

export const recorder: Recorder = {
  ...microphonePermission,

  async startRecording(onLevel) {
    Sound.setSubscriptionDuration(LEVEL_INTERVAL_SECONDS);
    Sound.addRecordBackListener(({ currentMetering = SILENCE_DECIBELS }) => {
      onLevel(clampNumber(1 - currentMetering / SILENCE_DECIBELS, 0, 1));
    });
    await mkdir(ACCOUNT_CACHE_DIRECTORY);
    // `startRecorder` takes a plain path, not a URI.
    const path = `${ACCOUNT_CACHE_DIRECTORY}/recording-${createId()}.m4a`;
    const isMeteringEnabled = true;
    await Sound.startRecorder(path, AUDIO_SETTINGS, isMeteringEnabled);
  },

  async stopRecording() {
    Sound.removeRecordBackListener();
    return { uri: await Sound.stopRecorder(), mimeType: 'audio/mp4' };
  },
};
