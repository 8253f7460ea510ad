import type { FoodAmount } from '@katori/core/schemas/meal.schemas';
import type { ReactElement, ReactNode } from 'react';
import { formatAmount } from '../../helpers/meal.helper';
import { formatKcal } from '../../helpers/number.helper';
import { AppText } from '../AppText';
import { Column } from '../Column';
import { Row } from '../Row';

interface AmountRowProps {
  amount: FoodAmount;
  /** Further lines under the amount. */
  children?: ReactNode;
}

/** A read-only line of a meal or recipe. */
export function AmountRow({ amount, children }: AmountRowProps): ReactElement {
  const oilLabel =
    amount.oilLevel && amount.oilLevel !== 'usual' ? ` · ${amount.oilLevel} oil` : '';
  return (
    <Column accessible>
      <Row align="baseline">
        <AppText variant="rowTitle" fill>
          {amount.name}
        </AppText>
        <AppText variant="label" color="calories">
          {formatKcal(amount.kcal)}
        </AppText>
      </Row>
      <AppText variant="detail" color="textSecondary">
        {formatAmount(amount)}
        {oilLabel}
      </AppText>
      {children}
    </Column>
  );
}
