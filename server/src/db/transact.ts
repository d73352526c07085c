import type { Change, Topic } from '@vialdesk/domain/contracts/live';
import { sql } from 'drizzle-orm';
import { statement, withConnection, type Database, type Db } from './database';

export const CHANGE_CHANNEL = 'vialdesk_changes';

export interface LabChange extends Change {
  labId: string;
}

export interface Tx {
  db: Db;
  /** One reading of the clock for the whole transaction. */
  now: Date;
  /** Tells the lab's open apps what to fetch again, if and when the transaction commits. */
  changed(labId: string, topic: Topic, id?: string): void;
}

/** Sends the placeholder `changes` to every server. */
export const announcement = sql`(
  select count(pg_notify(${CHANGE_CHANNEL}, change))
  from unnest(${sql.placeholder('changes')}::text[]) as change)`;

const announce = statement((db) =>
  db
    .select({ announcement })
    .from(sql`(select) once`)
    .prepare('announce_changes'),
);

/** `work` can save a round trip by taking the changes and putting `announcement` in its last statement. */
export function transact<T>(
  deps: { db: Database; clock: () => Date },
  work: (tx: Tx, takeChanges: () => string[]) => Promise<T>,
): Promise<T> {
  return withConnection(deps.db, (db) =>
    db.transaction(async () => {
      const changes = new Set<string>();
      function takeChanges(): string[] {
        const taken = [...changes];
        changes.clear();
        return taken;
      }
      const tx: Tx = {
        db,
        now: deps.clock(),
        changed: (labId, topic, id) =>
          changes.add(JSON.stringify({ labId, topic, id } satisfies LabChange)),
      };
      const result = await work(tx, takeChanges);
      if (changes.size > 0) await announce(db).execute({ changes: takeChanges() });
      return result;
    }),
  );
}
