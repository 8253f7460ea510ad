import type { DisplayUnits } from '../schemas/profile.schemas';

const KG_PER_WEIGHT_UNIT = { kg: 1, lb: 0.45359237 };
const ML_PER_VOLUME_UNIT = { ml: 1, floz: 29.5735295625 };
const CM_PER_INCH = 2.54;
const INCHES_PER_FOOT = 12;

interface FeetAndInches {
  feet: number;
  inches: number;
}

export function convertFromKg(kg: number, unit: DisplayUnits['weight']): number {
  return kg / KG_PER_WEIGHT_UNIT[unit];
}

export function convertToKg(weight: number, unit: DisplayUnits['weight']): number {
  return weight * KG_PER_WEIGHT_UNIT[unit];
}

export function convertFromMl(ml: number, unit: DisplayUnits['volume']): number {
  return ml / ML_PER_VOLUME_UNIT[unit];
}

/** Volumes are stored as whole millilitres. */
export function convertToMl(volume: number, unit: DisplayUnits['volume']): number {
  return Math.round(volume * ML_PER_VOLUME_UNIT[unit]);
}

/** Rounds to the nearest half inch. */
export function convertToFeetAndInches(cm: number): FeetAndInches {
  const totalInches = Math.round((cm / CM_PER_INCH) * 2) / 2;
  return { feet: Math.floor(totalInches / INCHES_PER_FOOT), inches: totalInches % INCHES_PER_FOOT };
}

export function convertToCm({ feet, inches }: FeetAndInches): number {
  return (feet * INCHES_PER_FOOT + inches) * CM_PER_INCH;
}
