import type { Change } from '@vialdesk/domain/contracts/live';
import { queueable } from '@vialdesk/domain/contracts/queueable';
import type { Staff } from '@vialdesk/domain/contracts/staff';
import { findAppliedWrites, MAX_KEYS_ASKED } from '@vialdesk/domain/contracts/writes';
import { can } from '@vialdesk/domain/permissions';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Api } from '../http/api';
import type { Connection } from '../http/connection';
import { asCallError, type CallError } from '../http/errors';
import { backOffMs } from '../timing';
import { changesOf, endpointOf, isMoney, needsAlert, type Item } from './item';
import { planJobs, type Job } from './plan';
import type { OutboxStore } from './store';

export type Verdict =
  | { status: 'applied'; answer: unknown }
  | { status: 'refused'; error: CallError }
  | { status: 'queued' };

/** Hears how the next try went. Answers true if it is showing the user a refusal itself. */
export type Watcher = (verdict: Verdict) => boolean;

export interface Sender {
  watchers: Map<string, Watcher>;
  /** The colleagues whose items this owner has chosen to send. */
  sendingFor: StoreApi<{ authorIds: string[] }>;
  /** Asks the server which of these it has applied already, and marks those. */
  settleApplied(items: Item[]): Promise<void>;
  /** Queues again the items that were turned away for the sender's role, and so never judged. */
  reopen(isWanted: (item: Item) => boolean): Promise<void>;
  /** Resolves when nothing is on its way. */
  idle(): Promise<void>;
  /** Forgets all back-off and tries now. */
  wake(): void;
  stop(): void;
}

interface Parts {
  outbox: OutboxStore;
  api: Api;
  connection: Connection;
  staff(): Staff;
  onChanges(changes: Change[]): void;
}

const AT_ONCE = 3;
const MAX_PAUSE_MS = 30_000;

