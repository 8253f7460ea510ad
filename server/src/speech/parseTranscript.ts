import { CONFIDENCE } from '@katori/core/parser/confidence';
import type { RecognizedSpeech } from './speech.types';

interface ParsedText<Item> {
  items: Item[];
  unmatched: string[];
}

/**
 * A food that only the lexicon brought out is less certain than one that the model heard itself.
 * Speech that is not about food keeps only the clearly heard ones, which are the user's own foods.
 */
export function parseTranscript<Item extends { foodId?: string | null; confidence: number }>(
  { transcript, unbiasedTranscript, isAboutFood }: RecognizedSpeech,
  parseText: (text: string) => ParsedText<Item>,
): ParsedText<Item> {
  const { items, unmatched } = parseText(transcript);
  const heardFoodIds = parseText(unbiasedTranscript).items.map(({ foodId }) => foodId);
  return {
    items: items
      .map(item =>
        heardFoodIds.includes(item.foodId)
          ? item
          : { ...item, confidence: Math.min(item.confidence, CONFIDENCE.misspelt) },
      )
      .filter(({ confidence }) => isAboutFood || confidence >= CONFIDENCE.variant),
    unmatched,
  };
}
