import { type FoodAmount, foodAmountSchema } from '../schemas/meal.schemas';
import { changeGrams, changeQuantity, isWeighed } from './editAmount';

type StepDirection = 1 | -1;

const GRAMS_STEP = 10;

function getNextMultiple(value: number, step: number, direction: StepDirection): number {
  const stepCount = direction === 1 ? Math.floor(value / step) : Math.ceil(value / step);
  return (stepCount + direction) * step;
}

/**
 * Returns `amount` one step larger or smaller: 10 g when it is weighed, otherwise ½, 1, 2, 3 and so
 * on. Returns `undefined` when the step would pass a limit.
 */
export function stepAmount<Amount extends FoodAmount>(
  amount: Amount,
  direction: StepDirection,
): Amount | undefined {
  const isBelowOne = direction === 1 ? amount.qty < 1 : amount.qty <= 1;
  const steppedAmount = isWeighed(amount)
    ? changeGrams<Amount>(amount, getNextMultiple(amount.grams, GRAMS_STEP, direction))
    : changeQuantity(amount, getNextMultiple(amount.qty, isBelowOne ? 0.5 : 1, direction));
  return foodAmountSchema.safeParse(steppedAmount).success ? steppedAmount : undefined;
}
