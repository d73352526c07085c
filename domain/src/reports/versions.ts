export const reportStatuses = ['current', 'outdated', 'replaced', 'withdrawn'] as const;
export type ReportStatus = (typeof reportStatuses)[number];

export const reportStatusLabels: Record<ReportStatus, string> = {
  current: 'Current',
  outdated: 'Outdated',
  replaced: 'Replaced',
  withdrawn: 'Withdrawn',
};

export const reportSources = ['uploaded', 'generated'] as const;
export type ReportSource = (typeof reportSources)[number];

export const reportSourceLabels: Record<ReportSource, string> = {
  uploaded: 'Uploaded',
  generated: 'Released',
};

/** What an order says of its newest report. A withdrawn report leaves no `reportKey`. */
interface ReportHolder {
  reportKey: string | null;
  reportStatus: string | null;
}

export function versionStatus(
  version: { key: string; withdrawnAt: Date | string | null },
  order: ReportHolder,
): ReportStatus {
  if (version.withdrawnAt) return 'withdrawn';
  if (version.key !== order.reportKey) return 'replaced';
  return order.reportStatus === 'current' ? 'current' : 'outdated';
}
