import { useEffect, useEffectEvent } from 'react';
import { analyseDraftPhoto } from '../helpers/photo.helper';
import { getErrorMessage } from '../services/ApiError';
import { updateMealDraft } from '../store/draftThunks';
import type { MealDraft } from '../types/draft.types';
import { useAppDispatch } from './useAppDispatch';
import { useIsOnline } from './useIsOnline';
import { useMealDrafts } from './useMealDrafts';
import { useServices } from './useServices';

/**
 * Analyses queued photos, one at a time, while the phone is online. Every scan goes through this
 * queue, so one that a restart or a lost connection interrupts starts again. Mount it once.
 */
export function usePhotoQueue(): void {
  const services = useServices();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const drafts = useMealDrafts();
  const nextDraft =
    drafts.find(draft => draft.status === 'analysing') ??
    drafts.find(draft => draft.status === 'queued');

  const analyseNextDraft = useEffectEvent(async (signal: AbortSignal) => {
    if (!nextDraft || !isOnline) {
      return;
    }
    const updateDraft = (changes: Partial<MealDraft>) =>
      signal.aborted || dispatch(updateMealDraft(nextDraft.id, changes));
    await updateDraft({ status: 'analysing', failureMessage: null });
    try {
      const analysis = await analyseDraftPhoto(services, nextDraft, signal);
      await updateDraft({ ...analysis, status: 'review' });
    } catch (error) {
      await updateDraft({ status: 'failed', failureMessage: getErrorMessage(error) });
    }
  });

  // Failed photos return to the queue while offline, so that reconnecting retries them.
  useEffect(() => {
    const failedDraft = drafts.find(draft => draft.status === 'failed');
    if (failedDraft && !isOnline) {
      void dispatch(updateMealDraft(failedDraft.id, { status: 'queued', failureMessage: null }));
    }
  }, [drafts, isOnline, dispatch]);

  useEffect(() => {
    const abortController = new AbortController();
    void analyseNextDraft(abortController.signal);
    return () => abortController.abort();
  }, [nextDraft?.id, isOnline]);
}
