import { MAX_MEAL_ITEM_COUNT } from '@katori/core/schemas/limits';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { DiscardGuard } from '../components/DiscardGuard';
import { MacroTotals } from '../components/Meal/MacroTotals';
import { MealTypeChips } from '../components/Meal/MealTypeChips';
import { NoteRow } from '../components/Review/NoteRow';
import { ReviewHeader } from '../components/Review/ReviewHeader';
import { ReviewItems } from '../components/Review/ReviewItems';
import { ReviewPhoto } from '../components/Review/ReviewPhoto';
import { Screen } from '../components/Screen';
import { formatTotalKcal } from '../helpers/meal.helper';
import { showToast } from '../helpers/toast.helper';
import { type ReviewDraft, useReviewDraft } from '../hooks/useReviewDraft';
import { useSaveDraft } from '../hooks/useSaveDraft';
import type { MainScreenProps } from '../navigation/navigation.types';

function findSaveError({ draft, invalidItem }: ReviewDraft): string | undefined {
  if (draft.items.length > MAX_MEAL_ITEM_COUNT) {
    return `A meal holds up to ${MAX_MEAL_ITEM_COUNT} items. Remove some to save it.`;
  }
  return invalidItem && `Check the amount of ${invalidItem.name}.`;
}

export function ReviewScreen({ route }: MainScreenProps<'Review'>): ReactElement {
  const { draft: initialDraft, isSavedMeal } = route.params;
  const isNewPhoto = initialDraft.source === 'photo' && !isSavedMeal;
  const review = useReviewDraft(initialDraft, isNewPhoto);
  const { saveNewMeal, saveEditedMeal } = useSaveDraft();
  const { draft } = review;
  const markedItems = draft.items.length > 1 ? draft.items.filter(item => item.region) : [];

  function saveMeal(): void {
    Keyboard.dismiss();
    const message = findSaveError(review);
    if (message) {
      showToast({ tone: 'error', message });
    } else {
      void (isSavedMeal ? saveEditedMeal(draft, initialDraft) : saveNewMeal(draft));
    }
  }

  const footer = (
    <>
      <MacroTotals items={draft.items} />
      <Button
        label={`Save meal · ${formatTotalKcal(draft.items)}`}
        size="large"
        disabled={draft.items.length === 0}
        onPress={saveMeal}
      />
    </>
  );

  return (
    <Screen
      header={<ReviewHeader title={isSavedMeal ? 'Edit meal' : 'Review meal'} review={review} />}
      footer={footer}
    >
      {(isNewPhoto || draft.photoKey !== null) && (
        <ReviewPhoto review={review} markedItems={markedItems} />
      )}
      {draft.source !== 'photo' && draft.note !== '' && <NoteRow review={review} />}
      <MealTypeChips value={draft.type} onChange={review.changeType} />
      <ReviewItems review={review} markedItems={markedItems} />
      {isNewPhoto && (
        <>
          <NoteRow review={review} />
          <AppText variant="caption" color="textMuted" align="center">
            Amounts are estimates: a photo can’t weigh food.
          </AppText>
        </>
      )}
      <DiscardGuard hasUnsavedChanges={!isNewPhoto && draft !== initialDraft} />
    </Screen>
  );
}
