import { createHash } from 'node:crypto';
import type { HttpBindings } from '@hono/node-server';
import type { OpenAPIHono } from '@hono/zod-openapi';
import {
  headerNames,
  type Answer,
  type Endpoint,
  type Received,
} from '@vialdesk/domain/contracts/endpoint';
import type { Ability } from '@vialdesk/domain/permissions';
import type { Refusal } from '@vialdesk/domain/refusal';
import type { Context } from 'hono';
import type { Tx } from '../db/transact';
import type { Deps } from '../deps';
import type { Actor } from './actor';
import type { UploadedFile } from './body';
import { outcomeOf, runOnce, type Claim, type Outcome } from './idempotency';
import { checked, readInput, type Input } from './input';
import { jsonResponse } from './json';
import { describe, writeHeaders } from './openapi';

export type Env = { Bindings: HttpBindings; Variables: { actor: Actor | null } };

/** A thrown refusal rolls the transaction back. A returned one is answered after it commits. */
type Result<E extends Endpoint> = Promise<Answer<E> | Refusal>;

export type Call<E extends Endpoint> = Received<E> & {
  c: Context<Env>;
  actor: E['access'] extends Ability
    ? Actor | (E['alsoNetwork'] extends true ? null : never)
    : null;
  file: E['upload'] extends object ? UploadedFile : undefined;
  /** What `Api.write` does, for a route that has slow work to do before its transaction. */
  once(command: (tx: Tx) => Result<E>): Promise<Response>;
};

export interface Api {
  /** Adds a route whose caller and input have been checked against the endpoint. */
  handle<E extends Endpoint>(
    endpoint: E,
    handler: (call: Call<E>) => Promise<Answer<E> | Response>,
  ): void;
  /** Adds a route that runs in one transaction, at most once for each idempotency key. */
  write<E extends Endpoint>(endpoint: E, command: (tx: Tx, call: Call<E>) => Result<E>): void;
}

/** Says who is calling (null for the public and the network), or throws why they may not. */
export type Admit = (c: Context<Env>, endpoint: Endpoint) => Promise<Actor | null>;

function respond({ status, answer }: Outcome): Response {
  return jsonResponse(answer, status);
}

// The fingerprint is of the body as sent, so that a replay still matches after an upgrade.
function claimOf(c: Context<Env>, { asSent, file }: Input): Claim | null {
  const name = headerNames.idempotencyKey;
  const key = checked(writeHeaders.shape[name], c.req.header(name), name);
  const actor = c.get('actor');
  if (!key || !actor) return null;
  const fingerprint = createHash('sha256')
    .update(`${c.req.method} ${c.req.path} ${asSent}`)
    .update(file?.bytes ?? '')
    .digest('base64url');
  return { labId: actor.labId, key, fingerprint };
}

export function createApi(app: OpenAPIHono<Env>, deps: Deps, admit: Admit): Api {
  const api: Api = {
    handle(endpoint, handler) {
      app.openAPIRegistry.registerPath(describe(endpoint));
      app.on(endpoint.method, endpoint.path.replace(/{(\w+)}/g, ':$1'), async (c) => {
        const actor = await admit(c, endpoint);
        c.set('actor', actor);
        const input = await readInput(c, endpoint);
        const once = async (command: (tx: Tx) => Promise<unknown>): Promise<Response> =>
          respond(await runOnce(deps, claimOf(c, input), command));
        const answer = await handler({ ...input, c, actor, once } as Call<typeof endpoint>);
        return answer instanceof Response ? answer : respond(outcomeOf(answer));
      });
    },
    write(endpoint, command) {
      api.handle(endpoint, (call) => call.once((tx) => command(tx, call)));
    },
  };
  return api;
}
