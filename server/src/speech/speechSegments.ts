import { SAMPLE_RATE } from './decodeAudio';

const FRAMES_PER_SECOND = 50;
const FRAME_LENGTH = SAMPLE_RATE / FRAMES_PER_SECOND;

const MIN_SPEECH_DECIBELS = -65;
/** Speech rises and falls by at least this much; hum, tones and steady noise do not. */
const MIN_DYNAMIC_RANGE_DECIBELS = 8;
const MAX_DECIBELS_BELOW_PEAK = 35;
const NOISE_PERCENTILE = 0.1;
const MIN_SPEECH_FRAME_COUNT = 0.12 * FRAMES_PER_SECOND;
const MARGIN_FRAME_COUNT = 0.3 * FRAMES_PER_SECOND;
/** Moonshine's error rate rises steeply on longer input. */
const MAX_SEGMENT_FRAME_COUNT = 10 * FRAMES_PER_SECOND;
const MIN_SEGMENT_FRAME_COUNT = 3 * FRAMES_PER_SECOND;
const PAUSE_RADIUS_FRAME_COUNT = 0.2 * FRAMES_PER_SECOND;
/** A first-order high-pass filter, which keeps rumble and a constant offset out of the level. */
const PRE_EMPHASIS = 0.9;

interface Frame {
  samples: Float32Array;
  decibels: number;
}

function getDecibels(samples: Float32Array): number {
  let energy = 0;
  for (let index = 1; index < samples.length; index++) {
    energy += ((samples[index] ?? 0) - PRE_EMPHASIS * (samples[index - 1] ?? 0)) ** 2;
  }
  return 10 * Math.log10(energy / samples.length + 1e-12);
}

function splitFrames(samples: Float32Array): Frame[] {
  return Array.from({ length: Math.floor(samples.length / FRAME_LENGTH) }, (_, index) => {
    const frameSamples = samples.subarray(index * FRAME_LENGTH, (index + 1) * FRAME_LENGTH);
    return { samples: frameSamples, decibels: getDecibels(frameSamples) };
  });
}

function getWindow(frames: Frame[], centre: number, radius: number): Frame[] {
  return frames.slice(Math.max(0, centre - radius), centre + radius + 1);
}

/** Keeps the frames near speech. Returns none for silence, which Moonshine would transcribe as "You". */
function removeSilence(frames: Frame[]): Frame[] {
  const levels = frames.map(({ decibels }) => decibels).sort((left, right) => left - right);
  const noise = levels[Math.floor(levels.length * NOISE_PERCENTILE)] ?? 0;
  const peak = levels.at(-MIN_SPEECH_FRAME_COUNT) ?? -Infinity;
  if (peak < MIN_SPEECH_DECIBELS || peak - noise < MIN_DYNAMIC_RANGE_DECIBELS) {
    return [];
  }
  const threshold = Math.max(
    noise + MIN_DYNAMIC_RANGE_DECIBELS / 2,
    peak - MAX_DECIBELS_BELOW_PEAK,
  );
  return frames.filter((_, index) =>
    getWindow(frames, index, MARGIN_FRAME_COUNT).some(({ decibels }) => decibels > threshold),
  );
}

function splitAtPauses(frames: Frame[]): Frame[][] {
  if (frames.length <= MAX_SEGMENT_FRAME_COUNT) {
    return frames.length > 0 ? [frames] : [];
  }
  const lastIndex = Math.min(MAX_SEGMENT_FRAME_COUNT, frames.length - MIN_SEGMENT_FRAME_COUNT);
  let pause = { index: lastIndex, level: Infinity };
  for (let index = MIN_SEGMENT_FRAME_COUNT; index <= lastIndex; index++) {
    const window = getWindow(frames, index, PAUSE_RADIUS_FRAME_COUNT);
    const level = window.reduce((sum, { decibels }) => sum + decibels, 0);
    pause = level <= pause.level ? { index, level } : pause;
  }
  return [frames.slice(0, pause.index), ...splitAtPauses(frames.slice(pause.index))];
}

function joinFrames(frames: Frame[]): Float32Array {
  const samples = new Float32Array(frames.length * FRAME_LENGTH);
  frames.forEach((frame, index) => samples.set(frame.samples, index * FRAME_LENGTH));
  return samples;
}

/** Returns the speech in `samples`, with long pauses shortened, in segments of at most 10 seconds. */
export function findSpeechSegments(samples: Float32Array): Float32Array[] {
  return splitAtPauses(removeSilence(splitFrames(samples))).map(joinFrames);
}
