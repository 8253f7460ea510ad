import type { Meal } from '@katori/core/schemas/meal.schemas';
import type { LocalFile } from '../types/device.types';
import type { MealDraft } from '../types/draft.types';
import type { Services } from '../types/services.types';

export type PhotoOwner = Pick<Meal, 'id' | 'photoKey'>;

/** Returns the queued photo of a draft, or else the server's copy. Rejects when there is neither. */
export async function loadMealPhoto(
  { api, device }: Services,
  { id, photoKey }: PhotoOwner,
): Promise<LocalFile> {
  const queuedPhoto = await device.photoFiles.findQueuedPhoto(id);
  if (queuedPhoto) {
    return queuedPhoto;
  }
  if (photoKey === null) {
    throw new Error(`Meal ${id} has no queued photo and no photoKey`);
  }
  return api.loadPhoto(photoKey);
}

/** Uploads the photo of `draft` with its note, and returns the fields of `draft` that change. */
export async function analyseDraftPhoto(
  services: Services,
  draft: MealDraft,
  signal: AbortSignal,
): Promise<Pick<MealDraft, 'photoKey' | 'items' | 'sides' | 'unmatched'>> {
  const photo = await loadMealPhoto(services, draft);
  const request = { mealId: draft.id, mealType: draft.type, note: draft.note, photo };
  const { mealId, ...analysis } = await services.api.analysePhoto(request, signal);
  return analysis;
}
