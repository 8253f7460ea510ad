import { getMealSlot } from '@katori/core/meals/mealTime';
import { useState } from 'react';
import { createDraft } from '../helpers/draft.helper';
import { showToast } from '../helpers/toast.helper';
import { deleteMealDraft, saveMealDraft, updateMealDraft } from '../store/draftThunks';
import type { LocalFile } from '../types/device.types';
import type { PhotoRequest } from '../types/draft.types';
import { useAppDispatch } from './useAppDispatch';
import { useDiaryClock } from './useDiaryClock';
import { useServices } from './useServices';

/** Resolves to undefined when the user cancels. */
export type PhotoSource = () => Promise<LocalFile | undefined>;

interface PhotoDrafts {
  isQueueing: boolean;
  /** Takes, crops and queues a photo. Resolves to false on cancellation or a reported failure. */
  queuePhoto: (getPhoto: PhotoSource, request: PhotoRequest) => Promise<boolean>;
  retryDraft: (draftId: string) => void;
  discardDraft: (draftId: string) => Promise<void>;
}

export function usePhotoDrafts(): PhotoDrafts {
  const { cropper, photoFiles } = useServices().device;
  const dispatch = useAppDispatch();
  const readClock = useDiaryClock();
  const [isQueueing, setIsQueueing] = useState(false);

  async function queuePhoto(getPhoto: PhotoSource, request: PhotoRequest): Promise<boolean> {
    const { draftId: id, date, note } = request;
    const slot = getMealSlot(readClock(), date);
    setIsQueueing(true);
    try {
      const photo = await getPhoto();
      const croppedPhoto = photo && (await cropper.cropPhoto(photo));
      if (!croppedPhoto) {
        return false;
      }
      await photoFiles.saveQueuedPhoto(id, croppedPhoto);
      const draft = createDraft({ ...slot, id, note, source: 'photo', status: 'queued' });
      return await dispatch(saveMealDraft(draft));
    } catch {
      showToast({
        tone: 'error',
        message: "Couldn't use that photo. Try again or choose another.",
      });
      return false;
    } finally {
      setIsQueueing(false);
    }
  }

  function retryDraft(draftId: string): void {
    void dispatch(updateMealDraft(draftId, { status: 'queued', failureMessage: null }));
  }

  async function discardDraft(draftId: string): Promise<void> {
    if (await dispatch(deleteMealDraft(draftId))) {
      // A failure leaves only an unreferenced file, which the user cannot act on.
      await photoFiles.deleteQueuedPhoto(draftId).catch(() => undefined);
    }
  }

  return { isQueueing, queuePhoto, retryDraft, discardDraft };
}
