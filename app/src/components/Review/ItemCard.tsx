import { isWeighed } from '@katori/core/meals/editAmount';
import type { DetectedItem } from '@katori/core/schemas/analysis.schemas';
import { CONFIDENCE_THRESHOLD } from '@katori/core/schemas/meal.schemas';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { noticeColors } from '../../constants/colors';
import { shadows, spacing } from '../../constants/layout';
import { formatAmount, formatGrams, formatMacros, formatUnit } from '../../helpers/meal.helper';
import { formatKcal } from '../../helpers/number.helper';
import { useAmountEditor } from '../../hooks/useAmountEditor';
import type { ReviewDraft } from '../../hooks/useReviewDraft';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { FieldError } from '../FieldError';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { AmountStepper } from '../Meal/AmountStepper';
import { Row } from '../Row';
import { Touchable } from '../Touchable';
import { ConfidenceBadge } from './ConfidenceBadge';
import { ItemAlternatives } from './ItemAlternatives';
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
          {markerNumber > 0 && <ItemMarker number={markerNumber} confidence={item.confidence} />}
          <Touchable
            aria-label={`${item.name}. Change food`}
            onPress={onSearch}
            style={styles.name}
          >
            <AppText variant="rowTitle" weight="bold">
              {item.name}
            </AppText>
          </Touchable>
          <ConfidenceBadge confidence={item.confidence} />
        </Row>
        <AppText variant="rowTitle" weight="bold" color="calories" style={styles.kcal}>
          {formatKcal(item.kcal)}
        </AppText>
      </Row>
      <AppText variant="caption" color="textSecondary">
        {formatMacros(item)}
      </AppText>
      <Row>
        <AmountStepper editor={editor} />
        <Touchable
          aria-label={`Options for ${item.name}, ${formatAmount(item)}`}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.unit}
        >
          <View style={styles.unitLabels}>
            <AppText variant="label">{isWeighed(item) ? 'grams' : formatUnit(item)}</AppText>
            {item.grams !== null && item.unit !== 'portion' && (
              <AppText variant="detail" color="textSecondary">
                {formatGrams(item.grams)}
              </AppText>
            )}
          </View>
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
        <ItemAlternatives item={item} onChange={review.replaceItem} onSearch={onSearch} />
      )}
      {isExpanded && <ItemOptions editor={editor} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xxs, paddingVertical: spacing.sm, boxShadow: shadows.card },
  flagged: { borderColor: noticeColors.warning.border, backgroundColor: noticeColors.warning.fill },
  kcal: { marginTop: 2 },
  unit: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-start' },
  unitLabels: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
  // The negative margins keep a full touch target without making the line taller or wider.
  name: {
    flexShrink: 1,
    marginVertical: -spacing.md,
    marginHorizontal: -spacing.sm,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.sm,
  },
  remove: { marginHorizontal: -spacing.sm },
});