/** "Sending" lives only here, in memory, so after a crash an item is simply sent again. */
export function createSender({ outbox, api, connection, staff, onChanges }: Parts): Sender {
  const watchers = new Map<string, Watcher>();
  const sendingFor = createStore(() => ({ authorIds: [] as string[] }));
  const onTheWay = new Map<string, Promise<void>>();
  const setbacks = new Map<string, { failures: number; pause?: ReturnType<typeof setTimeout> }>();
  let isStopped = false;

  const stateOf = ({ id }: Item): Item['state'] | undefined =>
    outbox.items().find((item) => item.id === id)?.state;

  function isMineToSend({ author }: Item): boolean {
    const { id, role } = staff();
    const { authorIds } = sendingFor.getState();
    return author.id === id || (can(role, 'sendForOthers') && authorIds.includes(author.id));
  }

  function roleAllows(item: Item): boolean {
    return can(staff().role, queueable[item.kind].access);
  }

  async function reopen(isWanted: (item: Item) => boolean): Promise<void> {
    for (const item of outbox.items()) {
      if (item.refusal?.code !== 'ROLE_FORBIDDEN' || !isWanted(item)) continue;
      await outbox.update(item.id, { state: 'waiting', refusal: undefined });
    }
  }

  async function markApplied(item: Item): Promise<void> {
    if (stateOf(item) === 'applied') return;
    // Only its author's lists have any use for an applied item.
    if (isStopped || item.author.id !== staff().id) await outbox.remove([item]);
    else await outbox.update(item.id, { state: 'applied', settled: outbox.stamp() });
    if (!isStopped) onChanges(changesOf(item));
  }

  async function markRefused(item: Item, error: CallError): Promise<void> {
    // The server checks the role before it recognises a replay.
    if (error.code === 'ROLE_FORBIDDEN') await settleApplied([item]);
    if (stateOf(item) !== 'waiting') return;
    const isShown = watchers.get(item.id)?.({ status: 'refused', error });
    const refusal = { code: error.code, message: error.message };
    if (isShown && !needsAlert(item)) await outbox.remove([item]);
    else await outbox.update(item.id, { state: 'refused', settled: outbox.stamp(), refusal });
    if (!isStopped) onChanges(changesOf(item));
  }

  async function settleApplied(items: Item[]): Promise<void> {
    if (items.length === 0) return;
    const keys = items.slice(0, MAX_KEYS_ASKED).map((item) => item.id);
    const applied = new Set((await api.call(findAppliedWrites, { body: { keys } })).keys);
    await Promise.all(items.filter((item) => applied.has(item.id)).map(markApplied));
  }

  /** Resolves with the server's answer or its refusal, and rejects when there is neither. */
  function post({ item, alertOnly }: Job): Promise<{ answer?: unknown; refusal?: CallError }> {
    const authorId = item.author.id === staff().id ? undefined : item.author.id;
    const input: object =
      alertOnly && item.kind === 'results'
        ? { ...item.input, body: { ...item.input.body, alertOnly } }
        : item.input;
    const idempotencyKey = alertOnly ? undefined : item.id;
    return api.call(endpointOf(item), input, { authorId, idempotencyKey }).then(
      (answer) => ({ answer }),
      (thrown: unknown) => {
        const error = asCallError(thrown);
        // A very old replay is answered with a bare 204, which still means that it was applied.
        if (error.status >= 200 && error.status < 300) return {};
        if (error.isRefusal) return { refusal: error };
        throw error;
      },
    );
  }

  async function send(job: Job): Promise<void> {
    const { item } = job;
    const { answer = null, refusal } = await post(job);
    // The alert is still owed, and waits for a sender whose role may raise it.
    if (job.alertOnly && refusal?.code === 'ROLE_FORBIDDEN') throw refusal;
    if (job.alertOnly) return outbox.update(item.id, { alerted: !refusal });
    if (refusal) return markRefused(item, refusal);
    await markApplied(item);
    watchers.get(item.id)?.({ status: 'applied', answer });
  }

  function backOff(id: string): void {
    const failures = (setbacks.get(id)?.failures ?? 0) + 1;
    const resume = (): void => {
      setbacks.set(id, { failures });
      pump();
    };
    watchers.get(id)?.({ status: 'queued' });
    if (isStopped) return;
    setbacks.set(id, { failures, pause: setTimeout(resume, backOffMs(failures, MAX_PAUSE_MS)) });
  }

  function pump(): void {
    if (isStopped) return;
    const isOnline = connection.isOnline();
    const isStuck = ({ id }: Item): boolean => isOnline && (setbacks.get(id)?.failures ?? 0) > 1;
    const jobs = planJobs(outbox.items().filter(isMineToSend), isStuck).filter(
      ({ item, alertOnly }) => !alertOnly || roleAllows(item),
    );
    // While the server is out of reach, one item is enough to find out when it is back.
    for (const job of isOnline ? jobs : jobs.slice(0, 1)) {
      const { id } = job.item;
      if (onTheWay.size >= AT_ONCE) return;
      if (onTheWay.has(id) || setbacks.get(id)?.pause) continue;
      const sending = send(job).then(
        () => void setbacks.delete(id),
        () => backOff(id),
      );
      onTheWay.set(
        id,
        sending.finally(() => {
          onTheWay.delete(id);
          pump();
        }),
      );
    }
  }

  function forgetSetbacks(): void {
    for (const { pause } of setbacks.values()) clearTimeout(pause);
    setbacks.clear();
  }

  const subscriptions = [
    outbox.store.subscribe(pump),
    sendingFor.subscribe(pump),
    connection.store.subscribe((now, before) => before.outage && !now.outage && pump()),
  ];

  return {
    watchers,
    sendingFor,
    settleApplied,
    reopen,
    async idle() {
      while (onTheWay.size > 0) await Promise.all(onTheWay.values());
    },
    wake() {
      forgetSetbacks();
      // Refused money stays as it is, since its collector may be answering for it just now.
      const mayGoNow = (item: Item): boolean =>
        !isStopped && isMineToSend(item) && roleAllows(item) && !isMoney(item);
      void outbox
        .reload()
        .then(() => reopen(mayGoNow))
        .then(pump);
    },
    stop() {
      isStopped = true;
      forgetSetbacks();
      for (const unsubscribe of subscriptions) unsubscribe();
    },
  };
}
