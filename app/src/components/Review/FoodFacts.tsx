import type { Food } from '@katori/core/foods/food.types';
import { findRecipe } from '@katori/core/foods/recipes';
import { convertFamilyRecipe } from '@katori/core/userFoods/convertUserFood';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '../../constants/colors';
import { radii, spacing } from '../../constants/layout';
import { formatGrams } from '../../helpers/meal.helper';
import { formatKcal } from '../../helpers/number.helper';
import { useUserFoods } from '../../hooks/useUserFoods';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Column } from '../Column';
import { FavouriteButton } from '../Foods/FavouriteButton';
import { Row } from '../Row';

function FoodSource({ food }: { food: Food }): ReactElement {
  const userFood = useUserFoods().find(({ id }) => id === food.id);
  const recipe = userFood?.kind === 'recipe' ? convertFamilyRecipe(userFood) : findRecipe(food.id);
  return (
    <Column gap="xxs" style={styles.source}>
      {recipe && (
        <AppText variant="label">Recipe for {formatGrams(recipe.yieldGrams)}, cooked</AppText>
      )}
      {recipe?.ingredients.map(({ name, grams }, index) => (
        <Row key={index} accessible align="flex-start">
          <AppText variant="detail" fill>
            {name}
          </AppText>
          <AppText variant="detail" color="textSecondary">
            {formatGrams(grams)}
          </AppText>
        </Row>
      ))}
      <AppText variant="caption" color="textMuted">
        {formatKcal(food.per100g.kcal)} per 100 g. Source: {food.source}
      </AppText>
    </Column>
  );
}

/** The favourite toggle, and the recipe and source behind the figures of `food`. */
export function FoodFacts({ food }: { food: Food }): ReactElement {
  const [isSourceShown, setIsSourceShown] = useState(false);
  return (
    <Column>
      <Row justify="space-between" style={styles.actions}>
        <Button
          label="Behind the numbers"
          icon={isSourceShown ? 'chevron-up' : 'book-open-variant-outline'}
          variant="link"
          size="small"
          aria-expanded={isSourceShown}
          onPress={() => setIsSourceShown(!isSourceShown)}
          style={styles.sourceButton}
        />
        <FavouriteButton food={food} />
      </Row>
      {isSourceShown && <FoodSource food={food} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  actions: { marginRight: -spacing.sm },
  sourceButton: { flexShrink: 1, paddingHorizontal: 0 },
  source: { padding: spacing.md, borderRadius: radii.button, backgroundColor: colors.page },
});
