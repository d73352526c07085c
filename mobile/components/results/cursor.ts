import { Keyboard } from 'react-native';

export type Sign = '-' | '<' | '>';

export interface Stop {
  focus(): void;
  /** What Next does on this row. */
  advance(): void;
  toggle(sign: Sign): void;
}

/** Knows which row is being typed in, for Next and the keys that a number pad lacks. */
export interface Cursor {
  join(place: number, stop: Stop): () => void;
  arriveAt(place: number): void;
  current(): Stop | undefined;
  /** What the Next key does. */
  next(): void;
  moveOn(from: number): void;
}

export function createCursor(): Cursor {
  const stops = new Map<number, Stop>();
  let at = -1;

  function moveOn(from: number): void {
    const next = stops.get(Math.min(...[...stops.keys()].filter((place) => place > from)));
    if (next) return next.focus();
    at = -1;
    Keyboard.dismiss();
  }

  return {
    join(place, stop) {
      stops.set(place, stop);
      return () => void stops.delete(place);
    },
    arriveAt: (place) => void (at = place),
    current: () => stops.get(at),
    next: () => (stops.has(at) ? stops.get(at)!.advance() : moveOn(at)),
    moveOn,
  };
}

/** Adds the sign where it belongs, wherever the caret is, or takes it away again. */
export function withSignToggled(text: string, sign: Sign): string {
  const [, bound = '', minus = '', digits = ''] = /^([<>]?)\s*(-?)(.*)$/.exec(text.trim()) ?? [];
  if (sign === '-') return bound + (minus ? '' : '-') + digits;
  return (bound === sign ? '' : sign) + minus + digits;
}
