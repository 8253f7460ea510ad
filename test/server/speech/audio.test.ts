import fc from 'fast-check';
import { expect, test } from 'vitest';
import { decodeAudio, SAMPLE_RATE } from '../../../server/src/speech/decodeAudio';
import { findSpeechSegments } from '../../../server/src/speech/speechSegments';
import { createSamples, createTone, encodeWav, readFixture, readMealSamples } from './audioFiles';

const meal = await readMealSamples();

function getPeak(samples) {
  return Math.max(...samples.subarray(1000, -1000));
}

test('resampling keeps a tone that 16 kHz can hold', async () => {
  const { samples } = await decodeAudio(encodeWav(createTone(1000, 1, 44_100), 44_100));
  expect(samples.length / SAMPLE_RATE).toBeCloseTo(1);
  expect(getPeak(samples)).toBeCloseTo(0.5, 1);
});

test('resampling removes a tone that would alias', async () => {
  const { samples } = await decodeAudio(encodeWav(createTone(15_000, 1, 48_000), 48_000));
  expect(getPeak(samples)).toBeLessThan(0.005);
});

test('a damaged file gives finite samples or a problem', async () => {
  const files = ['meal-16khz-mono.mp4', 'meal.webm']
    .map(readFixture)
    .concat(encodeWav(createTone(440, 0.2)));
  const changes = fc.array(fc.tuple(fc.integer({ min: -900, max: 200 }), fc.nat(255)), {
    minLength: 1,
  });
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...files), changes, async (file, byteChanges) => {
      const damaged = Uint8Array.from(file);
      byteChanges.forEach(
        ([offset, byte]) => (damaged[(offset + file.length) % file.length] = byte),
      );
      const result = await decodeAudio(damaged);
      expect('problem' in result || result.samples.every(Number.isFinite)).toBe(true);
    }),
    { numRuns: 40 },
  );
});

test.each([
  ['silence', createSamples(3)],
  ['a steady tone', createTone(440, 3)],
  ['steady noise', createSamples(3, time => ((Math.sin(time * 1e6) * 1e4) % 1) * 0.2)],
  ['a click', createSamples(3, time => (time === 1 ? 1 : 0))],
  ['a few samples', createTone(440, 0.001)],
])('%s has no speech', (_, samples) => {
  expect(findSpeechSegments(samples)).toEqual([]);
});

test('quiet speech is found', () => {
  expect(findSpeechSegments(meal.map(sample => sample / 30))).toHaveLength(1);
});

test('the silence around speech is removed', () => {
  const samples = createSamples(40);
  samples.set(meal, 20 * SAMPLE_RATE);
  const segments = findSpeechSegments(samples);
  expect(segments).toHaveLength(1);
  expect(Math.abs(segments[0].length - meal.length)).toBeLessThan(SAMPLE_RATE);
});

test('long speech is split at pauses into segments of at most 10 seconds', () => {
  const isSpeaking = time => time % 3 < 2.5;
  const segments = findSpeechSegments(
    createSamples(60, time => (isSpeaking(time) ? Math.sin(time * 9000) : 0)),
  );
  expect(segments.length).toBeGreaterThanOrEqual(6);
  for (const segment of segments) {
    expect(segment.length).toBeLessThanOrEqual(10 * SAMPLE_RATE);
    expect(segment.at(-1)).toBe(0);
  }
});
