import { hash, timingSafeEqual } from 'node:crypto';
import { headerNames, type Endpoint } from '@vialdesk/domain/contracts/endpoint';
import { idIn } from '@vialdesk/domain/contracts/fields';
import { queueable } from '@vialdesk/domain/contracts/queueable';
import { can, roleLabels } from '@vialdesk/domain/permissions';
import { invalid, Refusal } from '@vialdesk/domain/refusal';
import type { Deps } from '../deps';
import type { Actor } from '../http/actor';
import type { Admit } from '../http/api';
import { checked } from '../http/input';
import { findMember } from '../staff/queries';
import { checkSignIn, signedOut } from './sessions';
import { createAccessTokenReader } from './tokens';

const queueableWrites = new Set<Endpoint>(Object.values(queueable));

/**
 * The author may since have been deactivated or given another role. The work was still done, so
 * it is the owner's own right that lets it in.
 */
async function creditAuthor(
  deps: Deps,
  sender: Actor,
  authorId: string,
  endpoint: Endpoint,
): Promise<Actor> {
  const header = headerNames.author;
  if (!can(sender.role, 'sendForOthers')) {
    throw new Refusal('ROLE_FORBIDDEN', "Only an owner can send a colleague's items.");
  }
  if (!queueableWrites.has(endpoint))
    throw invalid(header, "This cannot be done in a colleague's name.");
  const { id, name, role } = await findMember(
    deps.db,
    sender.labId,
    checked(idIn, authorId, header),
  );
  return { ...sender, id, name, role, sentBy: { id: sender.id, name: sender.name } };
}

export function createAdmit(deps: Deps): Admit {
  const readAccessToken = createAccessTokenReader(deps);
  // Digests are of equal length, so comparing them gives away nothing about the key.
  const digest = (key: string): Buffer => hash('sha256', key, 'buffer');
  const networkKey = digest(deps.settings.NETWORK_API_KEY);

  return async (c, endpoint) => {
    const { access } = endpoint;
    if (access === 'public') return null;
    const token = /^Bearer +(.+)$/i.exec(c.req.header('Authorization') ?? '')?.[1] ?? '';

    if (access === 'network' || endpoint.alsoNetwork) {
      if (timingSafeEqual(digest(token), networkKey)) return null;
    }
    if (access === 'network') {
      throw new Refusal('UNAUTHENTICATED', "This route needs the booking network's key.");
    }

    const sessionId = await readAccessToken(token);
    const actor = sessionId ? await checkSignIn(deps, sessionId) : signedOut();
    if (actor instanceof Refusal) throw actor;
    if (!can(actor.role, access)) {
      throw new Refusal('ROLE_FORBIDDEN', `Your role (${roleLabels[actor.role]}) cannot do this.`);
    }

    const authorId = c.req.header(headerNames.author);
    return authorId && authorId !== actor.id
      ? creditAuthor(deps, actor, authorId, endpoint)
      : actor;
  };
}
