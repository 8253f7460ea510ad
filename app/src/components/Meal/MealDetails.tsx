import type { Meal } from '@katori/core/schemas/meal.schemas';
import { type ReactElement, useState } from 'react';
import { MEAL_TYPES } from '../../constants/mealTypes';
import { MACROS } from '../../constants/nutrients';
import { formatRelativeDate, formatTime } from '../../helpers/date.helper';
import { convertMealToDraft } from '../../helpers/draft.helper';
import { formatMacros, formatNutrientTotal, formatTotalKcal } from '../../helpers/meal.helper';
import { showUndoToast } from '../../helpers/toast.helper';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { useMealActions } from '../../hooks/useMealActions';
import { useReviewFoods } from '../../hooks/useReviewFoods';
import { useRowSyncState } from '../../hooks/useRowSyncState';
import { useToday } from '../../hooks/useToday';
import { deleteMeals, saveMeals } from '../../store/diaryThunks';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { Dialog } from '../Dialog';
import { IconButton } from '../IconButton';
import { InnerHeader } from '../InnerHeader';
import { ListRow } from '../ListRow';
import { Row } from '../Row';
import { Screen } from '../Screen';
import { StatTile } from '../StatTile';
import { AmountRow } from './AmountRow';
import { PhotoFrame } from './PhotoFrame';
import { SyncMark } from './SyncMark';

const NUTRIENTS = [
  ...MACROS,
  { key: 'sugarG', label: 'Sugar' },
  { key: 'sodiumMg', label: 'Sodium' },
] as const;
const NUTRIENT_ROWS = [NUTRIENTS.slice(0, 2), NUTRIENTS.slice(2, 4), NUTRIENTS.slice(4)];

export function MealDetails({ meal }: { meal: Meal }): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useMainNavigation();
  const today = useToday();
  const reviewFoods = useReviewFoods();
  const { logFoods } = useMealActions();
  const syncState = useRowSyncState('meals', meal.id);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const { label } = MEAL_TYPES[meal.type];
  const kcalLabel = formatTotalKcal(meal.items);

  async function deleteMeal(): Promise<void> {
    setIsConfirmingDelete(false);
    navigation.goBack();
    if (await dispatch(deleteMeals([meal.id]))) {
      showUndoToast(`${label} deleted`, () => dispatch(saveMeals([meal])));
    }
  }

  const deleteButton = (
    <IconButton
      icon="trash-can-outline"
      label="Delete meal"
      variant="outline"
      color="danger"
      onPress={() => setIsConfirmingDelete(true)}
    />
  );
  const footer = (
    <Row align="stretch">
      <Button
        label="Edit"
        icon="pencil-outline"
        variant="soft"
        fill
        onPress={() =>
          navigation.navigate('Review', { draft: convertMealToDraft(meal), isSavedMeal: true })
        }
      />
      <Button label="Log again" icon="repeat" fill onPress={() => logFoods(meal.items)} />
    </Row>
  );

  return (
    <Screen header={<InnerHeader title={label} trailing={deleteButton} />} footer={footer}>
      {meal.photoKey !== null && (
        <PhotoFrame meal={meal} aspectRatio={3 / 2} kcalLabel={kcalLabel} />
      )}
      <Row justify="space-between" wrap>
        <AppText variant="rowTitle">
          {formatRelativeDate(meal.date, today)}, {formatTime(new Date(meal.eatenAt))}
        </AppText>
        <SyncMark syncState={syncState} />
      </Row>
      <Card title="Items">
        {meal.items.map(item => (
          <AmountRow key={item.id} amount={item}>
            <AppText variant="caption" color="textMuted">
              {formatMacros(item)}
            </AppText>
          </AmountRow>
        ))}
      </Card>
      <Card
        title="Totals"
        trailing={
          <AppText variant="title" color="calories">
            {kcalLabel}
          </AppText>
        }
      >
        {NUTRIENT_ROWS.map((nutrients, index) => (
          <Row key={index}>
            {nutrients.map(nutrient => (
              <StatTile
                key={nutrient.key}
                label={nutrient.label}
                value={formatNutrientTotal(meal.items, nutrient.key)}
              />
            ))}
          </Row>
        ))}
      </Card>
      <Card variant="item">
        <ListRow
          icon="content-copy"
          title="Copy with changes"
          description="For another day, meal or amount"
          onPress={() => reviewFoods(meal.items, meal.type)}
        />
      </Card>
      {isConfirmingDelete && (
        <Dialog
          title="Delete this meal?"
          message={`${kcalLabel} will be taken off the day’s total.`}
          confirmLabel="Delete"
          isDestructive
          onConfirm={deleteMeal}
          onCancel={() => setIsConfirmingDelete(false)}
        />
      )}
    </Screen>
  );
}
