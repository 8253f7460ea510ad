import type { LocalDate } from '@katori/core/schemas/common.schemas';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useAutoSavedMeal } from '../../hooks/useAutoSavedMeal';
import { useMealText } from '../../hooks/useMealText';
import type { LogMode } from '../../navigation/navigation.types';
import type { Option } from '../../types/option.types';
import { DiscardGuard } from '../DiscardGuard';
import { Screen } from '../Screen';
import { SegmentedControl } from '../SegmentedControl';
import { SavedMealBar } from './SavedMealBar';
import { ScanPanel } from './ScanPanel';
import { TypePanel } from './TypePanel';
import { VoicePanel } from './VoicePanel';

interface MealLoggerProps {
  header: ReactNode;
  /** Defaults to today. */
  date?: LocalDate;
  mode: LogMode;
  /** Opens the camera or starts recording without a further tap. */
  isStartRequested?: boolean;
  onModeChange: (mode: LogMode) => void;
}

const MODE_OPTIONS: Option<LogMode>[] = [
  { value: 'scan', label: 'Scan', icon: 'camera' },
  { value: 'voice', label: 'Voice', icon: 'microphone' },
  { value: 'type', label: 'Type', icon: 'keyboard-outline' },
];

export function MealLogger({
  header,
  date,
  mode,
  isStartRequested = false,
  onModeChange,
}: MealLoggerProps): ReactElement {
  // This state stays mounted when `mode` changes, so no typed text is lost.
  const [photoNote, setPhotoNote] = useState('');
  const typedMeal = useMealText('text', date);
  const spokenMeal = useMealText('voice', date);
  const autoSavedMeal = useAutoSavedMeal(date);
  const { meal } = autoSavedMeal;
  const showTypePanel = () => onModeChange('type');

  return (
    <Screen header={header} footer={meal && <SavedMealBar {...autoSavedMeal} meal={meal} />}>
      <SegmentedControl
        label="How to log"
        options={MODE_OPTIONS}
        value={mode}
        onChange={onModeChange}
      />
      {mode === 'scan' && (
        <ScanPanel
          date={date}
          note={photoNote}
          onNoteChange={setPhotoNote}
          isStartRequested={isStartRequested}
          onType={showTypePanel}
        />
      )}
      {mode === 'voice' && (
        <VoicePanel
          spokenMeal={spokenMeal}
          isStartRequested={isStartRequested}
          onType={showTypePanel}
        />
      )}
      {mode === 'type' && (
        <TypePanel date={date} typedMeal={typedMeal} autoSavedMeal={autoSavedMeal} />
      )}
      {date !== undefined && <DiscardGuard hasUnsavedChanges={typedMeal.text.trim() !== ''} />}
    </Screen>
  );
}
