import { addSeconds } from 'date-fns/addSeconds';
import { subDays } from 'date-fns/subDays';
import { and, eq, lt, lte } from 'drizzle-orm';
import { staff } from '../db/tables/labs';
import { queuedMail } from '../db/tables/mail';
import { transact, type Tx } from '../db/transact';
import type { Deps } from '../deps';
import { deliver } from './deliver';
import type { Mail } from './senders';

const BATCH = 10;
const FIRST_RETRY_SECONDS = 5;
const LONGEST_RETRY_SECONDS = 300;
const GIVE_UP_DAYS = 3;

/** Sent if and when the transaction commits, and retried until it goes. */
export async function queueMail(tx: Tx, { to, subject, text }: Mail): Promise<void> {
  await tx.db
    .insert(queuedMail)
    .values({ recipient: to, subject, text, queuedAt: tx.now, sendAt: tx.now });
}

/** Writes to each active owner. One who has only a phone gets the text as an SMS. */
export async function mailOwners(tx: Tx, labId: string, mail: Omit<Mail, 'to'>): Promise<void> {
  const owners = await tx.db
    .select({ email: staff.email, phone: staff.phone })
    .from(staff)
    .where(and(eq(staff.labId, labId), eq(staff.role, 'owner'), staff.active));
  for (const { email, phone } of owners) await queueMail(tx, { ...mail, to: (email ?? phone)! });
}

/** The rows stay locked while they are sent, so no other server sends them too. */
async function sendBatch(deps: Deps, tx: Tx): Promise<number> {
  const due = await tx.db
    .select()
    .from(queuedMail)
    .where(lte(queuedMail.sendAt, tx.now))
    .orderBy(queuedMail.sendAt)
    .limit(BATCH)
    .for('update', { skipLocked: true });
  const outcomes = await Promise.allSettled(
    due.map(({ recipient, subject, text }) => deliver(deps, { to: recipient, subject, text })),
  );

  for (const [place, outcome] of outcomes.entries()) {
    const { id, failures } = due[place]!;
    if (outcome.status === 'fulfilled') {
      await tx.db.delete(queuedMail).where(eq(queuedMail.id, id));
      continue;
    }
    deps.log.warn({ err: outcome.reason, mailId: id }, 'mail not sent, will retry');
    const wait = Math.min(FIRST_RETRY_SECONDS * 2 ** failures, LONGEST_RETRY_SECONDS);
    await tx.db
      .update(queuedMail)
      .set({ failures: failures + 1, sendAt: addSeconds(deps.clock(), wait) })
      .where(eq(queuedMail.id, id));
  }
  return outcomes.filter(({ status }) => status === 'fulfilled').length;
}

export async function sendQueuedMail(deps: Deps): Promise<void> {
  let sent = BATCH;
  while (sent === BATCH) sent = await transact(deps, (tx) => sendBatch(deps, tx));
}

export async function clearUndeliverableMail({ db, clock, log }: Deps): Promise<void> {
  const { rowCount } = await db
    .delete(queuedMail)
    .where(lt(queuedMail.queuedAt, subDays(clock(), GIVE_UP_DAYS)));
  if (rowCount) log.warn({ count: rowCount }, 'gave up on undeliverable mail');
}
