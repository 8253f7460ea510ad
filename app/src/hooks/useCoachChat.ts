import { COACH_LIMIT_ERROR_CODE } from '@katori/core/schemas/coach.schemas';
import type { CoachMessage } from '@katori/core/schemas/coachMessage.schemas';
import { useIsFocused } from '@react-navigation/native';
import { lightFormat } from 'date-fns/lightFormat';
import { useEffect, useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { getNextCreatedAt, listPreviousQuestions } from '../helpers/coach.helper';
import { createId } from '../helpers/createId';
import { ApiError } from '../services/ApiError';
import { saveCoachMessages } from '../store/diaryThunks';
import { useAppDispatch } from './useAppDispatch';
import type { CoachContext } from './useCoachContext';
import { useIsOnline } from './useIsOnline';
import { useRequest } from './useRequest';
import { useServices } from './useServices';

type Question = Pick<CoachMessage, 'id' | 'text' | 'viaVoice'>;

export interface CoachChat {
  /** `undefined` until the server has reported it. */
  remainingCount: number | undefined;
  isBusy: boolean;
  /** The question of the latest request, to which `isBusy` and `errorMessage` refer. */
  activeQuestionId: string | undefined;
  errorMessage: string | undefined;
  askQuestion(text: string, viaVoice?: boolean): Promise<void>;
  sendQuestion(question: Question): Promise<void>;
}

export function useCoachChat(messages: readonly CoachMessage[], context: CoachContext): CoachChat {
  const { api } = useServices();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const { isBusy, errorMessage, runRequest } = useRequest();
  const [remainingCount, setRemainingCount] = useState<number>();
  const [activeQuestionId, setActiveQuestionId] = useState<string>();
  const sentCountRef = useRef(0);
  const { date } = context.today;

  useEffect(() => {
    if (!isFocused || !isOnline) {
      return;
    }
    const sentCount = sentCountRef.current;
    api
      .getCoachQuota()
      // The reply to a question sent in the meantime carries a newer count.
      .then(quota => sentCount === sentCountRef.current && setRemainingCount(quota.remaining))
      .catch(() => setRemainingCount(undefined));
  }, [api, date, isFocused, isOnline]);

  async function requestReply(question: CoachMessage): Promise<CoachMessage> {
    const now = new Date();
    sentCountRef.current += 1;
    const { remaining, ...reply } = await api.askCoach({
      ...context,
      question: question.text,
      previousQuestions: listPreviousQuestions(messages, now),
      localTime: lightFormat(now, 'HH:mm'),
    });
    setRemainingCount(remaining);
    AccessibilityInfo.announceForAccessibility(reply.text);
    const createdAt = getNextCreatedAt(question, new Date());
    return {
      ...reply,
      id: createId(),
      role: 'assistant',
      state: 'done',
      viaVoice: false,
      date,
      createdAt,
    };
  }

  function sendQuestion({ id, text, viaVoice }: Question): Promise<void> {
    return runRequest(async () => {
      const createdAt = getNextCreatedAt(messages.at(-1), new Date());
      const question: CoachMessage = {
        id,
        text,
        viaVoice,
        role: 'user',
        state: 'sending',
        date,
        createdAt,
      };
      setActiveQuestionId(id);
      await dispatch(saveCoachMessages([question]));
      try {
        const reply = await requestReply(question);
        await dispatch(saveCoachMessages([{ ...question, state: 'done' }, reply]));
      } catch (error) {
        await dispatch(saveCoachMessages([{ ...question, state: 'failed' }]));
        if (!(error instanceof ApiError && error.code === COACH_LIMIT_ERROR_CODE)) {
          throw error;
        }
        setRemainingCount(0);
      }
    });
  }

  return {
    remainingCount,
    isBusy,
    activeQuestionId,
    errorMessage,
    askQuestion: (text, viaVoice = false) => sendQuestion({ id: createId(), text, viaVoice }),
    sendQuestion,
  };
}
