import type { LocalDate } from '../schemas/common.schemas';

const ADULT_AGE = 18;

export function getYear(date: LocalDate): number {
  return Number(date.slice(0, 4));
}

/** The profile holds no birthday, so the age is the year of `today` minus `birthYear`. */
export function getAge(birthYear: number, today: LocalDate): number {
  return getYear(today) - birthYear;
}

export function isMinor(age: number): boolean {
  return age < ADULT_AGE;
}
