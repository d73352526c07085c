import type { ReportVersion } from '@vialdesk/domain/contracts/report-version';
import { versionStatus, type ReportHolder } from '@vialdesk/domain/reports/versions';
import { desc, eq, sql } from 'drizzle-orm';
import { statement, type Db } from '../db/database';
import { reportVersions } from '../db/tables/reports';

const versionsOf = statement((db) =>
  db
    .select()
    .from(reportVersions)
    .where(eq(reportVersions.orderId, sql.placeholder('orderId')))
    .orderBy(desc(reportVersions.version))
    .prepare('report_versions_of_order'),
);

/** Newest first. An order that has never had a report costs no query. */
export async function listReportVersions(
  db: Db,
  order: ReportHolder & { id: string },
): Promise<ReportVersion[]> {
  if (!order.reportKey && order.reportStatus !== 'withdrawn') return [];
  const rows = await versionsOf(db).execute({ orderId: order.id });
  return rows.map(({ orderId, labId, code, sha256, releasedBy, ...shown }) => ({
    ...shown,
    status: versionStatus(shown, order),
    releasedAt: shown.releasedAt.toISOString(),
    withdrawnAt: shown.withdrawnAt?.toISOString() ?? null,
  }));
}
