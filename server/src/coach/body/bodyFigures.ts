import { convertToCm, convertToKg } from '@katori/core/body/units';
import { compareByDate } from '@katori/core/days/localDate';
import type { WeightLog } from '@katori/core/schemas/diary.schemas';
import { type NumberRange, RANGES } from '@katori/core/schemas/limits';
import type { CoachContext } from '../coach.types';
import { findNumber } from '../language/patterns';

export const SAFE_KG_PER_WEEK = 0.5;

const DAYS_PER_UNIT: Record<string, number> = { day: 1, week: 7, month: 30, year: 365 };

function keepInRange(value: number | undefined, { min, max }: NumberRange): number | undefined {
  return value !== undefined && value >= min && value <= max ? value : undefined;
}

export function getWeightLogs({ body }: CoachContext): WeightLog[] {
  return body?.weights.toSorted(compareByDate) ?? [];
}

export function getCurrentWeightKg(context: CoachContext): number | undefined {
  return getWeightLogs(context).at(-1)?.kg;
}

export function findStatedWeightKg(gloss: string): number | undefined {
  const pounds = findNumber(/([\d.]+) pound/, gloss);
  const kg = findNumber(/([\d.]+) kg|\bweight? (?:is )?([\d.]+)/, gloss);
  return keepInRange(pounds === undefined ? kg : convertToKg(pounds, 'lb'), RANGES.weightKg);
}

export function findStatedHeightCm(gloss: string): number | undefined {
  const [, feet, inches = 0] =
    /\b([4-7])(?: (?:feet|foot|ft|fit) |[ .])(1[01]|\d)\b/.exec(gloss) ??
    /\b([4-7]) (?:feet|foot|ft)\b/.exec(gloss) ??
    [];
  const heightCm =
    findNumber(/([\d.]+) cms?\b|\bheight (?:is )?(\d{3})/, gloss) ??
    convertToCm({ feet: Number(feet), inches: Number(inches) });
  return keepInRange(heightCm, RANGES.heightCm);
}

/** Returns the change in weight that `gloss` asks for, negative for a loss. */
export function findWeightChangeKg(gloss: string, context: CoachContext): number | undefined {
  const unit = /\bpound\b/.test(gloss) ? 'lb' : 'kg';
  const [, start, end] =
    /\b(\d{2,3})(?: kg| pound)?(?: \D{0,30})? (?:to|reach|be|goal is) (\d{2,3})\b(?! (?:day|week|month))/.exec(
      gloss,
    ) ?? [];
  if (keepInRange(Number(start), RANGES.weightKg) && keepInRange(Number(end), RANGES.weightKg)) {
    return convertToKg(Number(end) - Number(start), unit);
  }
  const targetWeight = findNumber(
    /\b(?:reach|get to|down to|be|hit|become) ([3-9]\d|\d{3})\b(?! (?:day|week|month))/,
    gloss,
  );
  const currentKg = getCurrentWeightKg(context);
  if (targetWeight !== undefined) {
    return currentKg === undefined ? undefined : convertToKg(targetWeight, unit) - currentKg;
  }
  const amount =
    findNumber(
      /\b(?:lose|reduce|drop|gain|cut)(?: \D+)?(?: \d+(?: to)?)? ([\d.]+) (?:kg|pound)/,
      gloss,
    ) ??
    findNumber(
      /([\d.]+) (?:kg|pound)(?: weight| fat| how)* (?:lose|reduce|less|light|gain|increase)/,
      gloss,
    ) ??
    findNumber(/\b([12]?\d) (?:kg|pound) (?:in|within|by|per|a) /, gloss);
  const isGain = /\b(weightgain|musclegain)\b/.test(gloss) && !/\bweightloss\b/.test(gloss);
  return amount === undefined ? undefined : convertToKg(isGain ? amount : -amount, unit);
}

/** Returns the length of the time span that `gloss` names, such as 14 for "in 2 weeks". */
export function findDayCount(gloss: string): number | undefined {
  const [, count, unit = ''] =
    /\b([\d.]+|a|next|this|per|every|in) (day|week|month|year)\b(?! old)/.exec(gloss) ?? [];
  const daysPerUnit = DAYS_PER_UNIT[unit];
  return daysPerUnit && daysPerUnit * (Number(count) || 1);
}

/** True when `text` is about a past change, whose tense the gloss does not keep. */
export function isWeightReport(text: string): boolean {
  return /\b(lost|gained|did i lose)\b/i.test(text);
}
