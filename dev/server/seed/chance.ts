import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

export interface Chance {
  between(low: number, high: number): number;
  whole(low: number, high: number): number;
  happens(probability: number): boolean;
  pick<T>(choices: readonly T[]): T;
  /** Picks each choice once before it picks any again. */
  deal(choices: readonly string[]): string;
}

export function createChance(seed: number): Chance {
  const generator = xoroshiro128plus(seed);
  generator.jump();
  const between = (low: number, high: number): number =>
    low + uniformFloat64(generator) * (high - low);
  const whole = (low: number, high: number): number => Math.floor(between(low, high + 1));
  const decks = new Map<readonly string[], string[]>();
  return {
    between,
    whole,
    happens: (probability) => between(0, 1) < probability,
    pick: (choices) => choices[whole(0, choices.length - 1)]!,
    deal(choices) {
      const left = decks.get(choices);
      const deck = left?.length ? left : [...choices];
      decks.set(choices, deck);
      return deck.splice(whole(0, deck.length - 1), 1)[0]!;
    },
  };
}
