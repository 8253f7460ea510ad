import type { Recorder } from '../../../app/src/types/device.types';
import { createLocalFile } from './files';
import { createFakePermission } from './permissions';

const LEVEL_INTERVAL_MS = 100;

let activeRecorder: MediaRecorder | undefined;

/** Reports the peak amplitude of `stream`. Returns the function that stops it. */
function monitorLevel(stream: MediaStream, onLevel: (level: number) => void): () => void {
  const context = new AudioContext();
  const analyser = context.createAnalyser();
  context.createMediaStreamSource(stream).connect(analyser);
  const samples = new Float32Array(analyser.fftSize);
  const interval = setInterval(() => {
    analyser.getFloatTimeDomainData(samples);
    onLevel(Math.min(1, Math.max(...samples.map(Math.abs))));
  }, LEVEL_INTERVAL_MS);
  return () => {
    clearInterval(interval);
    void context.close();
  };
}

export const recorder: Recorder = {
  ...createFakePermission('microphone'),

  async startRecording(onLevel) {
    const stream = await navigator.mediaDevices.getUserMedia({
      audio: { channelCount: 1, echoCancellation: false, noiseSuppression: false },
    });
    const stopMonitoring = monitorLevel(stream, onLevel);
    activeRecorder = new MediaRecorder(stream);
    activeRecorder.onstop = () => {
      stopMonitoring();
      stream.getTracks().forEach(track => track.stop());
    };
    activeRecorder.start();
  },

  stopRecording() {
    return new Promise(resolve => {
      if (activeRecorder?.state !== 'recording') {
        throw new Error('stopRecording was called without an active recording.');
      }
      activeRecorder.ondataavailable = event => resolve(createLocalFile(event.data));
      activeRecorder.stop();
    });
  },
};
