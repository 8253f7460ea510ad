import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { parseMeal } from '@katori/core/parser/parseMeal';
import { getNameKey } from '@katori/core/search/foodIndex';
import { splitWords } from '@katori/core/search/normalizeText';
import { getSingular } from '@katori/core/search/wordForms';
import { z } from 'zod';
import { resolveDevelopmentSpeechModel } from '../../../dev/models/resolveDevelopmentModels';
import { startSpeechRecognizer } from '../../../server/src/speech/speechRecognizer';
import { formatShare } from '../formatShare';
import { readJsonLines, readLines } from '../readJsonLines';
import { synthesizeSpeech, type Voice, VOICES } from './synthesizeSpeech';

const VOICES_PER_PHRASE = 3;

const recordingSchema = z.object({
  file: z.string(),
  text: z.string(),
  kind: z.string(),
  food_words: z.array(z.string()),
});

const { values, positionals } = parseArgs({
  options: { tuning: { type: 'boolean' }, list: { type: 'boolean' } },
  allowPositionals: true,
});
const recognizer = await startSpeechRecognizer({
  modelDirectory: await resolveDevelopmentSpeechModel(),
  workerCount: 1,
});

async function transcribeAudio(audio: Uint8Array, spokenText: string): Promise<string> {
  const result = await recognizer.runTask('evaluation', audio);
  if ('problem' in result) {
    throw new Error(`The audio of "${spokenText}" was refused: ${result.problem}`);
  }
  if (values.list) {
    console.log(`${spokenText}\n  ${result.transcript}`);
  }
  return result.transcript;
}

function printShare(label: string, outcomes: boolean[]): void {
  if (outcomes.length > 0) {
    console.log(`${label}: ${formatShare(outcomes.filter(Boolean).length, outcomes.length)}`);
  }
}

/** Ignores plurals and transliteration, so that "daal" counts as "dal". */
function getWordKeys(text: string): string[] {
  return splitWords(text).map(word => getNameKey([getSingular(word)]));
}

async function evaluateRecordings(dataDirectory: string): Promise<void> {
  const heardWords: boolean[] = [];
  const falseItems: boolean[] = [];
  for (const recording of readJsonLines(
    path.join(dataDirectory, 'manifest.jsonl'),
    recordingSchema,
  )) {
    const transcript = await transcribeAudio(
      readFileSync(path.join(dataDirectory, recording.file)),
      recording.text,
    );
    const heardKeys = getWordKeys(transcript);
    heardWords.push(
      ...recording.food_words.flatMap(getWordKeys).map(key => heardKeys.includes(key)),
    );
    if (recording.kind === 'general') {
      falseItems.push(parseMeal(transcript).items.length > 0);
    }
  }
  printShare('Recorded food words heard', heardWords);
  printShare('Recordings without food that give an item', falseItems);
}

/** The expected items are those of the typed phrase, so this measures only what speech loses. */
async function evaluateSyntheticPhrases(phrases: string[]): Promise<void> {
  const voices = Object.keys(VOICES) as Voice[];
  const foods: { voice: Voice; isFound: boolean; hasAmount: boolean }[] = [];
  const wrongItems: boolean[] = [];
  const falseItems: boolean[] = [];
  for (const [phraseIndex, phrase] of phrases.entries()) {
    const expectedItems = parseMeal(phrase).items;
    for (const voice of voices.filter(
      (_, index) => (index + phraseIndex) % voices.length < VOICES_PER_PHRASE,
    )) {
      const { items } = parseMeal(await transcribeAudio(synthesizeSpeech(phrase, voice), phrase));
      for (const expected of expectedItems) {
        const item = items.find(({ foodId }) => foodId === expected.foodId);
        foods.push({
          voice,
          isFound: item !== undefined,
          hasAmount: item?.grams === expected.grams,
        });
      }
      if (expectedItems.length > 0) {
        wrongItems.push(
          ...items.map(item => !expectedItems.some(({ foodId }) => foodId === item.foodId)),
        );
      } else {
        falseItems.push(items.length > 0);
      }
    }
  }
  printShare(
    'Synthetic foods found',
    foods.map(({ isFound }) => isFound),
  );
  for (const voice of voices) {
    printShare(
      `  ${voice}`,
      foods.filter(food => food.voice === voice).map(({ isFound }) => isFound),
    );
  }
  printShare(
    'Synthetic foods found with their amount',
    foods.map(({ hasAmount }) => hasAmount),
  );
  printShare('Synthetic items that were not said', wrongItems);
  printShare('Synthetic phrases without food that give an item', falseItems);
}

const [dataDirectory] = positionals;
const phraseFile = new URL(`phrases/${values.tuning ? 'tuning' : 'test'}.txt`, import.meta.url);
await (dataDirectory === undefined
  ? evaluateSyntheticPhrases(readLines(phraseFile))
  : evaluateRecordings(dataDirectory));
await recognizer.close();
