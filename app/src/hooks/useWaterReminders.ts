import { useEffect } from 'react';
import { AppState } from 'react-native';
import { showToast } from '../helpers/toast.helper';
import { saveWaterLog } from '../store/diaryThunks';
import { useAppDispatch } from './useAppDispatch';
import { useDay } from './useDay';
import { useProfile } from './useProfile';
import { useServices } from './useServices';
import { useSession } from './useSession';
import { useTargets } from './useTargets';
import { useToday } from './useToday';

const SCHEDULE_ERROR = "Water reminders couldn't be set. Katori will try again when you reopen it.";
const ACTION_ERROR = "Water added from a reminder isn't in your diary yet. Reopen Katori to retry.";

/** Returns the unsubscribe function. */
function runNowAndOnResume(task: () => void): () => void {
  task();
  const subscription = AppState.addEventListener('change', appState => {
    if (appState === 'active') {
      task();
    }
  });
  return () => subscription.remove();
}

/** Rescheduling on resume covers a new time zone, a changed permission and a force-stopped app. */
function useReminderSchedule(accountId: string | undefined): void {
  const { reminders } = useServices().device;
  const { remindersOn, remindStart, remindEnd, remindEveryMin, dayStartHour } = useProfile();
  const date = useToday();
  const { waterGoalMl } = useTargets(date);
  const { summary, isLoading } = useDay(date);
  const { waterMl } = summary;

  useEffect(() => {
    if (!accountId || isLoading) {
      return undefined;
    }
    let isCurrent = true;
    const updateSchedule = async () => {
      if (!remindersOn || (await reminders.getPermission()) !== 'granted') {
        await reminders.clearReminders();
      } else if (isCurrent) {
        await reminders.scheduleReminders({
          accountId,
          settings: { remindStart, remindEnd, remindEveryMin, dayStartHour },
          progress: { date, waterMl, waterGoalMl },
        });
      }
    };
    const unsubscribe = runNowAndOnResume(() => {
      updateSchedule().catch(() => showToast({ tone: 'error', message: SCHEDULE_ERROR }));
    });
    return () => {
      isCurrent = false;
      unsubscribe();
    };
  }, [
    reminders,
    accountId,
    isLoading,
    remindersOn,
    remindStart,
    remindEnd,
    remindEveryMin,
    dayStartHour,
    date,
    waterMl,
    waterGoalMl,
  ]);
}

/** Moves stored "+250 ml" presses to the diary. Each is deleted only after its row is on disk. */
function useWaterActions(accountId: string | undefined): void {
  const { reminders } = useServices().device;
  const dispatch = useAppDispatch();

  useEffect(() => {
    if (!accountId) {
      return undefined;
    }
    const saveActions = async () => {
      for (const { id, ml, date, loggedAt } of await reminders.getWaterActions(accountId)) {
        if (await dispatch(saveWaterLog({ id, ml, date, loggedAt }))) {
          await reminders.deleteWaterAction(id);
        }
      }
    };
    const handleActions = () => {
      saveActions().catch(() => showToast({ tone: 'error', message: ACTION_ERROR }));
    };
    const unsubscribeFromActions = reminders.subscribeToWaterActions(handleActions);
    const unsubscribeFromResume = runNowAndOnResume(handleActions);
    return () => {
      unsubscribeFromActions();
      unsubscribeFromResume();
    };
  }, [reminders, accountId, dispatch]);
}

/**
 * Mount once while signed in. Unmounting keeps the reminders, because Android also unmounts the
 * app when it destroys the activity. Ending the session clears them.
 */
export function useWaterReminders(): void {
  const accountId = useSession().account?.id;
  useReminderSchedule(accountId);
  useWaterActions(accountId);
}
