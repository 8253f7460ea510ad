import { randomUUID } from 'node:crypto';
import {
  analyseFieldsSchema,
  analysePointRequestSchema,
  analysePointResponseSchema,
  analyseResponseSchema,
} from '@katori/core/schemas/analysis.schemas';
import { z } from 'zod';
import type { Database } from '../database/database';
import type { DiaryRepository } from '../diary/DiaryRepository';
import type { App } from '../http/http.types';
import { HttpError } from '../http/HttpError';
import { readUpload } from '../http/upload';
import { describeValidationError } from '../http/validation';
import type { PhotoService } from '../photos/PhotoService';
import { applyNote } from './applyNote';
import { createDetectedItem, suggestSides } from './detectedItems';
import type { ExampleRepository } from './ExampleRepository';
import { recognizeFoodAtPoint, recognizeFoods } from './ranking/recognizeFoods';
import type { PhotoAnalysis, PhotoRecognizer, PhotoTask } from './recognition.types';
import { loadRecognitionContext } from './recognitionContext';
import { WHOLE_PHOTO_REGION } from './regions';
import { createCorruptPhotoError, validatePhoto } from './validatePhoto';

const MAX_PHOTO_BYTES = 10 * 1024 * 1024;
const RATE_LIMIT = { max: 120, timeWindow: '1 minute' };

interface RecognitionDependencies {
  database: Database;
  diary: DiaryRepository;
  photos: PhotoService;
  photoExamples: ExampleRepository;
  models: { photo: PhotoRecognizer | undefined };
}

function parseFields(fields: Record<string, string>): z.infer<typeof analyseFieldsSchema> {
  // A form sends an optional field that was left blank as an empty string.
  const filledFields = Object.fromEntries(
    Object.entries(fields).filter(([, value]) => value.trim() !== ''),
  );
  const result = analyseFieldsSchema.safeParse(filledFields);
  if (!result.success) {
    throw new HttpError(400, 'invalid_request', describeValidationError(result.error));
  }
  return result.data;
}

export function registerRecognitionRoutes(app: App, dependencies: RecognitionDependencies): void {
  const { photos, photoExamples, models } = dependencies;

  async function runRecognizer(
    accountId: string,
    task: PhotoTask,
  ): Promise<{ analysis: PhotoAnalysis; jpeg: Uint8Array }> {
    if (!models.photo) {
      throw new HttpError(
        503,
        'model_unavailable',
        'Scanning is unavailable right now. Type the meal instead.',
      );
    }
    const result = await models.photo.runTask(accountId, task);
    if ('isCorrupt' in result) {
      throw createCorruptPhotoError();
    }
    return result;
  }

  app.post(
    '/meals/analyse',
    {
      config: {
        formSchema: analyseFieldsSchema.extend({ photo: z.file() }),
        rateLimit: RATE_LIMIT,
      },
      schema: {
        summary: 'Find the foods in a photo',
        description: 'A request that repeats a `mealId` replaces the stored photo.',
        response: { 200: analyseResponseSchema },
      },
    },
    async request => {
      const { accountId } = request;
      const { file, fields } = await readUpload(request, {
        fieldName: 'photo',
        maxBytes: MAX_PHOTO_BYTES,
      });
      const { mealId = randomUUID(), mealType, note } = parseFields(fields);
      await validatePhoto(file);
      const [{ analysis, jpeg }, context] = await Promise.all([
        runRecognizer(accountId, { photo: file }),
        loadRecognitionContext(dependencies, accountId, mealType),
      ]);

      const foods = recognizeFoods(analysis, context);
      const detectedItems = foods.map(food => createDetectedItem(food, context));
      const { items, unmatched } = note
        ? applyNote(detectedItems, note, context)
        : { items: detectedItems, unmatched: [] };
      if (items.length === 0) {
        return { mealId, photoKey: null, items, sides: [], unmatched };
      }
      await photos.savePhoto(accountId, mealId, Buffer.from(jpeg));
      const wholePhoto = { region: WHOLE_PHOTO_REGION, classification: analysis.wholePhoto };
      await photoExamples.saveRegions(accountId, mealId, [wholePhoto, ...foods]);
      return { mealId, photoKey: mealId, items, sides: suggestSides(items, context), unmatched };
    },
  );

  app.post(
    '/meals/analyse-point',
    {
      config: { rateLimit: RATE_LIMIT },
      schema: {
        summary: 'Find the food at one point of an analysed photo',
        body: analysePointRequestSchema,
        response: { 200: analysePointResponseSchema },
      },
    },
    async ({ accountId, body: { photoKey, ...point } }) => {
      const photo = await photos.readPhoto(accountId, photoKey);
      if (!photo) {
        throw new HttpError(
          404,
          'photo_not_found',
          'That photo is no longer stored. Scan it again.',
        );
      }
      const [{ analysis }, context] = await Promise.all([
        runRecognizer(accountId, { photo, point }),
        loadRecognitionContext(dependencies, accountId),
      ]);
      const food = recognizeFoodAtPoint(analysis, context);
      if (!food) {
        return { item: null };
      }
      await photoExamples.saveRegions(accountId, photoKey, [food]);
      return { item: createDetectedItem(food, context) };
    },
  );
}
