import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import type { Caller } from '../caller';
import type { MovableClock } from '../stand-ins/clock';
import type { Chance } from './chance';

/** Who and what a story has to work with. */
export interface Scene {
  network: Caller;
  owner: Caller;
  technicians: [Caller, Caller];
  desks: [Caller, Caller];
  chance: Chance;
  clock: MovableClock;
  /** Lets the server notice the deadlines that have passed. */
  sweep(): Promise<void>;
}

/** Something that happens in the lab. It yields the minutes that pass between its acts. */
export type Acts<T = void> = AsyncGenerator<number, T>;

export interface Story {
  at: number;
  acts: Acts<unknown>;
}

/**
 * Plays the stories side by side in the order of their acts, so that order and receipt numbers run
 * as they would have. What would happen after `until` is left undone, as work in hand.
 */
export async function play(stories: Story[], clock: MovableClock, until: number): Promise<void> {
  for (;;) {
    const story = stories.sort((one, other) => other.at - one.at).pop();
    if (!story || story.at > until) return;
    clock.set(story.at);
    const pause = await story.acts.next();
    if (!pause.done) stories.push({ ...story, at: story.at + minutesToMilliseconds(pause.value) });
  }
}
