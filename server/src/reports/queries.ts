import { initialsOf, type NamedOrder } from '@vialdesk/domain/reports/patient-check';
import { versionStatus, type ReportStatus } from '@vialdesk/domain/reports/versions';
import { subDays } from 'date-fns/subDays';
import { and, desc, eq, gte } from 'drizzle-orm';
import type { Db } from '../db/database';
import { labs } from '../db/tables/labs';
import { orders } from '../db/tables/orders';
import { reportVersions as versions } from '../db/tables/reports';
import type { PublicStatus } from './status-page';

const RECENT_DAYS = 30;
const RECENT_ORDERS = 2000;
const COPIES = 100;

const named = { id: orders.id, patientName: orders.patientName };
const holder = { ...named, reportKey: orders.reportKey, reportStatus: orders.reportStatus };

export function listRecentPatients(db: Db, labId: string, now: Date): Promise<NamedOrder[]> {
  return db
    .select(named)
    .from(orders)
    .where(and(eq(orders.labId, labId), gte(orders.acceptedAt, subDays(now, RECENT_DAYS))))
    .orderBy(desc(orders.acceptedAt))
    .limit(RECENT_ORDERS);
}

export type Copy = NamedOrder & { key: string; version: number; status: ReportStatus };

/** The lab's report versions that are this very file, newest first, each with its order. */
export async function listCopies(db: Db, labId: string, sha256: string): Promise<Copy[]> {
  const rows = await db
    .select({ report: versions, order: holder })
    .from(versions)
    .innerJoin(orders, eq(orders.id, versions.orderId))
    .where(and(eq(versions.labId, labId), eq(versions.sha256, sha256)))
    .orderBy(desc(versions.releasedAt))
    .limit(COPIES);
  return rows.map(({ report, order }) => ({
    ...order,
    ...report,
    status: versionStatus(report, order),
  }));
}

export async function findPublicStatus(db: Db, code: string): Promise<PublicStatus | null> {
  const [found] = await db
    .select({
      report: versions,
      order: holder,
      lab: { labName: labs.name, labPhone: labs.phone },
    })
    .from(versions)
    .innerJoin(orders, eq(orders.id, versions.orderId))
    .innerJoin(labs, eq(labs.id, versions.labId))
    .where(eq(versions.code, code));
  if (!found) return null;
  const { report, order, lab } = found;
  return {
    ...lab,
    status: versionStatus(report, order),
    initials: initialsOf(order.patientName),
    orderId: order.id,
    version: report.version,
    releasedAt: report.releasedAt,
  };
}
