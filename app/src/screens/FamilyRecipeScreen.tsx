import { parseNumber } from '@katori/core/numbers/parseNumber';
import { sumNutrients } from '@katori/core/nutrition/totals';
import { MAX_MEAL_TEXT_LENGTH } from '@katori/core/schemas/limits';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { AppText } from '../components/AppText';
import { Card } from '../components/Card';
import { IngredientList } from '../components/Foods/IngredientList';
import { UserFoodForm } from '../components/Foods/UserFoodForm';
import { FormField } from '../components/FormField';
import { Row } from '../components/Row';
import { formatKcal } from '../helpers/number.helper';
import { useRecipeForm } from '../hooks/useRecipeForm';
import { useUserFoodEditor } from '../hooks/useUserFoodEditor';
import type { MainScreenProps } from '../navigation/navigation.types';

function formatShare(kcal: number, divisorText: string, suffix: string): string | undefined {
  const divisor = parseNumber(divisorText);
  return divisor && kcal ? `${formatKcal(kcal / divisor)} ${suffix}` : undefined;
}

export function FamilyRecipeScreen({ route }: MainScreenProps<'FamilyRecipe'>): ReactElement {
  const editor = useUserFoodEditor(route.params?.userFoodId);
  const savedRecipe = editor.savedFood?.kind === 'recipe' ? editor.savedFood : undefined;
  const { form, parsedIngredients } = useRecipeForm(savedRecipe, editor.otherFoods);
  const { control, formState } = form;
  const [servingCount, cookedGrams] = useWatch({ control, name: ['servingCount', 'cookedGrams'] });
  const { kcal } = sumNutrients(parsedIngredients.items);

  return (
    <UserFoodForm
      kindLabel="family recipe"
      editor={editor}
      isDirty={formState.isDirty}
      onSave={form.handleSubmit(recipe => editor.saveFood({ ...recipe, id: editor.id }))}
    >
      <Card>
        <FormField control={control} name="name" label="Name" placeholder="Sunday rajma" />
        <FormField
          control={control}
          name="ingredientsText"
          label="Ingredients"
          hint="For the whole pot, before cooking. Include the water."
          placeholder={'200 g rajma\n2 onions\n3 tomatoes\n2 tbsp oil'}
          multiline
          autoCorrect={false}
          autoCapitalize="none"
          maxLength={MAX_MEAL_TEXT_LENGTH}
          style={styles.ingredients}
        />
      </Card>
      <Card title="How much it makes">
        <AppText variant="detail" color="textMuted">
          Either one is enough to work out your share.
        </AppText>
        <Row align="flex-start">
          <FormField
            control={control}
            name="servingCount"
            label="Servings"
            hint={formatShare(kcal, servingCount, 'each')}
            inputMode="decimal"
            fill
          />
          <FormField
            control={control}
            name="cookedGrams"
            label="Cooked weight"
            unit="g"
            hint={formatShare(kcal * 100, cookedGrams, 'per 100 g')}
            inputMode="decimal"
            fill
          />
        </Row>
      </Card>
      <IngredientList {...parsedIngredients} />
    </UserFoodForm>
  );
}

const styles = StyleSheet.create({
  ingredients: { minHeight: 140 },
});
