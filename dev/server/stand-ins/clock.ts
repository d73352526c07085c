import type { Instant } from '@vialdesk/domain/calendar';

/** A clock that keeps running and can be moved. */
export interface MovableClock {
  now(): Date;
  set(time: Instant): void;
  advanceMinutes(minutes: number): void;
  reset(): void;
}

export function createMovableClock(): MovableClock {
  let offset = 0;
  return {
    now: () => new Date(Date.now() + offset),
    set: (time) => void (offset = new Date(time).getTime() - Date.now()),
    advanceMinutes: (minutes) => void (offset += minutes * 60_000),
    reset: () => void (offset = 0),
  };
}
