import { type FoodSuggestion, suggestFoods } from '@katori/core/meals/suggestFoods';
import type { FoodAmount } from '@katori/core/schemas/meal.schemas';
import { type ReactElement, useDeferredValue, useMemo } from 'react';
import { useParseOptions } from '../../hooks/useParseOptions';
import { Card } from '../Card';
import { EmptyState } from '../EmptyState';
import { FoodRow } from '../Foods/FoodRow';

interface FoodSuggestionsProps {
  text: string;
  onChangeText: (text: string) => void;
  /** When given, a tap logs the food instead of completing its name in the text. */
  onAddFood?: (amount: FoodAmount) => void;
}

const MAX_SUGGESTION_COUNT = 6;

export function FoodSuggestions({
  text,
  onChangeText,
  onAddFood,
}: FoodSuggestionsProps): ReactElement | null {
  const options = useParseOptions();
  const deferredText = useDeferredValue(text);
  const suggestions = useMemo(
    () => suggestFoods(deferredText, options, MAX_SUGGESTION_COUNT),
    [deferredText, options],
  );

  function selectSuggestion({ amount, precedingText, completedText }: FoodSuggestion): void {
    onAddFood?.(amount);
    onChangeText(onAddFood ? precedingText : `${completedText}, `);
  }

  if (suggestions.length === 0) {
    return onAddFood ? (
      <EmptyState
        icon="magnify"
        title="No food found yet"
        hint="End with the name of a food, such as “2 roti”."
      />
    ) : null;
  }
  return (
    <Card variant="item" role="group" aria-label="Suggestions">
      {suggestions.map(suggestion => (
        <FoodRow
          key={suggestion.amount.foodId}
          amount={suggestion.amount}
          actionLabel={onAddFood ? 'Add' : 'Use'}
          icon={onAddFood ? 'plus-circle-outline' : 'arrow-top-left'}
          onPress={() => selectSuggestion(suggestion)}
        />
      ))}
    </Card>
  );
}
