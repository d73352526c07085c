export const settlementStatuses = ['scheduled', 'processing', 'paid', 'failed'] as const;
export type SettlementStatus = (typeof settlementStatuses)[number];

export const settlementStatusLabels: Record<SettlementStatus, string> = {
  scheduled: 'Scheduled',
  processing: 'Processing',
  paid: 'Paid',
  failed: 'Failed',
};
