import { z } from 'zod';
import { readDataFiles } from '../../server/src/coach/dataFiles';
import { GUIDANCE_ENTRIES } from '../../server/src/coach/guidance/guidanceEntries';
import { type Intent, INTENTS } from '../../server/src/coach/intents/intent.types';
import { SLOT_VALUES } from './slotValues';

const SAMPLES_PER_TEMPLATE = 40;
const SAMPLES_PER_SENTENCE = 5;
const TYPO_PROBABILITY = 0.2;
const AFFIX_PROBABILITY = 0.2;

/** Words round a question that do not change its intent. */
const PREFIX_TEMPLATE = `(${[
  'hey|hi|hello coach|can you tell me|please tell me|i want to know|quick question|just wondering',
  'ok so|sir|bhai|yaar ye batao|do you know|i was wondering|thanks and|tell me|one doubt|btw',
  'im 28 and work in an office,|just got home,|long day today.|sorry to ask again but|honestly',
  'i am new to this app.|my friend was asking|ek baat batao|accha|suno|{word}|be honest,',
].join('|')})`;
const SUFFIX_TEMPLATE =
  '(please|pls|thanks|bro|yaar|coach|exactly|roughly|by the way|lol|{word}|?|again)';

export interface Example {
  text: string;
  intent: Intent;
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

function sampleExamples(template: string, intent: Intent): Example[] {
  const sampleCount = /[({]/.test(template) ? SAMPLES_PER_TEMPLATE : SAMPLES_PER_SENTENCE;
  return Array.from({ length: sampleCount }, () => {
    const prefix = drawRandomNumber() < AFFIX_PROBABILITY ? PREFIX_TEMPLATE : '';
    const suffix = drawRandomNumber() < AFFIX_PROBABILITY ? SUFFIX_TEMPLATE : '';
    const text = expandTemplate(`${prefix} ${template} ${suffix}`).replace(/\s+/g, ' ').trim();
    return { intent, text: drawRandomNumber() < TYPO_PROBABILITY ? addTypo(text) : text };
  });
}

export function generateExamples(): Example[] {
  const files = readDataFiles(
    new URL('examples/', import.meta.url),
    z.partialRecord(z.enum(INTENTS), z.string()),
  );
  const templateExamples = INTENTS.flatMap(intent =>
    files
      .flatMap(file => file[intent]?.trim().split('\n') ?? [])
      .flatMap(template => sampleExamples(template, intent)),
  );
  const guidanceExamples = GUIDANCE_ENTRIES.flatMap(entry => entry.questions).flatMap(question =>
    sampleExamples(question, 'guidance'),
  );
  return [...templateExamples, ...guidanceExamples];
}
