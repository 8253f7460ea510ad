import { getFoodKey } from '@katori/core/meals/mealHistory';
import type { FoodAmount, MealItem } from '@katori/core/schemas/meal.schemas';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { useAmountEditor } from '../../hooks/useAmountEditor';
import type { AutoSavedMeal } from '../../hooks/useAutoSavedMeal';
import { useFrequentFoods } from '../../hooks/useFrequentFoods';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Column } from '../Column';
import { FieldError } from '../FieldError';
import { FoodLabel, FoodRow } from '../Foods/FoodRow';
import { AmountStepper } from '../Meal/AmountStepper';
import { Row } from '../Row';

interface FrequentFoodsProps {
  autoSavedMeal: AutoSavedMeal;
}

function LoggedFoodRow({
  item,
  autoSavedMeal,
}: FrequentFoodsProps & { item: MealItem }): ReactElement {
  const saveAmount = (amount: FoodAmount) =>
    autoSavedMeal.replaceItem({ ...item, ...amount, edited: true });
  // Invalid text restores the earlier amount, or typing 4000 would leave 400 in the diary.
  const editor = useAmountEditor(item, saveAmount, saveAmount);
  return (
    <Column>
      <Row>
        <FoodLabel amount={item} />
        <AmountStepper editor={editor} onRemove={() => autoSavedMeal.removeItem(item)} />
      </Row>
      <FieldError message={editor.errorMessage} />
    </Column>
  );
}

/** One tap logs a food with its last portion. The row then shows a stepper for the amount. */
export function FrequentFoods({ autoSavedMeal }: FrequentFoodsProps): ReactElement {
  const { meal, addFood } = autoSavedMeal;
  const sections = useFrequentFoods(meal?.id);
  const items = meal?.items ?? [];
  const listedKeys = sections.flatMap(section => section.amounts.map(getFoodKey));
  const unlistedItems = items.filter(item => !listedKeys.includes(getFoodKey(item)));

  function renderItem(item: MealItem): ReactElement {
    return <LoggedFoodRow key={item.id} item={item} autoSavedMeal={autoSavedMeal} />;
  }

  function renderFood(amount: FoodAmount): ReactElement | ReactElement[] {
    const key = getFoodKey(amount);
    const loggedItems = items.filter(item => getFoodKey(item) === key);
    const handlePress = () => {
      Keyboard.dismiss();
      addFood(amount);
    };
    return loggedItems.length > 0 ? (
      loggedItems.map(renderItem)
    ) : (
      <FoodRow key={key} amount={amount} onPress={handlePress} />
    );
  }

  return (
    <>
      {unlistedItems.length > 0 && <Card title="Just added">{unlistedItems.map(renderItem)}</Card>}
      {sections.map(({ title, amounts }) => (
        <Card key={title} title={title} role="group" aria-label={title}>
          {amounts.flatMap(renderFood)}
        </Card>
      ))}
      <AppText variant="caption" color="textMuted" align="center">
        Type any other food in English or Hindi, in katoris, pieces or grams.
      </AppText>
    </>
  );
}
