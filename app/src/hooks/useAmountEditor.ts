import { changeGrams, changeQuantity, getMaxQuantity } from '@katori/core/meals/editAmount';
import { roundNumber } from '@katori/core/numbers/roundNumber';
import { MAX_ITEM_GRAMS } from '@katori/core/schemas/limits';
import type { FoodAmount } from '@katori/core/schemas/meal.schemas';
import { useState } from 'react';
import type { TextInputProps } from 'react-native';
import { createNumberFieldSchema } from '../helpers/numberField.helper';

type AmountField = 'qty' | 'grams';

export interface AmountEditor {
  amount: FoodAmount;
  errorMessage: string | undefined;
  /** Applies a change from a button, which replaces any typed text. */
  changeAmount: (amount: FoodAmount) => void;
  getInputProps: (field: AmountField) => TextInputProps;
}

interface TypedEntry {
  /** The amount before the first keystroke. */
  initialAmount: FoodAmount;
  field: AmountField;
  text: string;
  errorMessage?: string;
  /** True while the text may still become valid, as "0." does. */
  isUnfinished: boolean;
}

const UNFINISHED_NUMBER = /^(0?([.,]0?)?)$/;

function createFieldSchema(amount: FoodAmount, field: AmountField) {
  return createNumberFieldSchema(
    field === 'qty'
      ? { label: 'Quantity', range: { min: 0.01, max: getMaxQuantity(amount) } }
      : { label: 'Weight', range: { min: 0.1, max: MAX_ITEM_GRAMS }, unit: 'g' },
  );
}

/** Applies a typed quantity or weight on every keystroke. Invalid text calls `onInvalid` instead. */
export function useAmountEditor(
  amount: FoodAmount,
  onChange: (amount: FoodAmount) => void,
  onInvalid: (initialAmount: FoodAmount) => void,
): AmountEditor {
  const [lastEntry, setEntry] = useState<TypedEntry>();
  const entry = lastEntry?.initialAmount.foodId === amount.foodId ? lastEntry : undefined;

  function changeText(field: AmountField, text: string): void {
    const { data: value, error } = createFieldSchema(amount, field).safeParse(text);
    const errorMessage = error?.issues[0]?.message;
    const initialAmount = entry?.initialAmount ?? amount;
    setEntry({
      initialAmount,
      field,
      text,
      errorMessage,
      isUnfinished: UNFINISHED_NUMBER.test(text),
    });
    if (value === undefined) {
      onInvalid(initialAmount);
    } else {
      onChange(field === 'qty' ? changeQuantity(amount, value) : changeGrams(amount, value));
    }
  }

  return {
    amount,
    errorMessage: entry?.isUnfinished ? undefined : entry?.errorMessage,
    changeAmount: changedAmount => {
      setEntry(undefined);
      onChange(changedAmount);
    },
    getInputProps: field => ({
      value: entry?.field === field ? entry.text : String(roundNumber(amount[field] ?? 0, 2)),
      inputMode: 'decimal',
      returnKeyType: 'done',
      selectTextOnFocus: true,
      onChangeText: text => changeText(field, text),
      onBlur: () => setEntry(entry?.errorMessage ? { ...entry, isUnfinished: false } : undefined),
    }),
  };
}
