import { Refusal } from '@vialdesk/domain/refusal';
import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';
import { DatabaseUnreachable } from '../db/database';

/** SQLSTATE classes that pass: lost connection, deadlock, no resources, shutdown. */
const PASSING = /^(08|40|53|57)/;

function isOutage(error: unknown): boolean {
  if (!(error instanceof DrizzleQueryError)) return error instanceof DatabaseUnreachable;
  return !(error.cause instanceof pg.DatabaseError) || PASSING.test(error.cause.code ?? '');
}

/** What to tell a user about an error that no rule raised. */
export function explainFailure(error: unknown): Refusal {
  return isOutage(error)
    ? new Refusal('UNAVAILABLE', 'The server cannot reach its database. Try again in a moment.')
    : new Refusal('INTERNAL', 'Something went wrong on the server. Try again in a moment.');
}
