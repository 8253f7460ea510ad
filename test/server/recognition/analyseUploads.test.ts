import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { createForm, type TestUser } from '../../support/apiClient';
import { scanPhoto } from '../../support/photoMeals';
import { startTestServer, type TestServer } from '../../support/testServer';
import { drawBowl } from './images';

let server: TestServer;
let user: TestUser;

beforeAll(async () => {
  server = await startTestServer({ models: ['photo'] });
  user = await server.signUp();
});
afterAll(() => server.close());

const createJpeg = () => drawBowl().jpeg().toBuffer();
const truncateFile = (file: Buffer) => file.subarray(0, Math.floor(file.length / 2));

/** The note gives the meal an item, so the photo is stored even though it is only a drawing. */
async function storePhoto(photo: Buffer, mealId: string = randomUUID()) {
  const { photoKey } = await scanPhoto(user, photo, { mealId, note: 'dal' });
  return sharp((await user.get(`/photos/${photoKey}`)).body);
}

describe('a bad upload', () => {
  const createBomb = () =>
    sharp({ create: { width: 7000, height: 7000, channels: 3, background: 'black' } })
      .jpeg({ optimiseCoding: false })
      .toBuffer();

  it.each([
    ['an empty file', async () => Buffer.alloc(0), 400, 'empty'],
    ['text', async () => Buffer.from('two rotis and dal'), 415, 'not an image'],
    [
      'an SVG file',
      async () => Buffer.from('<svg width="9" height="9"/>'),
      415,
      'JPEG, PNG or WebP',
    ],
    ['a JPEG signature alone', async () => Buffer.from('ffd8ff', 'hex'), 422, 'corrupt'],
    ['a truncated JPEG', () => createJpeg().then(truncateFile), 422, 'truncated'],
    ['a truncated PNG', () => drawBowl().png().toBuffer().then(truncateFile), 422, 'truncated'],
    ['a truncated WebP', () => drawBowl().webp().toBuffer().then(truncateFile), 422, 'truncated'],
    ['an 11 MB file', async () => Buffer.alloc(11 * 1024 * 1024), 413, 'over 10 MB'],
    ['a decompression bomb', createBomb, 413, '7000 × 7000 pixels'],
  ])('is refused with its cause: %s', async (_, createFile, expectedStatus, expectedCause) => {
    const { status, body } = await user.post(
      '/meals/analyse',
      createForm({ photo: await createFile() }),
    );
    expect([status, body.message]).toEqual([
      expectedStatus,
      expect.stringContaining(expectedCause),
    ]);
  });

  it('names an invalid field', async () => {
    const form = createForm({ photo: await createJpeg(), mealId: 'lunch' });
    const { status, body } = await user.post('/meals/analyse', form);
    expect([status, body.message]).toEqual([400, expect.stringContaining('mealId')]);
  });
});

describe('the stored photo', () => {
  it.each([
    ['greyscale', () => drawBowl().toColourspace('b-w').jpeg()],
    ['CMYK', () => drawBowl().flatten().toColourspace('cmyk').jpeg()],
    ['transparent PNG', () => drawBowl().ensureAlpha(0.5).png()],
    ['16-bit PNG', () => drawBowl().toColourspace('rgb16').png()],
    ['WebP', () => drawBowl().webp()],
  ])('is an RGB JPEG for a %s upload', async (_, createImage) => {
    const stored = await storePhoto(await createImage().toBuffer());
    expect(await stored.metadata()).toMatchObject({
      format: 'jpeg',
      space: 'srgb',
      width: 640,
      height: 480,
    });
  });

  it.each([
    [4000, 3000, 1280, 960],
    [1, 1, 1, 1],
    [2560, 2, 1280, 1],
  ])('of a %i × %i upload is %i × %i', async (uploadWidth, uploadHeight, width, height) => {
    const upload = await drawBowl()
      .resize(uploadWidth, uploadHeight, { fit: 'fill' })
      .jpeg()
      .toBuffer();
    expect(await (await storePhoto(upload)).metadata()).toMatchObject({ width, height });
  });

  it('is turned upright', async () => {
    const stored = await storePhoto(
      await drawBowl().withMetadata({ orientation: 6 }).jpeg().toBuffer(),
    );
    expect(await stored.metadata()).toMatchObject({ width: 480, height: 640 });
  });

  it('has no EXIF data', async () => {
    const upload = await drawBowl()
      .withExif({ IFD3: { GPSLatitude: '19/1 4/1 0/1' } })
      .jpeg()
      .toBuffer();
    expect((await (await storePhoto(upload)).metadata()).exif).toBeUndefined();
  });

  it('is not duplicated by retries with the same mealId', async () => {
    const mealId = randomUUID();
    const photo = await createJpeg();
    await Promise.all([storePhoto(photo, mealId), storePhoto(photo, mealId.toUpperCase())]);
    const { rowCount } = await server.database.$client.query(
      'select from photos where photo_key = $1',
      [mealId],
    );
    expect(rowCount).toBe(1);
  });
});

it('returns no items and stores nothing for a blank photo', async () => {
  const blank = sharp({ create: { width: 640, height: 480, channels: 3, background: 'grey' } });
  expect(await scanPhoto(user, await blank.jpeg().toBuffer())).toMatchObject({
    items: [],
    photoKey: null,
  });
});

it('finds no food at a point on the bare table', async () => {
  const photoKey = randomUUID();
  await storePhoto(await createJpeg(), photoKey);
  expect((await user.post('/meals/analyse-point', { photoKey, x: 1, y: 1 })).body).toEqual({
    item: null,
  });
});

it("does not analyse a point of another account's photo", async () => {
  const photoKey = randomUUID();
  await storePhoto(await createJpeg(), photoKey);
  const otherUser = await server.signUp();
  expect((await otherUser.post('/meals/analyse-point', { photoKey, x: 0.3, y: 0.5 })).status).toBe(
    404,
  );
});

it('answers 503 when the model is not loaded', async () => {
  const serverWithoutModel = await startTestServer();
  onTestFinished(() => serverWithoutModel.close());
  const form = createForm({ photo: await createJpeg() });
  expect((await (await serverWithoutModel.signUp()).post('/meals/analyse', form)).status).toBe(503);
});
