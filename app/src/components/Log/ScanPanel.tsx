import type { LocalDate } from '@katori/core/schemas/common.schemas';
import { MAX_MEAL_TEXT_LENGTH } from '@katori/core/schemas/limits';
import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useCallback, useEffect, useState } from 'react';
import { createId } from '../../helpers/createId';
import { isAwaitingAnalysis } from '../../helpers/draft.helper';
import { showToast } from '../../helpers/toast.helper';
import { useAutoStart } from '../../hooks/useAutoStart';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { useMealDrafts } from '../../hooks/useMealDrafts';
import { usePhotoDrafts } from '../../hooks/usePhotoDrafts';
import { useServices } from '../../hooks/useServices';
import { Button } from '../Button';
import { DraftList } from '../Meal/DraftList';
import { UsualMeals } from '../Meal/UsualMeals';
import { Notice } from '../Notice';
import { TextField } from '../TextField';
import { AnalysisCard } from './AnalysisCard';
import { CaptureCard } from './CaptureCard';

interface ScanPanelProps {
  date: LocalDate | undefined;
  isStartRequested: boolean;
  note: string;
  onNoteChange: (note: string) => void;
  onType: () => void;
}

export function ScanPanel({
  date,
  isStartRequested,
  note,
  onNoteChange,
  onType,
}: ScanPanelProps): ReactElement {
  const { camera, gallery, openSettings } = useServices().device;
  const navigation = useMainNavigation();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const { isQueueing, queuePhoto } = usePhotoDrafts();
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const [activeDraftId, setActiveDraftId] = useState<string>();
  const activeDraft = useMealDrafts().find(draft => draft.id === activeDraftId);

  const resetScan = useCallback(() => {
    setActiveDraftId(undefined);
    onNoteChange('');
  }, [onNoteChange]);

  function createPhotoRequest() {
    const draftId = createId();
    setActiveDraftId(draftId);
    return { draftId, date, note: note.trim() };
  }

  async function openCamera(): Promise<void> {
    const isGranted = (await camera.requestPermission()) === 'granted';
    setIsCameraDenied(!isGranted);
    if (isGranted) {
      navigation.navigate('Camera', createPhotoRequest());
    }
  }

  useAutoStart(isStartRequested, camera, openCamera);

  // A photo that the user is not waiting for moves to the list, and never opens Review by itself.
  useEffect(() => {
    const isPostponed = activeDraft && isAwaitingAnalysis(activeDraft) && !isOnline;
    if (!activeDraft || (activeDraft.items.length === 0 && !isPostponed)) {
      return;
    }
    resetScan();
    if (isPostponed) {
      showToast({ tone: 'success', message: 'Photo kept for when you’re back online' });
    } else if (isFocused) {
      navigation.navigate('Review', { draft: activeDraft });
    }
  }, [activeDraft, isOnline, isFocused, navigation, resetScan]);

  if (activeDraft) {
    return (
      <AnalysisCard
        draft={activeDraft}
        onType={onType}
        onRetake={openCamera}
        onPostpone={resetScan}
      />
    );
  }
  const galleryButton = (
    <Button
      label="Choose from gallery"
      icon="image-outline"
      variant={isCameraDenied ? 'primary' : 'soft'}
      isBusy={isQueueing}
      onPress={() => queuePhoto(gallery.pickPhoto, createPhotoRequest())}
    />
  );
  return (
    <>
      {!isOnline && (
        <Notice
          tone="information"
          icon="wifi-off"
          title="Scanning needs a connection"
          message="A photo that you take now is analysed when you’re back online."
        />
      )}
      {isCameraDenied && (
        <Notice
          tone="warning"
          icon="camera-off-outline"
          title="Camera access is off"
          message="Allow it in your phone’s settings, or use your gallery."
          action={{ label: 'Open settings', onPress: openSettings }}
        />
      )}
      {isCameraDenied && galleryButton}
      <CaptureCard
        title="Scan your plate"
        hint="Take it from above, with every dish in the frame."
        icon="camera"
        buttonLabel={isOnline ? 'Take a photo' : 'Take it now, analyse later'}
        onPress={openCamera}
      >
        {!isCameraDenied && galleryButton}
        <TextField
          label="Note (optional)"
          placeholder="3 roti, no ghee"
          returnKeyType="done"
          maxLength={MAX_MEAL_TEXT_LENGTH}
          value={note}
          onChangeText={onNoteChange}
        />
      </CaptureCard>
      <DraftList />
      {date === undefined && <UsualMeals />}
    </>
  );
}
