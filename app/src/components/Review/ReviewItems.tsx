import { swapFood } from '@katori/core/meals/swapFood';
import type { DetectedItem } from '@katori/core/schemas/analysis.schemas';
import { CONFIDENCE_THRESHOLD } from '@katori/core/schemas/meal.schemas';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '../../constants/colors';
import { spacing } from '../../constants/layout';
import { createDraftItem } from '../../helpers/draft.helper';
import { formatCount } from '../../helpers/number.helper';
import type { ReviewDraft } from '../../hooks/useReviewDraft';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { FoodSearchSheet } from '../Foods/FoodSearchSheet';
import { Notice } from '../Notice';
import { FoodChips } from './FoodChips';
import { ItemCard } from './ItemCard';

interface ReviewItemsProps {
  review: ReviewDraft;
  markedItems: DetectedItem[];
}

/** What the chosen food replaces. With neither field, it is added. */
interface SearchTarget {
  item?: DetectedItem;
  phrase?: string;
}

/** From this count on, some items start below the visible part of the screen. */
const MIN_SUMMARISED_ITEM_COUNT = 3;

export function ReviewItems({ review, markedItems }: ReviewItemsProps): ReactElement {
  const { items, sides, unmatched } = review.draft;
  const [searchTarget, setSearchTarget] = useState<SearchTarget>();
  const flaggedCount = items.filter(item => item.confidence < CONFIDENCE_THRESHOLD).length;
  const missingSides = sides.filter(side => !items.some(item => item.foodId === side.foodId));

  function replaceUnmatched(phrase: string | undefined, newPhrases: string[] = []): void {
    review.updateDraft({
      unmatched: [...unmatched.filter(other => other !== phrase), ...newPhrases],
    });
  }

  function applySearchResult(foundItems: DetectedItem[], unmatchedPhrases: string[]): void {
    const [firstItem, ...otherItems] = foundItems;
    if (searchTarget?.item && firstItem) {
      review.replaceItem(swapFood(searchTarget.item, firstItem));
    }
    review.addItems(searchTarget?.item ? otherItems : foundItems);
    replaceUnmatched(searchTarget?.phrase, unmatchedPhrases);
  }

  return (
    <>
      {[...new Set(unmatched)].map(phrase => (
        <Notice
          key={phrase}
          tone="warning"
          title={`“${phrase}”`}
          message="Not recognised, so not counted."
          action={{ label: 'Find it', onPress: () => setSearchTarget({ phrase }) }}
          onDismiss={() => replaceUnmatched(phrase)}
        />
      ))}
      {items.length >= MIN_SUMMARISED_ITEM_COUNT && (
        <AppText role="heading" variant="label" color="textSecondary">
          {formatCount(items.length, 'item')}
          {flaggedCount > 0 && (
            <AppText variant="label" color="warning">
              {' '}
              · {flaggedCount} to check
            </AppText>
          )}
        </AppText>
      )}
      {items.map(item => (
        <ItemCard
          key={item.id}
          item={item}
          review={review}
          markerNumber={markedItems.indexOf(item) + 1}
          onSearch={() => setSearchTarget({ item })}
        />
      ))}
      {items.length === 0 && (
        <Notice tone="information" message="Add at least one item to save this meal." />
      )}
      {missingSides.length > 0 && (
        <FoodChips
          caption="With"
          amounts={missingSides}
          actionLabel="Add"
          icon="plus"
          inset={spacing.lg}
          onSelect={side => review.addItems([createDraftItem(side)])}
        />
      )}
      <Button
        label="Add an item"
        icon="plus"
        variant="link"
        onPress={() => setSearchTarget({})}
        style={styles.addButton}
      />
      {searchTarget && (
        <FoodSearchSheet
          title={searchTarget.item ? `Instead of ${searchTarget.item.name}` : 'Add an item'}
          initialText={searchTarget.phrase}
          replacedAmount={searchTarget.item}
          onSelect={applySearchResult}
          onClose={() => setSearchTarget(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  addButton: { borderStyle: 'dashed', borderColor: colors.brand },
});
