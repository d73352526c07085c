import { daysBetween, plusDays, type Day } from '../calendar';

export const ageBands = ['0-7', '8-30', '31-60', 'over-60'] as const;
export type AgeBand = (typeof ageBands)[number];

export const ageBandLabels: Record<AgeBand, string> = {
  '0-7': '0–7 days',
  '8-30': '8–30 days',
  '31-60': '31–60 days',
  'over-60': 'Over 60 days',
};

const ages: Record<AgeBand, { least?: number; most?: number }> = {
  '0-7': { most: 7 },
  '8-30': { least: 8, most: 30 },
  '31-60': { least: 31, most: 60 },
  'over-60': { least: 61 },
};

/** A due is as old as its order, so one that a reversal reopens comes back at its original age. */
export function ageInDays(acceptedOn: Day, today: Day): number {
  return Math.max(0, daysBetween(acceptedOn, today));
}

export function bandOf(ageDays: number): AgeBand {
  return ageBands.find((band) => ageDays <= (ages[band].most ?? Infinity))!;
}

/** The days of acceptance that fall in a band today. */
export function daysOfBand(band: AgeBand, today: Day): { from?: Day; to?: Day } {
  const { least, most } = ages[band];
  return {
    from: most ? plusDays(today, -most) : undefined,
    to: least ? plusDays(today, -least) : undefined,
  };
}

export function describeAge(ageDays: number): string {
  if (ageDays === 0) return 'today';
  return ageDays === 1 ? '1 day' : `${ageDays} days`;
}
