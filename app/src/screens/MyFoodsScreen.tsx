import type { Food } from '@katori/core/foods/food.types';
import { createFoodAmount } from '@katori/core/foods/foodAmount';
import { convertUserFood } from '@katori/core/userFoods/convertUserFood';
import type { ReactElement } from 'react';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { FavouriteButton } from '../components/Foods/FavouriteButton';
import { FoodRow } from '../components/Foods/FoodRow';
import { IconButton } from '../components/IconButton';
import { InnerHeader } from '../components/InnerHeader';
import { Row } from '../components/Row';
import { Screen } from '../components/Screen';
import { useFavourites } from '../hooks/useFavourites';
import { useFindFood } from '../hooks/useFindFood';
import { useProfile } from '../hooks/useProfile';
import { useReviewFoods } from '../hooks/useReviewFoods';
import { useUserFoods } from '../hooks/useUserFoods';
import type { MainScreenProps } from '../navigation/navigation.types';

const SECTIONS = [
  {
    kind: 'recipe',
    editorRoute: 'FamilyRecipe',
    title: 'Family recipes',
    createLabel: 'New recipe',
    emptyHint: 'Type what goes into the pot once, then log your share whenever you cook it.',
  },
  {
    kind: 'label',
    editorRoute: 'CustomFood',
    title: 'Custom foods',
    createLabel: 'New food',
    emptyHint: 'Copy the figures from a packet’s label, per serving or per 100 g.',
  },
] as const;

function sortByName(foods: Food[]): Food[] {
  return foods.sort((first, second) => first.name.localeCompare(second.name));
}

export function MyFoodsScreen({ navigation, route }: MainScreenProps<'MyFoods'>): ReactElement {
  const userFoods = useUserFoods();
  const { portionSizes } = useProfile();
  const findFood = useFindFood();
  const reviewFoods = useReviewFoods(route.params?.date);
  const favourites = useFavourites().flatMap(id => findFood(id) ?? []);

  function renderFoods(
    foods: Food[],
    emptyHint: string,
    renderAction: (food: Food) => ReactElement,
  ) {
    if (foods.length === 0) {
      return (
        <AppText variant="detail" color="textMuted">
          {emptyHint}
        </AppText>
      );
    }
    return sortByName(foods).map(food => {
      const amount = createFoodAmount(food, undefined, portionSizes);
      return (
        <Row key={food.id} gap="xxs">
          {renderAction(food)}
          <FoodRow amount={amount} actionLabel="Log" onPress={() => reviewFoods([amount])} />
        </Row>
      );
    });
  }

  return (
    <Screen header={<InnerHeader title="My foods" />}>
      {SECTIONS.map(({ kind, editorRoute, title, createLabel, emptyHint }) => (
        <Card
          key={kind}
          title={title}
          trailing={
            <Button
              label="New"
              aria-label={createLabel}
              icon="plus"
              variant="soft"
              size="small"
              onPress={() => navigation.navigate(editorRoute)}
            />
          }
        >
          {renderFoods(
            userFoods.filter(food => food.kind === kind).map(convertUserFood),
            emptyHint,
            food => (
              <IconButton
                icon="pencil-outline"
                label={`Edit ${food.name}`}
                onPress={() => navigation.navigate(editorRoute, { userFoodId: food.id })}
              />
            ),
          )}
        </Card>
      ))}
      <Card title="Favourites">
        {renderFoods(
          favourites,
          'Star a food among its options in Review, and it stays at the top of your list.',
          food => (
            <FavouriteButton food={food} />
          ),
        )}
      </Card>
    </Screen>
  );
}
