import { getNamedMealSlot } from '@katori/core/meals/namedMealSlot';
import type { ParseTextResponse } from '@katori/core/schemas/analysis.schemas';
import type { LocalDate } from '@katori/core/schemas/common.schemas';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { createDraft, NO_FOOD_IN_TEXT_MESSAGE } from '../helpers/draft.helper';
import { formatQuotedList } from '../helpers/meal.helper';
import type { LocalFile } from '../types/device.types';
import { useDiaryClock } from './useDiaryClock';
import { useMainNavigation } from './useMainNavigation';
import { useMealHistory } from './useMealHistory';
import { useMealRequest } from './useMealRequest';
import { useServices } from './useServices';

export interface MealText {
  text: string;
  isBusy: boolean;
  errorMessage: string | undefined;
  changeText: (text: string) => void;
  submitText: () => Promise<void>;
  submitRecording: (recording: LocalFile, onTranscribed: () => void) => Promise<void>;
}

export const OFFLINE_MESSAGES = {
  text: 'Reading a typed meal needs a connection.',
  voice: 'Voice logging needs a connection.',
};

/** Sends typed or spoken words for parsing and opens Review. The text stays until its meal is saved. */
export function useMealText(source: 'text' | 'voice', date: LocalDate | undefined): MealText {
  const { api } = useServices();
  const navigation = useMainNavigation();
  const readClock = useDiaryClock();
  const { meals } = useMealHistory();
  const { isBusy, errorMessage, sendRequest, clearError } = useMealRequest(
    OFFLINE_MESSAGES[source],
  );
  const [entry, setEntry] = useState<{ text: string; draftId?: string }>({ text: '' });

  if (meals.some(meal => meal.id === entry.draftId)) {
    setEntry({ text: '' });
  }

  function openReview(text: string, { items, unmatched }: ParseTextResponse): string | undefined {
    if (items.length === 0) {
      return unmatched.length > 0
        ? `Not recognised: ${formatQuotedList(unmatched)}. Try another name or spelling.`
        : NO_FOOD_IN_TEXT_MESSAGE;
    }
    const draft = createDraft({
      ...getNamedMealSlot(text, readClock(), date),
      source,
      note: text.trim(),
      items,
      unmatched,
    });
    setEntry(current => (current.text === text ? { text, draftId: draft.id } : current));
    Keyboard.dismiss();
    navigation.navigate('Review', { draft });
  }

  return {
    text: entry.text,
    isBusy,
    errorMessage,
    changeText: text => {
      clearError();
      setEntry({ text });
    },
    submitText: () =>
      sendRequest(async signal => openReview(entry.text, await api.parseText(entry.text, signal))),
    submitRecording: (recording, onTranscribed) =>
      sendRequest(async signal => {
        const { transcript, ...parsedMeal } = await api.parseVoice(recording, signal);
        onTranscribed();
        setEntry({ text: transcript });
        return transcript.trim() === ''
          ? "Couldn't hear anything. Hold the phone closer and record again."
          : openReview(transcript, parsedMeal);
      }),
  };
}
