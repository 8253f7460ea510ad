import { type ReactElement, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { colors } from '../../constants/colors';
import { formatRelativeDate, formatTime } from '../../helpers/date.helper';
import { isAwaitingAnalysis } from '../../helpers/draft.helper';
import { formatMealTitle } from '../../helpers/meal.helper';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { useMealDrafts } from '../../hooks/useMealDrafts';
import { usePhotoDrafts } from '../../hooks/usePhotoDrafts';
import { useToday } from '../../hooks/useToday';
import type { MealDraft } from '../../types/draft.types';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { Column } from '../Column';
import { Dialog } from '../Dialog';
import { IconButton } from '../IconButton';
import { Row } from '../Row';
import { MealThumbnail } from './MealThumbnail';

function getDraftDescription(draft: MealDraft, isOnline: boolean): string {
  if (isAwaitingAnalysis(draft)) {
    return isOnline ? 'Analysing…' : 'Waiting for a connection';
  }
  return draft.status === 'failed'
    ? 'Not analysed'
    : formatMealTitle(draft.items) || 'No food found';
}

function DraftRow({ draft, onDelete }: { draft: MealDraft; onDelete: () => void }): ReactElement {
  const navigation = useMainNavigation();
  const isOnline = useIsOnline();
  const today = useToday();
  const { retryDraft } = usePhotoDrafts();
  const time = formatTime(new Date(draft.eatenAt));
  return (
    <Row>
      <MealThumbnail meal={draft} />
      <Column fill>
        <AppText variant="rowTitle">
          {draft.date === today ? time : `${formatRelativeDate(draft.date, today)}, ${time}`}
        </AppText>
        <AppText variant="caption" color="textMuted" numberOfLines={2}>
          {getDraftDescription(draft, isOnline)}
        </AppText>
      </Column>
      {isAwaitingAnalysis(draft) && isOnline && (
        <ActivityIndicator color={colors.accent} aria-hidden />
      )}
      {draft.status === 'failed' && (
        <Button label="Retry" variant="soft" size="small" onPress={() => retryDraft(draft.id)} />
      )}
      {draft.status === 'review' && (
        <Button
          label={draft.items.length > 0 ? 'Review' : 'Type it'}
          size="small"
          onPress={() => navigation.navigate('Review', { draft })}
        />
      )}
      <IconButton
        icon="trash-can-outline"
        label={`Delete the photo from ${time}`}
        color="danger"
        onPress={onDelete}
      />
    </Row>
  );
}

/** Lists queued, failed and unreviewed photos, and renders nothing when there are none. */
export function DraftList(): ReactElement | null {
  const drafts = useMealDrafts();
  const { discardDraft } = usePhotoDrafts();
  const [draftIdToDelete, setDraftIdToDelete] = useState<string>();

  if (drafts.length === 0) {
    return null;
  }
  return (
    <Card title="Not logged yet">
      {drafts.map(draft => (
        <Column key={draft.id} gap="xxs">
          <DraftRow draft={draft} onDelete={() => setDraftIdToDelete(draft.id)} />
          {draft.failureMessage !== null && (
            <AppText variant="caption" color="danger">
              {draft.failureMessage}
            </AppText>
          )}
        </Column>
      ))}
      {draftIdToDelete !== undefined && (
        <Dialog
          title="Delete this photo?"
          message="Its meal is not in your diary yet."
          confirmLabel="Delete"
          isDestructive
          onConfirm={() => {
            void discardDraft(draftIdToDelete);
            setDraftIdToDelete(undefined);
          }}
          onCancel={() => setDraftIdToDelete(undefined)}
        />
      )}
    </Card>
  );
}
