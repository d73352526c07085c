import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

export interface Chance {
  between(low: number, high: number): number;
  whole(low: number, high: number): number;
  happens(probability: number): boolean;
  pick<T>(choices: readonly T[]): T;
}

export function createChance(seed: number): Chance {
  const generator = xoroshiro128plus(seed);
  generator.jump();
  const between = (low: number, high: number): number =>
    low + uniformFloat64(generator) * (high - low);
  const whole = (low: number, high: number): number => Math.floor(between(low, high + 1));
  return {
    between,
    whole,
    happens: (probability) => between(0, 1) < probability,
    pick: (choices) => choices[whole(0, choices.length - 1)]!,
  };
}
