import { randomUUID } from 'node:crypto';
import { subMinutes } from 'date-fns/subMinutes';
import { describe, expect, test } from 'vitest';
import { FilePhotoStore } from '../../server/src/photos/FilePhotoStore';
import { PhotoService } from '../../server/src/photos/PhotoService';
import { buildDeletion, buildMealRow, syncRows } from './support/rows';
import { setUpServer } from './support/setUpServer';

const JPEG = Buffer.from([0xff, 0xd8, 0xff, 0xd9]);

const server = await setUpServer();
const photos = new PhotoService(
  server.database,
  new FilePhotoStore(server.variables.PHOTO_DIRECTORY),
);

async function uploadPhoto(ageInDays = 0) {
  const user = await server.signUp();
  const photoKey = randomUUID();
  await photos.savePhoto(user.accountId, photoKey, JPEG);
  await server.queryRows(
    'update photos set uploaded_at = now() - make_interval(days => $2) where photo_key = $1',
    [photoKey, ageInDays],
  );
  return { user, photoKey, mealRow: buildMealRow({ photoKey }, photoKey) };
}

async function isKeptBySweep({ user, photoKey }: Awaited<ReturnType<typeof uploadPhoto>>) {
  await photos.deleteAbandonedPhotos();
  return (await user.get(`/photos/${photoKey}`)).status === 200;
}

function deleteMeal(
  { user, mealRow }: Awaited<ReturnType<typeof uploadPhoto>>,
  minutesAgo: number,
) {
  const deletedAt = subMinutes(new Date(), minutesAgo).toISOString();
  return syncRows(user, [mealRow, buildDeletion(mealRow, deletedAt)]);
}

test('a photo is served to its owner as an uncacheable JPEG', async () => {
  const { user, photoKey } = await uploadPhoto();
  const { headers, body } = await user.get(`/photos/${photoKey}`);
  expect(body).toEqual(JPEG);
  expect([headers.get('content-type'), headers.get('cache-control')]).toEqual([
    'image/jpeg',
    'no-store',
  ]);
});

test('a key that is a relative path is refused', async () => {
  const { user, photoKey } = await uploadPhoto();
  expect((await user.get(`/photos/..%2F${user.accountId}%2F${photoKey}`)).status).toBe(400);
});

describe('the sweep', () => {
  test.each([
    [29, true],
    [31, false],
  ])('with a draft that is %i days old keeps the photo: %s', async (ageInDays, expected) => {
    expect(await isKeptBySweep(await uploadPhoto(ageInDays))).toBe(expected);
  });

  test('keeps the photo of an old saved meal', async () => {
    const upload = await uploadPhoto(400);
    await syncRows(upload.user, [upload.mealRow]);
    expect(await isKeptBySweep(upload)).toBe(true);
  });

  test.each([
    [10, true],
    [70, false],
  ])('with a meal deleted %i minutes ago keeps the photo: %s', async (minutesAgo, expected) => {
    const upload = await uploadPhoto(expected ? 400 : 1);
    await deleteMeal(upload, minutesAgo);
    expect(await isKeptBySweep(upload)).toBe(expected);
  });

  test('keeps the photo of a deleted meal while a copy of the meal uses it', async () => {
    const upload = await uploadPhoto(400);
    await syncRows(upload.user, [buildMealRow({ photoKey: upload.photoKey })]);
    await deleteMeal(upload, 70);
    expect(await isKeptBySweep(upload)).toBe(true);
  });
});
