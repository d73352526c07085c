import { createHash } from 'node:crypto';
import { subjectOf } from '@vialdesk/domain/bookings/patient';
import type { Order } from '@vialdesk/domain/contracts/orders';
import type { Replacement } from '@vialdesk/domain/contracts/reports';
import { applyReport, applyWithdrawal } from '@vialdesk/domain/pipeline/closing';
import { alreadyHandled, type Refusal } from '@vialdesk/domain/refusal';
import { eq } from 'drizzle-orm';
import { reportVersions } from '../db/tables/reports';
import type { Tx } from '../db/transact';
import type { Deps } from '../deps';
import type { Actor } from '../http/actor';
import { withStagedFile } from '../media/staging';
import { notify } from '../notifications/notify';
import { changeOrder } from '../orders/change';

/** What uploading and generating have in common. */
interface ReportCall {
  actor: Actor;
  params: { id: string };
  body: Replacement;
  once(command: (tx: Tx) => Promise<Order | Refusal>): Promise<Response>;
}

type Details = Pick<typeof reportVersions.$inferInsert, 'source' | 'fileName' | 'code' | 'notice'>;

interface ReportFile {
  bytes: Uint8Array;
  sha256: string;
}

export function hashed(bytes: Uint8Array): ReportFile {
  return { bytes, sha256: createHash('sha256').update(bytes).digest('hex') };
}

/** Goes through the idempotency key, so that a replay gets its first answer whatever has changed. */
export function answerWith(call: ReportCall, answer: Order | Refusal): Promise<Response> {
  return call.once(() => Promise.resolve(answer));
}

/** Whether a sender who names no version could be repeating the request that made the current one. */
export function mayRepeat({ actor, body }: ReportCall, { reports: [newest] }: Order): boolean {
  return (
    body.after === undefined &&
    newest?.status === 'current' &&
    newest.releasedByName === actor.name &&
    newest.reason === (body.reason || null)
  );
}

function checkNoNewer({ reports: [newest] }: Order, seen: number): void {
  if (newest && newest.version > seen) throw alreadyHandled(newest.releasedByName);
}

/** Makes a file the current report of an order. `describe` runs under its lock, and may refuse. */
export function addVersion(
  deps: Deps,
  call: ReportCall,
  seen: Order,
  { bytes, sha256 }: ReportFile,
  describe: (order: Order, tx: Tx) => Details | Promise<Details>,
): Promise<Response> {
  const { actor, body } = call;
  const { labId, id } = seen;
  const reason = body.reason || null;
  const content = { size: bytes.length, sha256 };

  return withStagedFile(deps, bytes, 'pdf', ({ key, keep }) =>
    call.once((tx) =>
      changeOrder(tx, actor, id, async (order, stamp) => {
        checkNoNewer(order, Math.min(body.after ?? Infinity, seen.reports.length));
        const details = await describe(order, tx);
        const next = applyReport(order, { key, source: details.source, reason }, stamp);
        const version = order.reports.length + 1;
        const release = { releasedAt: tx.now, releasedBy: actor.id, releasedByName: actor.name };
        await keep(tx);
        await tx.db
          .insert(reportVersions)
          .values({ orderId: id, labId, version, key, reason, ...content, ...release, ...details });
        await notify(tx, {
          labId,
          kind: 'report_ready',
          targetId: id,
          title: version > 1 ? 'Amended report ready' : undefined,
          body: subjectOf(order),
          causedBy: actor.id,
        });
        return next;
      }),
    ),
  );
}

export function withdrawVersion(
  tx: Tx,
  { actor, params: { id }, body }: ReportCall & { body: { reason: string } },
): Promise<Order> {
  return changeOrder(tx, actor, id, async (order, stamp) => {
    checkNoNewer(order, body.after ?? Infinity);
    const next = applyWithdrawal(order, body.reason, stamp);
    await tx.db
      .update(reportVersions)
      .set({ withdrawnAt: tx.now, withdrawnByName: actor.name, withdrawalReason: body.reason })
      .where(eq(reportVersions.key, order.reportKey!));
    await notify(tx, {
      labId: actor.labId,
      kind: 'report_withdrawn',
      targetId: id,
      body: subjectOf(order),
      causedBy: actor.id,
    });
    return next;
  });
}
