import { DRAFT_TABLE } from '../storage/tableDefinitions';
import { type MealDraft, mealDraftSchema } from '../types/draft.types';
import { runWrite } from './databaseThunks';
import type { AppThunk } from './store.types';

export function saveMealDraft(draft: MealDraft): AppThunk<boolean> {
  return runWrite(async transaction => {
    (await transaction.openTable(DRAFT_TABLE)).putRecord(mealDraftSchema.parse(draft));
  });
}

/** Does nothing if the draft was deleted, for example while its photo was being analysed. */
export function updateMealDraft(draftId: string, changes: Partial<MealDraft>): AppThunk<boolean> {
  return runWrite(async transaction => {
    const drafts = await transaction.openTable(DRAFT_TABLE);
    const draft = drafts.findRecord(draftId);
    if (draft) {
      drafts.putRecord(mealDraftSchema.parse({ ...draft, ...changes }));
    }
  });
}

export function deleteMealDraft(draftId: string): AppThunk<boolean> {
  return runWrite(async transaction => {
    (await transaction.openTable(DRAFT_TABLE)).deleteRecord(draftId);
  });
}
