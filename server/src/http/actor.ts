import type { Role } from '@vialdesk/domain/permissions';

/** The staff member whom a request is credited to. */
export interface Actor {
  id: string;
  name: string;
  role: Role;
  labId: string;
  /** The sign-in that the request came through. */
  sessionId: string;
  /** The owner who sent this person's queued item from a shared phone. Log both names. */
  sentBy?: { id: string; name: string };
}
