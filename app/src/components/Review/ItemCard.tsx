import { isWeighed } from '@katori/core/meals/editAmount';
import { swapFood } from '@katori/core/meals/swapFood';
import type { DetectedItem } from '@katori/core/schemas/analysis.schemas';
import { CONFIDENCE_THRESHOLD } from '@katori/core/schemas/meal.schemas';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { noticeColors } from '../../constants/colors';
import { shadows, spacing } from '../../constants/layout';
import { formatAmount, formatGrams, formatMacros, formatUnit } from '../../helpers/meal.helper';
import { formatKcal } from '../../helpers/number.helper';
import { useAmountEditor } from '../../hooks/useAmountEditor';
import type { ReviewDraft } from '../../hooks/useReviewDraft';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Chip } from '../Chip';
import { FieldError } from '../FieldError';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { AmountStepper } from '../Meal/AmountStepper';
import { Row } from '../Row';
import { Touchable } from '../Touchable';
import { ConfidenceBadge } from './ConfidenceBadge';
import { FoodChips } from './FoodChips';
import { ItemMarker } from './ItemMarker';
import { ItemOptions } from './ItemOptions';

interface ItemCardProps {
  item: DetectedItem;
  review: ReviewDraft;
  /** Zero when the item has no marker on the photo. */
  markerNumber: number;
  onSearch: () => void;
}

/** Above this confidence, the alternatives show only with the item's other options. */
const ALTERNATIVES_CONFIDENCE_THRESHOLD = 0.85;

export function ItemCard({ item, review, markerNumber, onSearch }: ItemCardProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  // A swap confirms the item. Its alternatives stay in view, so that a second tap can undo it.
  const [isDoubtful] = useState(item.confidence < ALTERNATIVES_CONFIDENCE_THRESHOLD);
  const editor = useAmountEditor(
    item,
    amount => review.replaceItem({ ...item, ...amount, edited: true }),
    () => review.markItemInvalid(item),
  );
  const isFlagged = item.confidence < CONFIDENCE_THRESHOLD;
  const showsAlternatives = isExpanded || isFlagged || (isDoubtful && item.alternatives.length > 0);

  return (
    <Card
      variant="item"
      role="group"
      aria-label={item.name}
      style={[styles.card, isFlagged && styles.flagged]}
    >
      <Row align="flex-start">
        <Row gap="xs" wrap fill>
          {markerNumber > 0 && <ItemMarker number={markerNumber} />}
          <AppText role="heading" variant="rowTitle" weight="bold">
            {item.name}
          </AppText>
          <ConfidenceBadge confidence={item.confidence} />
        </Row>
        <AppText variant="rowTitle" weight="bold" color="calories">
          {formatKcal(item.kcal)}
        </AppText>
      </Row>
      <AppText variant="caption" color="textSecondary">
        {formatMacros(item)}
      </AppText>
      <Row>
        <AmountStepper editor={editor} />
        <Touchable
          accessibilityRole="button"
          aria-label={`Options for ${item.name}, ${formatAmount(item)}`}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.unit}
        >
          <AppText variant="detail" color="textSecondary">
            <AppText variant="label">{isWeighed(item) ? 'grams' : formatUnit(item)}</AppText>
            {item.grams !== null && item.unit !== 'portion' && ` · ${formatGrams(item.grams)}`}
          </AppText>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} />
        </Touchable>
        <IconButton
          icon="trash-can-outline"
          label={`Remove ${item.name}`}
          color="danger"
          onPress={() => review.removeItem(item)}
          style={styles.remove}
        />
      </Row>
      <FieldError message={editor.errorMessage} />
      {showsAlternatives && (
        <FoodChips
          caption="Or is it"
          amounts={item.alternatives}
          actionLabel="Change to"
          inset={spacing.md}
          onSelect={alternative => review.replaceItem(swapFood(item, alternative))}
        >
          <Chip label="Something else" icon="magnify" onPress={onSearch} />
        </FoodChips>
      )}
      {isExpanded && <ItemOptions editor={editor} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, boxShadow: shadows.card },
  flagged: { borderColor: noticeColors.warning.border, backgroundColor: noticeColors.warning.fill },
  unit: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-start' },
  remove: { marginHorizontal: -spacing.sm },
});
