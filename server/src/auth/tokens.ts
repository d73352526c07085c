import { randomUUID } from 'node:crypto';
import type { Tokens } from '@vialdesk/domain/contracts/auth';
import { addMinutes } from 'date-fns/addMinutes';
import { getUnixTime } from 'date-fns/getUnixTime';
import { jwtVerify, SignJWT, type JWTPayload } from 'jose';
import { LRUCache } from 'lru-cache';
import type { Deps } from '../deps';

const ACCESS_MINUTES = 15;

type Audience = 'access' | 'refresh';
type AccessClaims = { sid: string; exp: number };
/** `parent` is the id of the refresh token that this one was issued in exchange for. */
type RefreshClaims = { sid: string; jti: string; parent: string };

function sign({ settings }: Deps, audience: Audience, claims: JWTPayload): Promise<string> {
  return new SignJWT({ ...claims, aud: audience, jti: randomUUID() })
    .setProtectedHeader({ alg: 'HS256' })
    .sign(Buffer.from(settings.TOKEN_SECRET));
}

function verify<Claims>(deps: Deps, audience: Audience, token: string): Promise<Claims | null> {
  return jwtVerify<Claims>(token, Buffer.from(deps.settings.TOKEN_SECRET), {
    audience,
    algorithms: ['HS256'],
    currentDate: deps.clock(),
  }).then(
    ({ payload }) => payload,
    () => null,
  );
}

export async function issueTokens(deps: Deps, sid: string, parent: string): Promise<Tokens> {
  const now = deps.clock();
  const life = { iat: getUnixTime(now), exp: getUnixTime(addMinutes(now, ACCESS_MINUTES)) };
  const [accessToken, refreshToken] = await Promise.all([
    sign(deps, 'access', { sid, ...life }),
    sign(deps, 'refresh', { sid, parent }),
  ]);
  return { accessToken, refreshToken };
}

export function readRefreshToken(deps: Deps, token: string): Promise<RefreshClaims | null> {
  return verify(deps, 'refresh', token);
}

/** Gives a live access token's sign-in. Its signature is checked once, and its expiry each time. */
export function createAccessTokenReader(deps: Deps): (token: string) => Promise<string | null> {
  const verified = new LRUCache<string, AccessClaims>({ max: 10_000 });
  return async (token) => {
    const known = verified.get(token);
    if (known) return known.exp * 1000 > deps.clock().getTime() ? known.sid : null;
    const claims = await verify<AccessClaims>(deps, 'access', token);
    if (claims) verified.set(token, claims);
    return claims?.sid ?? null;
  };
}
