import type { ParsedItem, ParsedMeal } from '@katori/core/parser/parser.types';
import { CONFIDENCE_THRESHOLD } from '@katori/core/schemas/meal.schemas';
import type { ReactElement } from 'react';
import { formatQuotedList, formatTotalKcal } from '../../helpers/meal.helper';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { AmountRow } from '../Meal/AmountRow';
import { Notice } from '../Notice';

function findWarning({ confidence, hasStatedAmount }: ParsedItem): string | undefined {
  if (confidence < CONFIDENCE_THRESHOLD) {
    return 'Our closest match. Please check.';
  }
  return hasStatedAmount ? undefined : 'Amount assumed. Type yours if it differs.';
}

/** Shows how the typed ingredients were read. */
export function IngredientList({ items, unmatched }: ParsedMeal): ReactElement | null {
  if (items.length === 0 && unmatched.length === 0) {
    return null;
  }
  const total = (
    <AppText variant="rowTitle" weight="bold" color="calories">
      {formatTotalKcal(items)}
    </AppText>
  );
  return (
    <Card title="Whole recipe" trailing={total}>
      {unmatched.length > 0 && (
        <Notice tone="warning" message={`Not recognised: ${formatQuotedList(unmatched)}`} />
      )}
      {items.map((item, index) => {
        const warning = findWarning(item);
        return (
          <AmountRow key={index} amount={item}>
            {warning !== undefined && (
              <AppText variant="caption" color="warning">
                {warning}
              </AppText>
            )}
          </AmountRow>
        );
      })}
    </Card>
  );
}
