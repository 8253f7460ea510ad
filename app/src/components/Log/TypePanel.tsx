import { parseQuickAdd } from '@katori/core/meals/quickAdd';
import type { LocalDate } from '@katori/core/schemas/common.schemas';
import { MAX_MEAL_TEXT_LENGTH } from '@katori/core/schemas/limits';
import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback, useRef } from 'react';
import { Keyboard, StyleSheet, type TextInput } from 'react-native';
import { spacing } from '../../constants/layout';
import { findNutrientError } from '../../helpers/foodForm.helper';
import { formatKcal } from '../../helpers/number.helper';
import type { AutoSavedMeal } from '../../hooks/useAutoSavedMeal';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { useMealActions } from '../../hooks/useMealActions';
import { type MealText, OFFLINE_MESSAGES } from '../../hooks/useMealText';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { Notice } from '../Notice';
import { Row } from '../Row';
import { TextField } from '../TextField';
import { FoodSuggestions } from './FoodSuggestions';
import { FrequentFoods } from './FrequentFoods';

interface TypePanelProps {
  date: LocalDate | undefined;
  typedMeal: MealText;
  autoSavedMeal: AutoSavedMeal;
}

const FIELD_LABEL = 'What did you eat?';

export function TypePanel({ date, typedMeal, autoSavedMeal }: TypePanelProps): ReactElement {
  const navigation = useMainNavigation();
  const isOnline = useIsOnline();
  const { logFoods } = useMealActions();
  const inputRef = useRef<TextInput>(null);
  const { text, changeText } = typedMeal;
  const hasText = text.trim() !== '';
  const quickAdd = parseQuickAdd(text);
  const quickAddError = quickAdd && findNutrientError(quickAdd);

  // `autoFocus` acts only on mount, and a tab stays mounted.
  useFocusEffect(
    useCallback(() => {
      const input = inputRef.current;
      const frame = requestAnimationFrame(() => input?.focus());
      return () => {
        cancelAnimationFrame(frame);
        input?.blur();
      };
    }, []),
  );

  async function submitText(): Promise<void> {
    if (!quickAdd) {
      await typedMeal.submitText();
    } else if (!quickAddError && (await logFoods([quickAdd], { date }))) {
      changeText('');
    }
  }

  return (
    <>
      {!isOnline && (
        <Notice
          tone="information"
          icon="wifi-off"
          message={`${OFFLINE_MESSAGES.text} You can still add foods one by one.`}
        />
      )}
      <Row style={styles.labelRow}>
        <AppText variant="rowTitle" aria-hidden fill>
          {FIELD_LABEL}
        </AppText>
        <Button
          label="Quick add"
          icon="lightning-bolt"
          variant="link"
          size="small"
          onPress={() => navigation.navigate('QuickAdd', { date })}
        />
      </Row>
      <TextField
        ref={inputRef}
        label={FIELD_LABEL}
        isLabelHidden
        placeholder={isOnline ? '“2 roti and dal” or “350 kcal”' : 'Search the food list'}
        multiline
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="go"
        submitBehavior="submit"
        maxLength={MAX_MEAL_TEXT_LENGTH}
        value={text}
        error={quickAddError ?? typedMeal.errorMessage}
        trailing={
          hasText && (
            <IconButton
              icon="close-circle"
              label="Clear text"
              color="textMuted"
              onPress={() => changeText('')}
            />
          )
        }
        onChangeText={changeText}
        onSubmitEditing={hasText ? submitText : Keyboard.dismiss}
        style={styles.input}
      />
      {hasText ? (
        <>
          {(isOnline || quickAdd) && (
            <Button
              label={quickAdd ? `Quick add ${formatKcal(quickAdd.kcal)}` : 'Review meal'}
              isBusy={typedMeal.isBusy}
              onPress={submitText}
            />
          )}
          {!quickAdd && (
            <FoodSuggestions
              text={text}
              onChangeText={changeText}
              onAddFood={isOnline ? undefined : autoSavedMeal.addFood}
            />
          )}
        </>
      ) : (
        <FrequentFoods autoSavedMeal={autoSavedMeal} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  labelRow: { marginTop: -spacing.sm, marginBottom: -spacing.md, marginRight: -spacing.sm },
  input: { maxHeight: 140 },
});
