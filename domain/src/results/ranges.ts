import type { Param } from '../contracts/lab-tests';
import { magnitudeOf } from './values';

/** `135–145`, `-2 to 2`, `up to 100`, `40 or more`, or a choice's normal options. May be empty. */
export function rangeText({ kind, options, refLow, refHigh }: Param): string {
  if (kind === 'choice') {
    const normal = options.filter(({ flag }) => flag === 'normal').map(({ value }) => value);
    return normal.length < options.length ? normal.join(' / ') : '';
  }
  if (refLow === null) return refHigh === null ? '' : `up to ${refHigh}`;
  if (refHigh === null) return `${refLow} or more`;
  return refLow.startsWith('-') ? `${refLow} to ${refHigh}` : `${refLow}–${refHigh}`;
}

/** `critical 120 / 160`, `critical above 500`, or empty. */
export function criticalText({ critLow, critHigh }: Param): string {
  if (critLow === null) return critHigh === null ? '' : `critical above ${critHigh}`;
  return critHigh === null ? `critical below ${critLow}` : `critical ${critLow} / ${critHigh}`;
}

/** Shares of a bar's width, from 0 to 1. */
interface RangeBar {
  from: number;
  to: number;
  /** Where the value falls. */
  at: number | null;
}

const BAND_FROM = 0.35;
const BAND_TO = 0.65;
/** How far outside the reference band a critical limit is drawn. */
const TO_CRITICAL = 0.25;

/** Null for a parameter with no reference range to draw. */
export function barOf(param: Param, value: string | null): RangeBar | null {
  const { kind, refLow, refHigh, critLow, critHigh } = param;
  if (kind !== 'numeric' || (refLow === null && refHigh === null)) return null;
  const openWidth = Math.abs(Number(refLow ?? refHigh)) || 1;
  const low = Number(refLow ?? Number(refHigh) - openWidth);
  const high = Number(refHigh ?? low + openWidth);
  const width = high - low || 1;
  const from = refLow === null ? 0 : BAND_FROM;
  const to = refHigh === null ? 1 : BAND_TO;
  const number = value ? magnitudeOf(value) : NaN;
  if (Number.isNaN(number)) return { from, to, at: null };

  const beyond = (limit: number, critical: string | null): number =>
    (TO_CRITICAL * (number - limit)) / (Math.abs(Number(critical ?? limit) - limit) || width);
  let at = from + ((to - from) * (number - low)) / width;
  if (number < low) at = from + beyond(low, critLow);
  if (number > high) at = to + beyond(high, critHigh);
  return { from, to, at: Math.min(1, Math.max(0, at)) };
}
