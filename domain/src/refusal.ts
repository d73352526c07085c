import { z } from 'zod';

/** Every way in which Vialdesk says no, with the HTTP status that carries it. */
export const refusalStatus = {
  UNAUTHENTICATED: 401,
  NOT_STAFF: 403,
  DEACTIVATED: 403,
  ROLE_FORBIDDEN: 403,
  LINK_INVALID: 403,
  NOT_FOUND: 404,
  ALREADY_HANDLED: 409,
  BOOKING_EXPIRED: 409,
  STEP_NOT_ALLOWED: 409,
  OVER_BALANCE: 409,
  REPORT_MISMATCH: 409,
  CONFLICT: 409,
  TOO_LARGE: 413,
  INVALID: 422,
  KEY_REUSED: 422,
  TOO_MANY_TRIES: 429,
  INTERNAL: 500,
  UNAVAILABLE: 503,
} as const;

type RefusalCode = keyof typeof refusalStatus;

export const errorBodySchema = z
  .object({
    error: z.object({
      code: z.string(),
      message: z.string().describe('Fit to show to a user'),
      field: z.string().optional().describe('The input at fault, as a dotted path'),
      handledBy: z.string().optional().describe('Who got there first'),
    }),
  })
  .meta({ id: 'Error' });

export type ErrorBody = z.infer<typeof errorBodySchema>;
type RefusalDetails = Omit<ErrorBody['error'], 'code' | 'message'>;

/** A rule's "no". Its message is written for the person who asked. */
export class Refusal extends Error {
  readonly code: RefusalCode;
  readonly details: RefusalDetails;

  constructor(code: RefusalCode, message: string, details: RefusalDetails = {}) {
    super(message);
    this.code = code;
    this.details = details;
  }

  toBody(): ErrorBody {
    return { error: { code: this.code, message: this.message, ...this.details } };
  }
}

export function notFound(what: string): Refusal {
  return new Refusal('NOT_FOUND', `${what} not found.`);
}

export function invalid(field: string, message: string): Refusal {
  return new Refusal('INVALID', message, { field });
}

export function alreadyHandled(handledBy: string): Refusal {
  return new Refusal('ALREADY_HANDLED', `Already handled by ${handledBy}`, { handledBy });
}
