import { zodResolver } from '@hookform/resolvers/zod';
import type { WaterLog } from '@katori/core/schemas/diary.schemas';
import { RANGES } from '@katori/core/schemas/limits';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { formatTime } from '../../helpers/date.helper';
import { formatVolume, getVolumeUnitLabel } from '../../helpers/measurement.helper';
import { createVolumeSchema } from '../../helpers/measurementField.helper';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useProfile } from '../../hooks/useProfile';
import { useRowSyncState } from '../../hooks/useRowSyncState';
import { addWater, deleteWaterLog } from '../../store/diaryThunks';
import { Button } from '../Button';
import { FormField } from '../FormField';
import { IconButton } from '../IconButton';
import { ListRow } from '../ListRow';
import { SYNC_MARKS } from '../Meal/SyncMark';
import { Sheet } from '../Sheet';

function WaterLogRow({ log }: { log: WaterLog }): ReactElement {
  const dispatch = useAppDispatch();
  const volume = formatVolume(log.ml, useProfile().units.volume);
  const time = formatTime(new Date(log.loggedAt));
  const syncState = useRowSyncState('waterLogs', log.id);
  return (
    <ListRow
      icon="cup-water"
      title={volume}
      description={`${time} · ${SYNC_MARKS[syncState].label}`}
      trailing={
        <IconButton
          icon="trash-can-outline"
          color="danger"
          label={`Remove ${volume} at ${time}`}
          onPress={() => dispatch(deleteWaterLog(log.id))}
        />
      }
    />
  );
}

interface WaterSheetProps {
  waterLogs: readonly WaterLog[];
  onClose: () => void;
}

export function WaterSheet({ waterLogs, onClose }: WaterSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const unit = useProfile().units.volume;
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(
      z.object({ ml: createVolumeSchema('Amount', RANGES.waterEntryMl, unit) }),
    ),
    defaultValues: { ml: '' },
  });
  const submitForm = handleSubmit(async ({ ml }) => {
    if (await dispatch(addWater(ml))) {
      onClose();
    }
  });
  return (
    <Sheet title="Water today" onClose={onClose}>
      <FormField
        control={control}
        name="ml"
        label="Amount"
        unit={getVolumeUnitLabel(unit)}
        keyboardType="decimal-pad"
        onSubmitEditing={submitForm}
      />
      <Button
        label="Add water"
        variant="water"
        isBusy={formState.isSubmitting}
        onPress={submitForm}
      />
      {[...waterLogs].reverse().map(log => (
        <WaterLogRow key={log.id} log={log} />
      ))}
    </Sheet>
  );
}
