import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { exitWithError, StartupError } from '../../../server/src/StartupError';
import { signUpAccount, type TestUser } from '../../../test/support/apiClient';
import { confirmPhoto, scanPhoto } from '../../../test/support/photoMeals';
import { startServerProcess } from '../../../test/support/serverProcess';
import { createTestEnvironment } from '../../../test/support/testServer';
import { convertToMegabytes } from '../../bench/statistics';
import {
  getDishFigures,
  getEnergyFigures,
  getMealFigures,
  getNonFoodFigures,
  type Figures,
  type ScannedPhoto,
} from './accuracyFigures';
import { readTestPhotos, type LabelledPhoto } from './photoManifest';
import { getSpeedFigures } from './speedFigures';

const CONFIRMED_PHOTO_COUNT = 3;

function printFigures(title: string, figures: Figures): void {
  console.log(`\n${title}`);
  for (const [name, value] of Object.entries(figures)) {
    console.log(`  ${name}: ${value}`);
  }
}

async function scanPhotos(user: TestUser, photos: LabelledPhoto[]): Promise<ScannedPhoto[]> {
  const scannedPhotos: ScannedPhoto[] = [];
  for (const photo of photos) {
    const { items } = await scanPhoto(user, await readFile(photo.path));
    scannedPhotos.push({ ...photo, items });
  }
  return scannedPhotos;
}

/** Saves the first photos of every dish under their true label, and returns the other photos. */
async function confirmFirstPhotos(
  user: TestUser,
  photos: LabelledPhoto[],
): Promise<LabelledPhoto[]> {
  const remainingPhotos: LabelledPhoto[] = [];
  for (const label of new Set(photos.flatMap(photo => photo.labels))) {
    const dishPhotos = photos.filter(photo => photo.labels.includes(label));
    for (const { path } of dishPhotos.slice(0, CONFIRMED_PHOTO_COUNT)) {
      await confirmPhoto(user, await readFile(path), label);
    }
    remainingPhotos.push(...dishPhotos.slice(CONFIRMED_PHOTO_COUNT));
  }
  return remainingPhotos;
}

async function evaluateServer(
  server: Awaited<ReturnType<typeof startServerProcess>>,
  photos: LabelledPhoto[],
): Promise<void> {
  const selectSource = (source: string): LabelledPhoto[] =>
    photos.filter(photo => photo.source === source);
  const user = await signUpAccount(server.url);

  const cuisinePhotos = await scanPhotos(user, selectSource('cuisine30'));
  const dishPhotos = cuisinePhotos.filter(photo => photo.kind === 'dish');
  printFigures('Single dishes (cuisine30)', getDishFigures(dishPhotos));
  printFigures(
    'Phone photos of meals (sohl)',
    getMealFigures(await scanPhotos(user, selectSource('sohl'))),
  );
  const nonFoodPhotos = photos.filter(photo => photo.kind === 'nonfood');
  printFigures('Photos without food', getNonFoodFigures(await scanPhotos(user, nonFoodPhotos)));
  printFigures(
    'Energy (nutrition5k)',
    getEnergyFigures(await scanPhotos(user, selectSource('nutrition5k'))),
  );

  const returningUser = await signUpAccount(server.url);
  const remainingPhotos = await confirmFirstPhotos(returningUser, dishPhotos);
  printFigures(
    `After ${CONFIRMED_PHOTO_COUNT} confirmed photos of each dish (cuisine30)`,
    getDishFigures(await scanPhotos(returningUser, remainingPhotos)),
  );

  printFigures('Speed for that account (sohl at 1280 px)', {
    ...(await getSpeedFigures(returningUser, selectSource('sohl'))),
    'Server memory': `${convertToMegabytes(await server.getResidentBytes())} MB`,
  });
}

async function evaluatePhotos(dataDirectory: string | undefined): Promise<void> {
  if (dataDirectory === undefined) {
    throw new StartupError('Usage: npm run evaluate:photos -- DATA_DIRECTORY');
  }
  const photos = readTestPhotos(join(dataDirectory, 'photos'));
  const environment = await createTestEnvironment();
  try {
    const server = await startServerProcess(environment.variables, ['photo']);
    await evaluateServer(server, photos).finally(server.kill);
  } finally {
    await environment.close();
  }
}

evaluatePhotos(process.argv[2]).catch(exitWithError);
