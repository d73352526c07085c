/** Round marks that take in zero and every value, lowest first. */
export function axisMarks(values: readonly number[]): number[] {
  const low = Math.min(0, ...values);
  const high = Math.max(low + 100, 0, ...values);
  const rough = (high - low) / 4;
  const power = 10 ** Math.floor(Math.log10(rough));
  const step = power * ([1, 2, 5].find((times) => times * power >= rough) ?? 10);
  const first = Math.floor(low / step);
  return Array.from({ length: Math.ceil(high / step) - first + 1 }, (_, n) => (first + n) * step);
}

const UNITS = [
  [1e7, 'Cr'],
  [1e5, 'L'],
  [1e3, 'K'],
] as const;

/** `₹1.5L`, for an axis. */
export function shortRupees(value: number): string {
  const size = Math.abs(value);
  const [per, unit] = UNITS.find(([least]) => size >= least) ?? [1, ''];
  return `${value < 0 ? '−' : ''}₹${Number((size / per).toFixed(2))}${unit}`;
}
