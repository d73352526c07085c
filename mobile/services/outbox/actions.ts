import type { Staff } from '@vialdesk/domain/contracts/staff';
import type { Connection } from '../http/connection';
import type { CallError } from '../http/errors';
import { within } from '../timing';
import { findHolds } from './holds';
import {
  FORMAT,
  needsAlert,
  withTimeDone,
  type AnswerTo,
  type Draft,
  type Item,
  type Kind,
} from './item';
import type { Sender, Verdict } from './sender';
import type { OutboxStore } from './store';

export type Outcome<K extends Kind = Kind> =
  /** The answer is null when it was lost and the server only confirmed the write. */
  | { status: 'applied'; answer: AnswerTo<K> | null }
  | { status: 'refused'; error: CallError }
  | { status: 'queued'; id: string }
  | { status: 'unstored'; message: string };

export interface OutboxActions {
  /** With `isFormOpen` it waits a little for the answer, and leaves a refusal to that form. */
  enqueue<D extends Draft>(draft: D, isFormOpen?: () => boolean): Promise<Outcome<D['kind']>>;
  /** Takes a refusal out of the tray, which lets the items it held go on to be judged. */
  dismiss(refused: Item): Promise<void>;
  /** Takes a refusal out of the tray together with the items it held. */
  discard(refused: Item): Promise<void>;
  /** Replaces a refused collection with a record of money "taken, not applied". */
  keepAsTaken(refused: Item<'collection' | 'unapplied'>): Promise<void>;
  sendFor(authorId: string): Promise<void>;
  sendingFor: Sender['sendingFor'];
}

const ANSWER_MS = 4_000;
export const UNSTORED_MESSAGE =
  'This could not be saved, because the device has no room left. Free some space and try again.';

/** The same for every tap, tab and restart, so that one refusal can never record money twice. */
function successorId(id: string): string {
  return ((parseInt(id.charAt(0), 16) + 1) % 16).toString(16) + id.slice(1);
}

interface Parts {
  outbox: OutboxStore;
  sender: Sender;
  connection: Connection;
  staff(): Staff;
  newId(): string;
}

export function createOutboxActions(parts: Parts): OutboxActions {
  const { outbox, sender, connection } = parts;

  function itemOf(draft: Draft): Item {
    const { id, name, labId } = parts.staff();
    const doneAt = connection.now().toISOString();
    return {
      ...withTimeDone(draft, doneAt),
      format: FORMAT,
      id: parts.newId(),
      author: { id, name, labId },
      doneAt,
      made: outbox.stamp(),
      state: 'waiting',
    };
  }

  async function enqueue(draft: Draft, isFormOpen?: () => boolean): Promise<Outcome> {
    const item = itemOf(draft);
    const { id } = item;
    try {
      await outbox.add(item);
    } catch {
      return { status: 'unstored', message: UNSTORED_MESSAGE };
    }
    if (!isFormOpen || !connection.isOnline()) return { status: 'queued', id };

    const heard = new Promise<Verdict>((resolve) => {
      sender.watchers.set(id, (verdict) => {
        resolve(verdict);
        return isFormOpen();
      });
    });
    const verdict = await within(ANSWER_MS, heard);
    sender.watchers.delete(id);
    return verdict && verdict.status !== 'queued' ? (verdict as Outcome) : { status: 'queued', id };
  }

  return {
    enqueue: enqueue as OutboxActions['enqueue'],
    dismiss: (refused) => outbox.remove([refused].filter((item) => !needsAlert(item))),
    discard(refused) {
      const holds = findHolds(outbox.items());
      const held = outbox.items().filter((item) => holds.get(item.id)?.id === refused.id);
      return outbox.remove([...held, refused].filter((item) => !needsAlert(item)));
    },
    async keepAsTaken(refused) {
      const { refusal, settled, ...taken } = refused;
      await outbox.add({
        ...taken,
        kind: 'unapplied',
        input: { body: { ...refused.input.body, refusal: refusal?.message } },
        id: successorId(refused.id),
        made: outbox.stamp(),
        state: 'waiting',
      });
      await outbox.remove([refused]);
    },
    async sendFor(authorId) {
      await sender.reopen(({ author }) => author.id === authorId);
      sender.sendingFor.setState(({ authorIds }) => ({ authorIds: [...authorIds, authorId] }));
    },
    sendingFor: sender.sendingFor,
  };
}
