import { readdir } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { SAMPLE_RATE } from '../../../server/src/speech/decodeAudio';
import { setUpServer } from '../support/setUpServer';
import { createSamples, encodeWav, readFixture, readMealSamples } from './audioFiles';

const server = await setUpServer({ models: ['speech'] });
const user = await server.signUp();

const SPOKEN_ITEMS = [
  { foodId: 'roti', qty: 2, unit: 'piece' },
  { foodId: 'rice', qty: 1, unit: 'bowl' },
];

function postAudio(audio) {
  const form = new FormData();
  form.append('audio', new Blob([audio]), 'recording');
  return user.post('/meals/parse-voice', form);
}

test.each(['meal-48khz-stereo.m4a', 'meal-16khz-mono.mp4', 'meal.webm'])(
  '%s gives its transcript and items',
  async name => {
    const { body } = await postAudio(readFixture(name));
    expect(body).toMatchObject({
      transcript: expect.stringMatching(/^two rotis and a bowl of rice/i),
      items: SPOKEN_ITEMS,
      unmatched: [],
    });
  },
);

test('speech at the end of a 60 second WAV is heard', async () => {
  const samples = createSamples(60);
  samples.set(await readMealSamples(), 56 * SAMPLE_RATE);
  expect((await postAudio(encodeWav(samples))).body.items).toMatchObject(SPOKEN_ITEMS);
});

test('silence gives an empty transcript and no items', async () => {
  expect((await postAudio(encodeWav(createSamples(3)))).body).toEqual({
    transcript: '',
    items: [],
    unmatched: [],
  });
});

test.each([
  ['an empty file', () => new Uint8Array(), 400, /empty/],
  ['a WAV without samples', () => encodeWav([]), 422, /empty/],
  ['text', () => Buffer.from('2 roti and dal'), 415, /unsupported format/],
  [
    'a truncated recording',
    () => readFixture('meal-48khz-stereo.m4a').subarray(0, 5000),
    422,
    /corrupt/,
  ],
  ['62 seconds of WAV', () => encodeWav(createSamples(62)), 413, /60 seconds/],
  ['five minutes of AAC', () => readFixture('five-minutes.m4a'), 413, /60 seconds/],
  ['a 13 MB file', () => new Uint8Array(13 * 1024 * 1024), 413, /too large/],
])('%s is refused with its cause', async (_, createAudio, expectedStatus, expectedMessage) => {
  const { status, body } = await postAudio(createAudio());
  expect(status).toBe(expectedStatus);
  expect(body.message).toMatch(expectedMessage);
});

test('neither the audio nor its transcript is stored', async () => {
  await postAudio(readFixture('meal.webm'));
  expect(await readdir(server.variables.PHOTO_DIRECTORY)).toEqual([]);
  expect(await server.findTablesContaining('rotis')).toEqual([]);
});
