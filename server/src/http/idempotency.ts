import { Refusal, refusalStatus } from '@vialdesk/domain/refusal';
import { subDays } from 'date-fns/subDays';
import { and, eq, lt, sql } from 'drizzle-orm';
import { statement, type Db } from '../db/database';
import { idempotencyKeys as keys } from '../db/tables/idempotency';
import { announcement, transact, type Tx } from '../db/transact';
import type { Deps } from '../deps';

export type Claim = { labId: string; key: string; fingerprint: string };

export interface Outcome {
  status: number;
  /** JSON text. */
  answer: string | null;
}

const ANSWER_DAYS = 30;
const { placeholder } = sql;
const thisKey = and(eq(keys.labId, placeholder('labId')), eq(keys.key, placeholder('key')));

const insertKey = statement((db) =>
  db
    .insert(keys)
    .values({
      labId: placeholder('labId'),
      key: placeholder('key'),
      fingerprint: placeholder('fingerprint'),
      createdAt: placeholder('now'),
    })
    .onConflictDoNothing()
    .prepare('claim_key'),
);

const saveOutcome = statement((db) =>
  db
    .update(keys)
    .set({ status: sql`${placeholder('status')}`, answer: sql`${placeholder('answer')}` })
    .where(thisKey)
    .returning({ announcement })
    .prepare('save_outcome'),
);

export function outcomeOf(answer: unknown): Outcome {
  if (answer === undefined) return { status: 204, answer: null };
  if (answer instanceof Refusal) {
    return { status: refusalStatus[answer.code], answer: JSON.stringify(answer.toBody()) };
  }
  return { status: 200, answer: JSON.stringify(answer) };
}

async function firstOutcome(db: Db, claim: Claim): Promise<Outcome> {
  const [first] = await db.select().from(keys).where(thisKey).execute(claim);
  if (first?.fingerprint === claim.fingerprint) return first;
  return outcomeOf(
    new Refusal('KEY_REUSED', 'This Idempotency-Key was already used for a different request.'),
  );
}

// The insert comes first because it waits for a concurrent twin, where a look-up would miss it.
function claimAndRun(
  deps: Deps,
  claim: Claim,
  command: (tx: Tx) => Promise<unknown>,
): Promise<Outcome> {
  return transact(deps, async (tx, takeChanges) => {
    const { rowCount } = await insertKey(tx.db).execute({ ...claim, now: tx.now });
    if (rowCount === 0) return firstOutcome(tx.db, claim);
    const outcome = outcomeOf(await command(tx));
    await saveOutcome(tx.db).execute({ ...claim, ...outcome, changes: takeChanges() });
    return outcome;
  });
}

/**
 * Runs a command in one transaction, at most once for its key. A refusal is remembered too:
 * otherwise a delayed copy of the request could be applied after its sender was told "no".
 */
export async function runOnce(
  deps: Deps,
  claim: Claim | null,
  command: (tx: Tx) => Promise<unknown>,
): Promise<Outcome> {
  if (!claim) return outcomeOf(await transact(deps, command));
  try {
    return await claimAndRun(deps, claim, command);
  } catch (error) {
    if (!(error instanceof Refusal) || refusalStatus[error.code] >= 429) throw error;
    return claimAndRun(deps, claim, () => Promise.resolve(error));
  }
}

/** Old answers repeat patients' records, so they go. A replay after that is answered with 204. */
export async function clearOldAnswers({ db, clock }: Deps): Promise<void> {
  await db
    .update(keys)
    .set({ status: 204, answer: null })
    .where(and(eq(keys.status, 200), lt(keys.createdAt, subDays(clock(), ANSWER_DAYS))));
}
