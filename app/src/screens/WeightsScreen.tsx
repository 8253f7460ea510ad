import type { WeightLog } from '@katori/core/schemas/diary.schemas';
import { type ReactElement, useState } from 'react';
import { Card } from '../components/Card';
import { EmptyState } from '../components/EmptyState';
import { IconButton } from '../components/IconButton';
import { InnerHeader } from '../components/InnerHeader';
import { ListRow } from '../components/ListRow';
import { LoadBoundary } from '../components/LoadBoundary';
import { WeightDialog } from '../components/Progress/WeightDialog';
import { Row } from '../components/Row';
import { Screen } from '../components/Screen';
import { ScreenList } from '../components/ScreenList';
import { formatRelativeDate } from '../helpers/date.helper';
import { formatWeight } from '../helpers/measurement.helper';
import { showUndoToast } from '../helpers/toast.helper';
import { useAppDispatch } from '../hooks/useAppDispatch';
import { useProfile } from '../hooks/useProfile';
import { useToday } from '../hooks/useToday';
import { useWeights } from '../hooks/useWeights';
import { deleteWeight, saveWeight } from '../store/diaryThunks';

export function WeightsScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const today = useToday();
  const unit = useProfile().units.weight;
  const { weights, ...loadState } = useWeights();
  const [editedEntry, setEditedEntry] = useState<WeightLog>();

  async function deleteEntry(entry: WeightLog): Promise<void> {
    if (await dispatch(deleteWeight(entry.date))) {
      showUndoToast('Weight deleted.', () => dispatch(saveWeight(entry)));
    }
  }

  function renderEntry({ item }: { item: WeightLog }): ReactElement {
    const dateText = formatRelativeDate(item.date, today);
    const buttons = (
      <Row gap="xxs">
        <IconButton
          icon="pencil-outline"
          label={`Edit weight for ${dateText}`}
          onPress={() => setEditedEntry(item)}
        />
        {/* Targets and BMI need one weight, so the only entry can be edited but not deleted. */}
        {weights.length > 1 && (
          <IconButton
            icon="trash-can-outline"
            color="danger"
            label={`Delete weight for ${dateText}`}
            onPress={() => deleteEntry(item)}
          />
        )}
      </Row>
    );
    return (
      <Card variant="item">
        <ListRow title={formatWeight(item.kg, unit)} description={dateText} trailing={buttons} />
      </Card>
    );
  }

  return (
    <Screen header={<InnerHeader title="Weigh-ins" />} isScrollable={false}>
      <LoadBoundary loadStates={[loadState]}>
        <ScreenList
          data={[...weights].reverse()}
          keyExtractor={entry => entry.date}
          renderItem={renderEntry}
          ListEmptyComponent={
            <EmptyState
              icon="scale-bathroom"
              title="No weigh-ins yet"
              hint="Add one from the Progress tab."
            />
          }
        />
      </LoadBoundary>
      {editedEntry && (
        <WeightDialog entry={editedEntry} onClose={() => setEditedEntry(undefined)} />
      )}
    </Screen>
  );
}
