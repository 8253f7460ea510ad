import { readFileSync } from 'node:fs';
import wavefile from 'wavefile';
import { decodeAudio, SAMPLE_RATE } from '../../../server/src/speech/decodeAudio';

/** The meal fixtures are Flite's rms voice saying "Two rotis and a bowl of rice", encoded by FFmpeg. */
export function readFixture(name) {
  return readFileSync(new URL(`fixtures/${name}`, import.meta.url));
}

export async function readMealSamples() {
  return (await decodeAudio(readFixture('meal-16khz-mono.mp4'))).samples;
}

export function createSamples(
  seconds,
  getSample: (time: number) => number = () => 0,
  sampleRate = SAMPLE_RATE,
) {
  return Float32Array.from({ length: seconds * sampleRate }, (_, index) =>
    getSample(index / sampleRate),
  );
}

export function createTone(hertz, seconds, sampleRate = SAMPLE_RATE) {
  return createSamples(seconds, time => 0.5 * Math.sin(2 * Math.PI * hertz * time), sampleRate);
}

export function encodeWav(samples, sampleRate = SAMPLE_RATE) {
  const file = new wavefile.WaveFile();
  file.fromScratch(
    1,
    sampleRate,
    '16',
    Int16Array.from(samples, (sample: number) => sample * 32_767),
  );
  return file.toBuffer();
}
