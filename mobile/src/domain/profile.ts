import type { LocalDate } from './local-date';

export const SEXES = ['female', 'male'] as const;
export type Sex = (typeof SEXES)[number];

export interface Profile {
  sex: Sex;
  birthYear: number;
  heightCm: number;
}

/** Returns the age reached during the year of `localDate`; the profile has no birthday. */
export function calculateAge({ birthYear }: Profile, localDate: LocalDate): number {
  return Number(localDate.slice(0, 4)) - birthYear;
}
