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

const announce = statement((db) =>
  db
    .select({ sent: sql`pg_notify(${CHANGE_CHANNEL}, change)` })
    .from(sql`unnest(${sql.placeholder('changes')}::text[]) as change`)
    .prepare('announce_changes'),
);

export function transact<T>(
  deps: { db: Database; clock: () => Date },
  work: (tx: Tx) => Promise<T>,
): Promise<T> {
  return withConnection(deps.db, (db) =>
    db.transaction(async () => {
      const changes = new Set<string>();
      const result = await work({
        db,
        now: deps.clock(),
        changed: (labId, topic, id) =>
          changes.add(JSON.stringify({ labId, topic, id } satisfies LabChange)),
      });
      if (changes.size > 0) await announce(db).execute({ changes: [...changes] });
      return result;
    }),
  );
}
