import { convertFromKg, convertFromMl, convertToFeetAndInches } from '@katori/core/body/units';
import type { DisplayUnits } from '@katori/core/schemas/profile.schemas';
import { VOLUME_UNIT_OPTIONS } from '../constants/profileOptions';
import { formatNumber } from './number.helper';
import { getOptionLabel } from './option.helper';

export function formatWeight(kg: number, unit: DisplayUnits['weight']): string {
  return `${convertFromKg(kg, unit).toFixed(1)} ${unit}`;
}

/** "Down 2.2 kg", "Up 0.5 kg" or "No change". */
export function formatWeightChange(changeKg: number, unit: DisplayUnits['weight']): string {
  const amount = formatWeight(Math.abs(changeKg), unit);
  if (amount === formatWeight(0, unit)) {
    return 'No change';
  }
  return `${changeKg < 0 ? 'Down' : 'Up'} ${amount}`;
}

export function formatHeight(cm: number, unit: DisplayUnits['height']): string {
  if (unit === 'cm') {
    return `${formatNumber(cm, 1)} cm`;
  }
  const { feet, inches } = convertToFeetAndInches(cm);
  return `${feet} ft ${inches} in`;
}

export function getVolumeUnitLabel(unit: DisplayUnits['volume']): string {
  return getOptionLabel(VOLUME_UNIT_OPTIONS, unit);
}

export function formatVolumeNumber(ml: number, unit: DisplayUnits['volume']): string {
  return formatNumber(convertFromMl(ml, unit), 1);
}

export function formatVolume(ml: number, unit: DisplayUnits['volume']): string {
  return `${formatVolumeNumber(ml, unit)} ${getVolumeUnitLabel(unit)}`;
}
