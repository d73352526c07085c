import type { ReportVersion } from '@vialdesk/domain/contracts/report-version';
import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';

const warnings = {
  outdated: {
    title: 'This report is outdated',
    message: 'A result was corrected after its release. It cannot be shared.',
  },
  replaced: {
    title: 'This version was replaced',
    message: 'It is kept for the record and cannot be shared.',
  },
  withdrawn: {
    title: 'This report was withdrawn',
    message: 'Links to it no longer work. It is kept for the record.',
  },
};

/** Says why a version must not be handed out, or should be looked at first. */
export function VersionWarning({
  report,
  flush,
}: {
  report: ReportVersion;
  flush?: boolean;
}): ReactNode {
  const { status, notice } = report;
  if (status !== 'current') return <Banner tone="warning" flush={flush} {...warnings[status]} />;
  if (!notice) return null;
  return (
    <Banner tone="info" flush={flush} title="Check that it is the right report" message={notice} />
  );
}
