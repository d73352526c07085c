import Big from 'big.js';
import type { Param } from '../contracts/lab-tests';
import { plainTyping, readNumber, UNCLEAR_COMMA, type Reading } from '../typing';
import type { Flag } from './terms';

export interface Flagged {
  /** Exactly what the report prints. */
  value: string;
  flag: Flag;
}

const MAX_DIGITS = 20;

function flagOf(param: Param, bound: string, number: string): Flag {
  // The true value behind `>x` or `<x` may be anywhere past x, and so past the critical limit.
  if ((bound === '>' && param.critHigh !== null) || (bound === '<' && param.critLow !== null))
    return 'panic';
  const value = Big(number);
  const above = (limit: string | null): boolean =>
    limit !== null && (bound === '>' ? value.gte(limit) : value.gt(limit));
  const below = (limit: string | null): boolean =>
    limit !== null && (bound === '<' ? value.lte(limit) : value.lt(limit));
  if (above(param.critHigh) || below(param.critLow)) return 'panic';
  if (above(param.refHigh)) return 'high';
  return below(param.refLow) ? 'low' : 'normal';
}

/** A value pasted from an analyser brings its unit. Any other unit would change its meaning. */
function withoutUnit({ unit }: Param, text: string): string {
  const ending = ` ${unit}`;
  return text.endsWith(ending) ? text.slice(0, -ending.length) : text;
}

/** `1,020` is a thousand and twenty, unless the range runs to three decimals, as gravity's does. */
function mayBeDecimalComma({ refLow, refHigh }: Param, text: string): boolean {
  return /^[^,.]*,\d{3}$/.test(text) && [refLow, refHigh].some((end) => /\.\d{3}/.test(end ?? ''));
}

function readNumeric(param: Param, typed: string): Reading<Flagged> {
  const text = withoutUnit(param, typed);
  if (/^(?:[<>]=|[≤≥])/.test(text)) return { ok: false, message: 'Use < or > by itself.' };
  if (mayBeDecimalComma(param, text)) return { ok: false, message: UNCLEAR_COMMA };
  const bound = /^[<>]/.exec(text)?.[0] ?? '';
  const number = readNumber(text.slice(bound.length));
  if (!number.ok) return number;
  if (number.value.replace(/\D/g, '').length > MAX_DIGITS) {
    return { ok: false, message: `Use at most ${MAX_DIGITS} digits.` };
  }
  return {
    ok: true,
    value: { value: bound + number.value, flag: flagOf(param, bound, number.value) },
  };
}

function readChoice({ options }: Param, text: string): Reading<Flagged> {
  const chosen =
    options.find(({ value }) => plainTyping(value) === text) ??
    options.find(({ value }) => plainTyping(value).toLowerCase() === text.toLowerCase());
  if (chosen) return { ok: true, value: chosen };
  return { ok: false, message: `Choose one of: ${options.map(({ value }) => value).join(', ')}.` };
}

export function isBlank(typed: string | number | null | undefined): boolean {
  return plainTyping(String(typed ?? '')) === '';
}

/** Reads a value as it was typed, and flags it from exactly what will be printed. */
export function readValue(param: Param, typed: string | number): Reading<Flagged> {
  const text = typeof typed === 'number' ? Big(typed).toFixed() : typed;
  if (isBlank(text)) return { ok: false, message: 'Enter a value.' };
  if (param.kind === 'text')
    return { ok: true, value: { value: text.trim().normalize(), flag: 'normal' } };
  return (param.kind === 'choice' ? readChoice : readNumeric)(param, plainTyping(text));
}

/** `6.9 mmol/L`, or `not performed`. */
export function valueText(param: Pick<Param, 'unit'>, value: string | null): string {
  return value === null ? 'not performed' : `${value} ${param.unit}`.trim();
}

/** The number in a numeric value, without its `<` or `>`. For drawing and hints, never for flags. */
export function magnitudeOf(value: string): number {
  return Number(value.replace(/^[<>]/, ''));
}
