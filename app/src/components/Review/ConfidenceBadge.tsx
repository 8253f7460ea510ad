import { CONFIDENCE_THRESHOLD } from '@katori/core/schemas/meal.schemas';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '../Badge';

export function ConfidenceBadge({ confidence }: { confidence: number }): ReactElement {
  const isFlagged = confidence < CONFIDENCE_THRESHOLD;
  // A flagged item never rounds up to the threshold.
  const percent = `${Math.min(Math.round(confidence * 100), isFlagged ? CONFIDENCE_THRESHOLD * 100 - 1 : 100)}%`;
  return (
    <View
      accessible
      role="group"
      aria-label={`${percent} sure${isFlagged ? ', please check' : ''}`}
    >
      {isFlagged ? (
        <Badge tone="warning" icon="alert-outline" label={`${percent} · Please check`} />
      ) : (
        <Badge icon="check" label={percent} />
      )}
    </View>
  );
}
