import type { ErrorBody } from '@vialdesk/domain/refusal';

/** Why the server could not be asked. */
export type Outage = 'NO_NETWORK' | 'WIFI_LOGIN' | 'SERVER_DOWN' | 'TIMEOUT';

const outageMessages: Record<Outage, string> = {
  NO_NETWORK: 'You are offline. Check the Wi-Fi or mobile data, then try again.',
  WIFI_LOGIN: 'You are offline. This Wi-Fi wants you to log in to it first.',
  SERVER_DOWN: 'The Vialdesk server cannot be reached. Try again in a moment.',
  TIMEOUT: 'The server took too long to answer. Try again.',
};

/** A call that failed, with a message fit to show. */
export class CallError extends Error {
  readonly code: string;
  /** 0 when no answer came from our server. */
  readonly status: number;
  readonly field?: string;
  readonly handledBy?: string;
  readonly isConnection: boolean;

  constructor({ code, message, field, handledBy }: ErrorBody['error'], status = 0) {
    super(message);
    this.code = code;
    this.status = status;
    this.field = field;
    this.handledBy = handledBy;
    this.isConnection = code in outageMessages;
  }

  /** The account cannot be used here any more. */
  get barsAccount(): boolean {
    return this.code === 'NOT_STAFF' || this.code === 'DEACTIVATED';
  }

  /** The server judged the request itself, so sending it again would change nothing. */
  get isRefusal(): boolean {
    const { status } = this;
    return status >= 400 && status < 429 && status !== 401 && !this.barsAccount;
  }
}

export function outageError(outage: Outage): CallError {
  return new CallError({ code: outage, message: outageMessages[outage] });
}

export function unreadableAnswer(status: number): CallError {
  const message = "The server's answer could not be read. Update Vialdesk and try again.";
  return new CallError({ code: 'UNREADABLE', message }, status);
}

export function asCallError(error: unknown): CallError {
  if (error instanceof CallError) return error;
  return new CallError({ code: 'UNEXPECTED', message: 'Something went wrong. Try again.' });
}
