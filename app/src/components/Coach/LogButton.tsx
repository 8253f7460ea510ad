import type { CoachSuggestion } from '@katori/core/schemas/coach.schemas';
import type { ReactElement } from 'react';
import { useReviewFoods } from '../../hooks/useReviewFoods';
import { Button } from '../Button';

export function LogButton({ suggestion }: { suggestion: CoachSuggestion }): ReactElement {
  const reviewFoods = useReviewFoods();
  return (
    <Button
      label="Log this"
      aria-label={`Log this: ${suggestion.title}`}
      icon="plus"
      variant="soft"
      size="small"
      onPress={() => reviewFoods(suggestion.items, suggestion.mealType)}
    />
  );
}
