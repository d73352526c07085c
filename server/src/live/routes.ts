import { streamEvents } from '@vialdesk/domain/contracts/live';
import { findAppliedWrites } from '@vialdesk/domain/contracts/writes';
import { fromUnixTime } from 'date-fns/fromUnixTime';
import { streamSSE } from 'hono/streaming';
import { decodeJwt } from 'jose';
import type { Deps } from '../deps';
import type { Api } from '../http/api';
import { appliedKeys } from './applied-writes';
import { relayChanges } from './relay';

export function liveRoutes(api: Api, deps: Deps): void {
  api.handle(streamEvents, async ({ c, actor }) => {
    const { exp = 0 } = decodeJwt(c.req.header('Authorization')?.split(' ').at(-1) ?? '');
    // Without this nginx holds events back until its buffer is full.
    c.header('X-Accel-Buffering', 'no');
    return streamSSE(c, (stream) => relayChanges(deps, actor, fromUnixTime(exp), stream));
  });

  api.handle(findAppliedWrites, async ({ actor, body }) => ({
    keys: await appliedKeys(deps.db, actor.labId, body.keys),
  }));
}
