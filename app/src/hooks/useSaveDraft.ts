import { convertDraftToMeal } from '../helpers/draft.helper';
import { showUndoToast } from '../helpers/toast.helper';
import { saveMeals } from '../store/diaryThunks';
import { saveMealDraft } from '../store/draftThunks';
import type { MealDraft } from '../types/draft.types';
import { useAppDispatch } from './useAppDispatch';
import { useMainNavigation } from './useMainNavigation';
import { useMealActions } from './useMealActions';
import { usePhotoDrafts } from './usePhotoDrafts';
import { useServices } from './useServices';

interface DraftSaver {
  saveNewMeal: (draft: MealDraft) => Promise<void>;
  saveEditedMeal: (draft: MealDraft, originalDraft: MealDraft) => Promise<void>;
}

/** Both functions leave Review only once the meal is in storage. */
export function useSaveDraft(): DraftSaver {
  const { photoFiles } = useServices().device;
  const dispatch = useAppDispatch();
  const navigation = useMainNavigation();
  const { addMeals } = useMealActions();
  const { discardDraft } = usePhotoDrafts();

  async function saveNewMeal(draft: MealDraft): Promise<void> {
    const meal = convertDraftToMeal(draft);
    if (draft.source !== 'photo') {
      await addMeals([meal]);
      return;
    }
    if (draft.photoKey !== null) {
      // The file moves before Today reads its URI. After a failure it is downloaded instead.
      await photoFiles.cacheQueuedPhoto(draft.id, draft.photoKey).catch(() => undefined);
    }
    if (await addMeals([meal], () => dispatch(saveMealDraft(draft)))) {
      await discardDraft(draft.id);
    }
  }

  async function saveEditedMeal(draft: MealDraft, originalDraft: MealDraft): Promise<void> {
    if (await dispatch(saveMeals([convertDraftToMeal(draft)]))) {
      showUndoToast('Changes saved', () =>
        dispatch(saveMeals([convertDraftToMeal(originalDraft)])),
      );
      navigation.popTo('MealDetail', { mealId: draft.id, date: draft.date });
    }
  }

  return { saveNewMeal, saveEditedMeal };
}
