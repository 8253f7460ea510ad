import { getFoodKey } from '@katori/core/meals/mealHistory';
import { parseQuickAdd } from '@katori/core/meals/quickAdd';
import { suggestFoods } from '@katori/core/meals/suggestFoods';
import { keepAmount } from '@katori/core/meals/swapFood';
import { parseMeal } from '@katori/core/parser/parseMeal';
import type { ParsedItem } from '@katori/core/parser/parser.types';
import { type DetectedItem, detectedItemSchema } from '@katori/core/schemas/analysis.schemas';
import { MAX_MEAL_TEXT_LENGTH } from '@katori/core/schemas/limits';
import type { FoodAmount } from '@katori/core/schemas/meal.schemas';
import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { createId } from '../../helpers/createId';
import { createDraftItem } from '../../helpers/draft.helper';
import { findNutrientError } from '../../helpers/foodForm.helper';
import { formatMealTitle, formatTotalKcal } from '../../helpers/meal.helper';
import { useFrequentFoods } from '../../hooks/useFrequentFoods';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { useParseOptions } from '../../hooks/useParseOptions';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Column } from '../Column';
import { EmptyState } from '../EmptyState';
import { FieldError } from '../FieldError';
import { Sheet } from '../Sheet';
import { TextField } from '../TextField';
import { FoodRow } from './FoodRow';

interface FoodSearchSheetProps {
  title: string;
  initialText?: string;
  /** Its weight or quantity is applied to results for which none was typed. */
  replacedAmount?: FoodAmount;
  /** `unmatched` holds the typed phrases that match no food. */
  onSelect: (items: DetectedItem[], unmatched: string[]) => void;
  onClose: () => void;
}

const MAX_RESULT_COUNT = 15;

function convertParsedItem(item: ParsedItem): DetectedItem {
  return detectedItemSchema.parse({ ...item, id: createId(), edited: false });
}

/** Finds foods by name, or reads a whole phrase. Both run on the phone, so they work offline. */
export function FoodSearchSheet({
  title,
  initialText = '',
  replacedAmount,
  onSelect,
  onClose,
}: FoodSearchSheetProps): ReactElement {
  const navigation = useMainNavigation();
  const options = useParseOptions();
  const frequentFoods = useFrequentFoods();
  const [text, setText] = useState(initialText);
  const query = useDeferredValue(text.trim());
  const { items, unmatched } = useMemo(() => parseMeal(query, options), [query, options]);
  const suggestions = useMemo(
    () => suggestFoods(query, options, MAX_RESULT_COUNT),
    [query, options],
  );
  const quickAdd = parseQuickAdd(query);
  const isPhraseOffered = items.length > 1 || items[0]?.foodId !== suggestions[0]?.amount.foodId;

  function selectFoods(phrase: string, amounts: FoodAmount[] = []): void {
    const parsedMeal = parseMeal(phrase, options);
    const selectedItems = [
      ...parsedMeal.items.map(convertParsedItem),
      ...amounts.map(createDraftItem),
    ];
    if (selectedItems.length > 0) {
      onSelect(selectedItems, parsedMeal.unmatched);
      onClose();
    }
  }

  function renderFood(amount: FoodAmount, precedingText = ''): ReactElement {
    return (
      <FoodRow
        key={getFoodKey(amount)}
        amount={amount}
        onPress={() => selectFoods(precedingText, [amount])}
      />
    );
  }

  function renderResults(): ReactElement | ReactElement[] {
    if (query === '') {
      return frequentFoods.map(section => (
        <Column key={section.title} gap="xxs">
          <AppText role="heading" variant="label" color="primary">
            {section.title}
          </AppText>
          {section.amounts.map(amount => renderFood(amount))}
        </Column>
      ));
    }
    if (quickAdd) {
      const message = findNutrientError(quickAdd);
      return message ? <FieldError message={message} /> : renderFood(quickAdd);
    }
    if (items.length === 0 && suggestions.length === 0) {
      return (
        <EmptyState
          icon="magnify"
          title={`Not recognised: “${unmatched[0] ?? query}”`}
          hint="Try another name, or type its calories, such as 250 kcal."
        >
          <Button
            label="Create a custom food"
            variant="soft"
            onPress={() => {
              onClose();
              navigation.navigate('CustomFood', { name: query });
            }}
          />
        </EmptyState>
      );
    }
    return (
      <Column gap="xxs">
        {items.length > 0 && isPhraseOffered && (
          <Button
            label={`Add ${formatMealTitle(items)} · ${formatTotalKcal(items)}`}
            variant="soft"
            onPress={() => selectFoods(query)}
          />
        )}
        {suggestions.map(({ amount, hasStatedAmount, precedingText }) =>
          renderFood(
            replacedAmount && !hasStatedAmount ? keepAmount(replacedAmount, amount) : amount,
            precedingText,
          ),
        )}
      </Column>
    );
  }

  const searchField = (
    <TextField
      label="Search or type foods"
      isLabelHidden
      placeholder="Search, or type “2 roti and dal”"
      autoFocus
      autoCorrect={false}
      autoCapitalize="none"
      returnKeyType="search"
      maxLength={MAX_MEAL_TEXT_LENGTH}
      value={text}
      onChangeText={setText}
    />
  );

  return (
    <Sheet title={title} isFullHeight header={searchField} onClose={onClose}>
      {renderResults()}
    </Sheet>
  );
}
