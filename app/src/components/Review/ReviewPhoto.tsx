import { findDuplicateItem } from '@katori/core/meals/findDuplicateItem';
import { clampNumber } from '@katori/core/numbers/clampNumber';
import type { AnalysePointRequest, DetectedItem } from '@katori/core/schemas/analysis.schemas';
import type { NumberRange } from '@katori/core/schemas/limits';
import type { Region } from '@katori/core/schemas/meal.schemas';
import { type ReactElement, useRef, useState } from 'react';
import {
  type GestureResponderEvent,
  Pressable,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { spacing } from '../../constants/layout';
import { formatTotalKcal } from '../../helpers/meal.helper';
import { useMealRequest } from '../../hooks/useMealRequest';
import type { ReviewDraft } from '../../hooks/useReviewDraft';
import { useServices } from '../../hooks/useServices';
import { Badge } from '../Badge';
import { PhotoFrame } from '../Meal/PhotoFrame';
import { Notice } from '../Notice';
import { Touchable } from '../Touchable';
import { ItemMarker, MARKER_SIZE } from './ItemMarker';

interface ReviewPhotoProps {
  review: ReviewDraft;
  markedItems: DetectedItem[];
}

const COLLAPSED_ASPECT_RATIO = 2.1;
const MARKER_MARGIN_FRACTION = 0.12;

function getMarkerPosition({ x, y, width, height }: Region): ViewStyle {
  return { left: `${(x + width / 2) * 100}%`, top: `${(y + height / 2) * 100}%` };
}

/** Returns the part of the photo's height that contains every marker. */
function getMarkedRange(items: DetectedItem[]): NumberRange | undefined {
  const centres = items.flatMap(item => item.region ?? []).map(({ y, height }) => y + height / 2);
  if (centres.length === 0) {
    return undefined;
  }
  return {
    min: Math.min(...centres) - MARKER_MARGIN_FRACTION,
    max: Math.max(...centres) + MARKER_MARGIN_FRACTION,
  };
}

/** The photo with numbered markers. It expands to its full height for tapping a missed food. */
export function ReviewPhoto({ review, markedItems }: ReviewPhotoProps): ReactElement {
  const { api } = useServices();
  const { isBusy, errorMessage, sendRequest } = useMealRequest(
    'Recognising a spot needs a connection. You can still add the food by name.',
  );
  const [isExpanded, setIsExpanded] = useState(false);
  const [addedFoodName, setAddedFoodName] = useState<string>();
  const surfaceRef = useRef<View>(null);
  const { items, photoKey } = review.draft;
  const isPointing = isExpanded && photoKey !== null;

  function recognizePoint(request: AnalysePointRequest): Promise<void> {
    return sendRequest(async signal => {
      const { item } = await api.analysePoint(request, signal);
      if (!item) {
        return "Couldn't find food there. Tap the middle of it, or add it by name.";
      }
      const listedItem = findDuplicateItem(items, item);
      if (listedItem) {
        return `That is already listed as ${listedItem.name}.`;
      }
      // The first card is directly under the photo, so a wrong guess is in view.
      review.insertItem(item, 0);
      setAddedFoodName(item.name);
    });
  }

  function handlePress({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    if (!isPointing) {
      setIsExpanded(!isExpanded);
      return;
    }
    surfaceRef.current?.measure((_x, _y, width, height, left, top) => {
      const x = clampNumber((pageX - left) / width, 0, 1);
      const y = clampNumber((pageY - top) / height, 0, 1);
      void recognizePoint({ photoKey, x, y });
    });
  }

  const prompt = addedFoodName
    ? `${addedFoodName} added. Tap any other food.`
    : 'Tap a food in the photo to add it.';
  const hint = isBusy ? 'Looking at that spot…' : prompt;
  return (
    <>
      {isPointing && (
        <Notice
          tone={errorMessage ? 'warning' : 'information'}
          icon="gesture-tap"
          message={errorMessage ?? hint}
        />
      )}
      <View>
        <PhotoFrame
          meal={review.draft}
          aspectRatio={isExpanded ? undefined : COLLAPSED_ASPECT_RATIO}
          visibleRange={getMarkedRange(markedItems)}
          kcalLabel={formatTotalKcal(items)}
        >
          {/* Pointing needs sight; screen reader users add a food by name. */}
          <Pressable
            ref={surfaceRef}
            aria-hidden
            accessible={false}
            tabIndex={-1}
            onPress={handlePress}
            style={StyleSheet.absoluteFill}
          />
          {markedItems.map(({ id, region, confidence }, index) => (
            <ItemMarker
              key={id}
              number={index + 1}
              confidence={confidence}
              style={[styles.marker, region && getMarkerPosition(region)]}
            />
          ))}
        </PhotoFrame>
        {photoKey !== null && (
          <Touchable onPress={() => setIsExpanded(!isExpanded)} style={styles.toggle}>
            <Badge
              icon={isExpanded ? 'check' : 'gesture-tap'}
              label={isExpanded ? 'Done' : 'Missed a food?'}
            />
          </Touchable>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  marker: { position: 'absolute', margin: -MARKER_SIZE / 2 },
  toggle: { position: 'absolute', right: 0, bottom: 2, paddingHorizontal: spacing.md },
});
