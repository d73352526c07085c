/**
 * `RC2627-000042` is a lab's 42nd receipt of 2026–27. The count can grow to nine digits within the
 * 16 characters that GST allows.
 */
export function receiptNumber(financialYear: number, count: number): string {
  const years = [financialYear, financialYear + 1].map((year) => String(year).slice(2)).join('');
  return `RC${years}-${String(count).padStart(6, '0')}`;
}

export function receiptFileName(receiptNo: string): string {
  return `Receipt-${receiptNo}.pdf`;
}

/** What a receipt says across its top once any of its payments has been taken back. */
export function reversalStamp(
  entries: readonly { reverses: string | null; reversed: boolean }[],
): string | null {
  const issued = entries.filter((entry) => !entry.reverses);
  if (!issued.some((payment) => payment.reversed)) return null;
  return issued.every((payment) => payment.reversed) ? 'Reversed' : 'Partly reversed';
}
