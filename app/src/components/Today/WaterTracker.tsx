import type { WaterLog } from '@katori/core/schemas/diary.schemas';
import { type ReactElement, useState } from 'react';
import { formatVolume } from '../../helpers/measurement.helper';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useProfile } from '../../hooks/useProfile';
import { addWater, deleteWaterLog } from '../../store/diaryThunks';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { GLASS_ML, WaterCard } from './WaterCard';
import { WaterSheet } from './WaterSheet';

interface WaterTrackerProps {
  /** Today's entries, oldest first. */
  waterLogs: readonly WaterLog[];
  waterMl: number;
  waterGoalMl: number;
}

export function WaterTracker({ waterLogs, waterMl, waterGoalMl }: WaterTrackerProps): ReactElement {
  const dispatch = useAppDispatch();
  const unit = useProfile().units.volume;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const lastLog = waterLogs.at(-1);
  return (
    <>
      <WaterCard waterMl={waterMl} waterGoalMl={waterGoalMl} onPress={() => setIsSheetOpen(true)}>
        {lastLog && (
          <IconButton
            icon="undo-variant"
            label="Undo last water"
            color="water"
            onPress={() => dispatch(deleteWaterLog(lastLog.id))}
          />
        )}
        <Button
          label={`+${formatVolume(GLASS_ML, unit)}`}
          variant="water"
          onPress={() => dispatch(addWater(GLASS_ML))}
        />
      </WaterCard>
      {isSheetOpen && <WaterSheet waterLogs={waterLogs} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
