import { detectedItemSchema } from '@katori/core/schemas/analysis.schemas';
import type { LocalDate } from '@katori/core/schemas/common.schemas';
import { foodAmountSchema, mealSchema } from '@katori/core/schemas/meal.schemas';
import { z } from 'zod';

/**
 * A meal that is not in the diary yet. Drafts stay on the phone and never sync.
 *
 * A photo goes from `queued` through `analysing` to `review` or `failed`. Typed and spoken meals
 * start at `review`. `id` addresses the queued photo and becomes the id of the saved meal.
 * `eatenAt` starts as the capture time.
 */
export const mealDraftSchema = mealSchema.extend({
  id: z.uuid(),
  status: z.enum(['queued', 'analysing', 'review', 'failed']),
  /** Why the analysis failed, worded for users; `null` unless `status` is `failed`. */
  failureMessage: z.string().nullable(),
  /** The photo's note, the typed text or the transcript, depending on `source`. */
  note: z.string(),
  items: z.array(detectedItemSchema),
  /** Foods that are usually served with `items`, offered as one-tap additions. */
  sides: z.array(foodAmountSchema),
  /** Words of `note` that match no food. */
  unmatched: z.array(z.string()),
});
export type MealDraft = z.infer<typeof mealDraftSchema>;

/** Describes the draft that the next photo becomes. */
export interface PhotoRequest {
  draftId: string;
  /** Defaults to today. */
  date?: LocalDate;
  note: string;
}
