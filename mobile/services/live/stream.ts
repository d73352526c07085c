import { headerNames } from '@vialdesk/domain/contracts/endpoint';
import {
  changeSchema,
  PING_SECONDS,
  streamEvents,
  type Change,
} from '@vialdesk/domain/contracts/live';
import { createParser, type EventSourceMessage } from 'eventsource-parser';
import { failureOf } from '../http/transport';
import type { Credentials } from '../session/credentials';
import { parseJson } from '../storage';
import type { Surroundings } from '../surroundings';
import { backOffMs, createWatchdog, type Watchdog } from '../timing';

interface LiveStream {
  isOpen(): boolean;
  reconnect(): void;
  stop(): void;
}

interface Events {
  /** Changes may have been missed. Every connection starts with this. */
  resync(): void;
  change(change: Change): void;
  ping(): void;
  lost(): void;
}

const CONNECT_MS = 15_000;
const SILENCE_MS = PING_SECONDS * 1500;
const MAX_PAUSE_MS = 8_000;

/** Keeps one event stream open, and opens another whenever it ends or falls silent. */
export function openStream(
  { apiUrl, fetchStream }: Surroundings,
  credentials: Credentials,
  on: Events,
): LiveStream {
  let current: Watchdog | null = null;
  let pause: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let isOpen = false;

  function onEvent({ event, data }: EventSourceMessage): void {
    isOpen = true;
    failures = 0;
    if (event === 'resync' || event === 'ping') on[event]();
    const change = event === 'change' && changeSchema.safeParse(parseJson(data)).data;
    if (change) on.change(change);
  }

  async function listen(token: string, watchdog: Watchdog): Promise<void> {
    const response = await fetchStream(`${apiUrl}${streamEvents.path}`, {
      headers: { Authorization: `Bearer ${token}`, Accept: streamEvents.file },
      signal: watchdog.signal,
    });
    const { status, headers } = response;
    if (!headers.has(headerNames.serverTime)) return;
    if (status !== 200) throw failureOf({ status, data: await response.text() });

    const parser = createParser({ onEvent });
    const decoder = new TextDecoder();
    const reader = response.body?.getReader();
    for (;;) {
      const chunk = await reader?.read();
      if (!chunk || chunk.done || watchdog !== current) return;
      watchdog.allow(SILENCE_MS);
      parser.feed(decoder.decode(chunk.value, { stream: true }));
    }
  }

  function stop(): void {
    const watchdog = current;
    current = null;
    isOpen = false;
    clearTimeout(pause);
    watchdog?.stop();
    watchdog?.abort();
  }

  function connect(): void {
    const watchdog = createWatchdog(CONNECT_MS);
    current = watchdog;
    function ended(): void {
      if (watchdog !== current) return;
      stop();
      pause = setTimeout(connect, backOffMs(failures, MAX_PAUSE_MS));
      if (failures++ === 0) on.lost();
    }
    watchdog.signal.addEventListener('abort', ended);
    credentials.withToken((token) => listen(token, watchdog)).then(ended, ended);
  }

  connect();
  return {
    isOpen: () => isOpen,
    reconnect() {
      stop();
      failures = 0;
      connect();
    },
    stop,
  };
}
