import { PING_SECONDS } from '@vialdesk/domain/contracts/live';
import { Refusal } from '@vialdesk/domain/refusal';
import type { SSEStreamingApi } from 'hono/streaming';
import { checkSignIn } from '../auth/sessions';
import type { FeedEvent } from '../db/feed';
import type { Deps } from '../deps';
import type { Actor } from '../http/actor';

/** Passes a lab's changes to one app, until it hangs up, its sign-in ends or its token expires. */
export function relayChanges(
  deps: Deps,
  actor: Actor,
  tokenExpiry: Date,
  stream: SSEStreamingApi,
): Promise<void> {
  return new Promise((resolve) => {
    const pings = setInterval(() => send('ping'), PING_SECONDS * 1000);
    const unsubscribe = deps.feed.subscribe(actor.labId, relay);

    function end(): void {
      clearInterval(pings);
      unsubscribe();
      resolve();
    }

    function send(event: string, data: object = {}): void {
      if (deps.clock() >= tokenExpiry) end();
      else void stream.writeSSE({ event, data: JSON.stringify(data) });
    }

    function checkAgain(): void {
      checkSignIn(deps, actor.sessionId).then((found) => found instanceof Refusal && end(), end);
    }

    function relay(event: FeedEvent): void {
      if (event === 'closed') return end();
      if (event === 'resync') {
        send('resync');
        return checkAgain();
      }
      if (event.topic !== 'notifications' || event.id === actor.id) send('change', event);
      if (event.topic === 'staff' && event.id === actor.id) checkAgain();
    }

    stream.onAbort(end);
    relay('resync');
  });
}
