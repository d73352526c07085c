import { findHolds } from './holds';
import { lanesOf, needsAlert, type Item } from './item';

export interface Job {
  item: Item;
  /** Raise the alert for its panic values, and save nothing. */
  alertOnly: boolean;
}

/**
 * What may be sent now: the first waiting item of each record. Records with a panic value go
 * first, and a panic value that cannot take its turn still raises its alert.
 */
export function planJobs(items: Item[], isStuck: (item: Item) => boolean): Job[] {
  const holds = findHolds(items);
  const firstIn = new Map<string, Item>();
  const urgentLanes = new Set(items.filter(needsAlert).flatMap(lanesOf));
  const jobs: Job[] = [];

  for (const item of items) {
    const isOnCourse = item.state === 'waiting' && !holds.has(item.id);
    if (!isOnCourse && !needsAlert(item)) continue;
    const lanes = lanesOf(item);
    const ahead = lanes.flatMap((lane) => firstIn.get(lane) ?? []);
    for (const lane of lanes) firstIn.set(lane, firstIn.get(lane) ?? item);

    if (isOnCourse && ahead.length === 0) jobs.push({ item, alertOnly: false });
    else if (needsAlert(item) && (!isOnCourse || ahead.some(isStuck))) {
      jobs.push({ item, alertOnly: true });
    }
  }

  const rank = ({ item }: Job): number => (lanesOf(item).some((l) => urgentLanes.has(l)) ? 0 : 1);
  return jobs.sort((one, other) => rank(one) - rank(other) || one.item.made - other.item.made);
}

/** The only waiting items that can have reached the server. */
export function firstInLine(items: Item[]): Item[] {
  return planJobs(items, () => false).flatMap(({ item, alertOnly }) => (alertOnly ? [] : item));
}
