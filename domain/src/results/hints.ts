import { dayOf, formatDay } from '../calendar';
import type { Param } from '../contracts/lab-tests';
import type { PreviousValue } from '../contracts/order-parts';
import { magnitudeOf, readValue } from './values';

const LARGE_CHANGE = 0.5;
/** How close a value must come to the previous one, once its point is moved, to look slipped. */
const NEAR = 0.25;

/** `Was 4.8 on 12 Dec 2026` */
export function previousText(previous: PreviousValue): string {
  return `Was ${previous.value} on ${formatDay(dayOf(previous.at))}`;
}

function isNormal(param: Param, value: string): boolean {
  const reading = readValue(param, value);
  return reading.ok && reading.value.flag === 'normal';
}

/** A reason to look again at a value, given the patient's last one. It never blocks anything. */
export function hintFor(
  param: Param,
  value: string | null,
  previous: Pick<PreviousValue, 'value'> | null | undefined,
): string | null {
  if (param.kind !== 'numeric' || !value || !previous) return null;
  if (isNormal(param, value) && isNormal(param, previous.value)) return null;
  const [now, then] = [magnitudeOf(value), magnitudeOf(previous.value)];
  if ([0.01, 0.1, 10, 100].some((shift) => Math.abs(now / then / shift - 1) <= NEAR)) {
    return 'Check the decimal point';
  }
  // Sodium never moves by half, so leaving the range by more than its width counts too.
  const { refLow, refHigh } = param;
  const width =
    refLow && refHigh && isNormal(param, previous.value)
      ? Number(refHigh) - Number(refLow)
      : Infinity;
  const large = Math.abs(now - then) > Math.min(Math.abs(then) * LARGE_CHANGE, width);
  return large ? 'A large change since last time' : null;
}
