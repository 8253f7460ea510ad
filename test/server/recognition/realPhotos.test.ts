import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { readTestPhotos, type LabelledPhoto } from '../../../tools/evaluation/photos/photoManifest';
import type { TestUser } from '../../support/apiClient';
import { confirmPhoto, scanPhoto } from '../../support/photoMeals';
import { startTestServer, type TestServer } from '../../support/testServer';

const photoDirectory = process.env.PHOTO_DATA_DIRECTORY;

function readPhotos(predicate: (photo: LabelledPhoto) => boolean, count: number) {
  return readTestPhotos(photoDirectory!)
    .filter(predicate)
    .slice(0, count)
    .map(({ path }) => readFileSync(path));
}

function readDishPhotos(label: string, count: number) {
  return readPhotos(({ kind, labels }) => kind === 'dish' && labels.includes(label), count);
}

describe.skipIf(!photoDirectory)('with the photos in PHOTO_DATA_DIRECTORY', () => {
  let server: TestServer;
  let user: TestUser;

  beforeAll(async () => {
    server = await startTestServer({ models: ['photo'] });
    user = await server.signUp();
  });
  afterAll(() => server.close());

  const scanPhotos = (photos: Buffer[]) => Promise.all(photos.map(photo => scanPhoto(user, photo)));

  it.each(['idli', 'samosa', 'jalebi'])('names most photos of %s', async label => {
    const scans = await scanPhotos(readDishPhotos(label, 5));
    expect(scans.filter(({ items }) => items[0]?.foodId === label).length).toBeGreaterThanOrEqual(
      3,
    );
  });

  it('finds several items in most thalis', async () => {
    const scans = await scanPhotos(
      readPhotos(({ source, labels }) => source === 'sohl' && labels.length >= 4, 5),
    );
    expect(scans.filter(({ items }) => items.length >= 3).length).toBeGreaterThanOrEqual(3);
  });

  it('finds no food in photos of rooms', async () => {
    const scans = await scanPhotos(readPhotos(({ source }) => source === 'houses', 5));
    expect(scans.map(({ items }) => items.length)).toEqual([0, 0, 0, 0, 0]);
  });

  it('gives a photo that is stored sideways the same foods and regions', async () => {
    const [photo] = readDishPhotos('dosa', 1);
    const sideways = await sharp(photo)
      .rotate(270)
      .withMetadata({ orientation: 6 })
      .png()
      .toBuffer();
    const scans = await scanPhotos([photo!, sideways]);
    const [expected, actual] = scans.map(({ items }) =>
      items.map(({ foodId, region }) => ({ foodId, region })),
    );
    expect(actual).toEqual(expected);
  });

  it('names the food at the tapped point, not the one beside it', async () => {
    const halves = await Promise.all(
      ['idli', 'samosa'].map(label =>
        sharp(readDishPhotos(label, 1)[0]).resize(384, 384).toBuffer(),
      ),
    );
    const { photoKey } = await scanPhoto(
      user,
      await sharp(halves, { join: { across: 2 } })
        .jpeg()
        .toBuffer(),
    );
    const responses = await Promise.all(
      [0.25, 0.75].map(x => user.post('/meals/analyse-point', { photoKey, x, y: 0.5 })),
    );
    expect(responses.map(({ body }) => body.item?.foodId)).toEqual(['idli', 'samosa']);
  });

  it('learns a food that the classifier lacks from one saved meal', async () => {
    const returningUser = await server.signUp();
    const [photo] = readDishPhotos('fish_curry', 1);
    await confirmPhoto(returningUser, photo!, 'kadala_curry');
    expect((await scanPhoto(returningUser, photo!)).items[0]?.foodId).toBe('kadala_curry');
  });
});
