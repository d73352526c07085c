import type { LinkPurpose } from '@vialdesk/domain/contracts/media';
import { can, type Ability } from '@vialdesk/domain/permissions';
import { notFound, Refusal } from '@vialdesk/domain/refusal';
import { reportFileName } from '@vialdesk/domain/reports/files';
import { versionStatus, type ReportStatus } from '@vialdesk/domain/reports/versions';
import { and, eq } from 'drizzle-orm';
import type { Db } from '../db/database';
import { disposalPhotos, disposalRequests } from '../db/tables/disposals';
import { orders } from '../db/tables/orders';
import { reportVersions } from '../db/tables/reports';
import type { Deps } from '../deps';
import type { Actor } from '../http/actor';
import type { Download } from './links';

interface MediaRequest {
  key: string;
  purpose: LinkPurpose;
}

interface Report {
  labId: string;
  name: string;
  status: ReportStatus;
}

async function findReport(db: Db, key: string): Promise<Report | undefined> {
  const [found] = await db
    .select({
      report: reportVersions,
      reportKey: orders.reportKey,
      reportStatus: orders.reportStatus,
    })
    .from(reportVersions)
    .innerJoin(orders, eq(orders.id, reportVersions.orderId))
    .where(eq(reportVersions.key, key));
  if (!found) return undefined;
  const { labId, orderId, version } = found.report;
  return {
    labId,
    name: reportFileName(orderId, version),
    status: versionStatus(found.report, found),
  };
}

async function hasPhoto(db: Db, labId: string, key: string): Promise<boolean> {
  const found = await db
    .select({ key: disposalPhotos.key })
    .from(disposalPhotos)
    .innerJoin(disposalRequests, eq(disposalRequests.id, disposalPhotos.disposalId))
    .where(and(eq(disposalRequests.labId, labId), eq(disposalPhotos.key, key)));
  return found.length > 0;
}

function whyClosed({ status }: Report, purpose: LinkPurpose): string | null {
  if (status === 'withdrawn')
    return purpose === 'review' ? null : 'This report has been withdrawn.';
  // Otherwise a link could be taken now that would outlive a withdrawal.
  if (purpose === 'review') return 'Only a withdrawn report is opened for review.';
  if (purpose === 'view' || status === 'current') return null;
  return 'This version is no longer current, so it cannot be shared.';
}

function demand(actor: Actor, ability: Ability): void {
  if (!can(actor.role, ability))
    throw new Refusal('ROLE_FORBIDDEN', 'Your role cannot open this file.');
}

/** Throws unless the file is of this person's lab, and their role may open it for this purpose. */
export async function checkMediaAccess(
  db: Db,
  actor: Actor,
  { key, purpose }: MediaRequest,
): Promise<void> {
  const report = await findReport(db, key);
  if (!report) {
    if (!(await hasPhoto(db, actor.labId, key))) throw notFound('File');
    return demand(actor, 'seeDisposals');
  }
  if (report.labId !== actor.labId) throw notFound('File');
  if (purpose === 'review') demand(actor, 'runPipeline');
  const closed = whyClosed(report, purpose);
  if (closed) throw new Refusal('CONFLICT', closed);
}

/** A report's status is read again here, so that a link dies with the version it leads to. */
export async function openMedia(
  { db, media }: Deps,
  { key, purpose }: MediaRequest,
): Promise<Download> {
  const report = await findReport(db, key);
  const closed = report && whyClosed(report, purpose);
  if (closed) throw new Refusal('LINK_INVALID', closed);
  return { name: report?.name ?? key, content: await media.open(key) };
}
