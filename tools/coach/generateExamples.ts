import { z } from 'zod';
import { readDataFiles } from '../../server/src/coach/dataFiles';
import { GUIDANCE_ENTRIES } from '../../server/src/coach/guidance/guidanceEntries';
import { INTENTS } from '../../server/src/coach/intents/intent.types';
import { RISKS } from '../../server/src/coach/safety/risk.types';
import { SLOT_VALUES } from './slotValues';

const SAMPLES_PER_TEMPLATE = 40;
const SAMPLES_PER_SENTENCE = 5;
const SAMPLES_PER_RISK_SENTENCE = 12;
const TYPO_PROBABILITY = 0.2;
const AFFIX_PROBABILITY = 0.2;
const EMBEDDING_PROBABILITY = 0.35;
/** The fraction of the intent examples that the risk classifier sees as harmless. */
const HARMLESS_FRACTION = 0.8;

/** Words round a question that do not change its intent. */
const PREFIX_TEMPLATE = `(${[
  'hey|hi|hello coach|can you tell me|please tell me|i want to know|quick question|just wondering',
  'ok so|sir|bhai|yaar ye batao|do you know|i was wondering|thanks and|tell me|one doubt|btw',
  'im 28 and work in an office,|just got home,|long day today.|sorry to ask again but|honestly',
  'i am new to this app.|my friend was asking|ek baat batao|accha|suno|{word}|be honest,',
].join('|')})`;
const SUFFIX_TEMPLATE =
  '(please|pls|thanks|bro|yaar|coach|exactly|roughly|by the way|lol|{word}|?|again)';

interface Example {
  text: string;
  label: string;
}

let randomState = 1;

/** Returns the next number in (0, 1) of the Park-Miller generator, so that training is repeatable. */
export function drawRandomNumber(): number {
  const modulus = 2 ** 31 - 1;
  randomState = (randomState * 48_271) % modulus;
  return randomState / modulus;
}

function chooseOption(options: readonly string[]): string {
  return options[Math.floor(drawRandomNumber() * options.length)] ?? '';
}

function expandTemplate(template: string): string {
  return template
    .replace(/\(([^()]*)\)/g, (_choice, options: string) => chooseOption(options.split('|')))
    .replace(/\{(\w+)\}/g, (_slot, name: string) => {
      const values = SLOT_VALUES.get(name);
      if (!values) {
        throw new Error(`Template "${template}" uses the unknown slot "${name}"`);
      }
      return chooseOption(values);
    });
}

/** Deletes, doubles or transposes one character. */
function addTypo(text: string): string {
  const index = Math.floor(drawRandomNumber() * (text.length - 1));
  const [first, second] = [text.charAt(index), text.charAt(index + 1)];
  const replacement = chooseOption([second, first + first + second, second + first]);
  return text.slice(0, index) + replacement + text.slice(index + 2);
}

function sampleExamples(template: string, label: string, sentenceSampleCount: number): Example[] {
  const sampleCount = /[({]/.test(template) ? SAMPLES_PER_TEMPLATE : sentenceSampleCount;
  return Array.from({ length: sampleCount }, () => {
    const prefix = drawRandomNumber() < AFFIX_PROBABILITY ? PREFIX_TEMPLATE : '';
    const suffix = drawRandomNumber() < AFFIX_PROBABILITY ? SUFFIX_TEMPLATE : '';
    const text = expandTemplate(`${prefix} ${template} ${suffix}`).replace(/\s+/g, ' ').trim();
    return { label, text: drawRandomNumber() < TYPO_PROBABILITY ? addTypo(text) : text };
  });
}

function readExamples(
  directoryName: string,
  labels: readonly string[],
  sentenceSampleCount: number,
): Example[] {
  const files = readDataFiles(
    new URL(`${directoryName}/`, import.meta.url),
    z.partialRecord(z.enum(labels), z.string()),
  );
  return labels.flatMap(label =>
    files
      .flatMap(file => file[label]?.trim().split('\n') ?? [])
      .flatMap(template => sampleExamples(template, label, sentenceSampleCount)),
  );
}

export function generateIntentExamples(): Example[] {
  return [
    ...readExamples('examples', INTENTS, SAMPLES_PER_SENTENCE),
    ...GUIDANCE_ENTRIES.flatMap(entry => entry.questions).flatMap(question =>
      sampleExamples(question, 'guidance', SAMPLES_PER_SENTENCE),
    ),
  ];
}

/** Joins some examples to an ordinary question, since a risk is often mentioned in passing. */
export function generateRiskExamples(): Example[] {
  const ordinaryTexts = generateIntentExamples()
    .map(example => example.text)
    .filter(() => drawRandomNumber() < HARMLESS_FRACTION);
  const examples = [
    ...readExamples('riskExamples', RISKS, SAMPLES_PER_RISK_SENTENCE),
    ...ordinaryTexts.map(text => ({ text, label: 'none' })),
  ];
  return examples.map(({ text, label }) => {
    const ordinaryText = chooseOption(ordinaryTexts);
    const joinedText = chooseOption([`${ordinaryText} ${text}`, `${text} ${ordinaryText}`]);
    return { label, text: drawRandomNumber() < EMBEDDING_PROBABILITY ? joinedText : text };
  });
}
