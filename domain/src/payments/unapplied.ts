/** What becomes of money that was taken and could not be applied. */
export const unappliedOutcomes = ['applied', 'refunded', 'mistake', 'bounced'] as const;
export type UnappliedOutcome = (typeof unappliedOutcomes)[number];

export const unappliedOutcomeLabels: Record<UnappliedOutcome, string> = {
  applied: 'Applied',
  refunded: 'Refunded',
  mistake: 'Entered by mistake',
  bounced: 'Cheque bounced',
};
