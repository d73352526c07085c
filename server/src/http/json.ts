import type { Page } from '@vialdesk/domain/contracts/fields';

/** The JSON text of a `T`. */
export type Json<T> = string & { readonly jsonOf: T };

export function fromJson<T>(text: Json<T>): T {
  return JSON.parse(text);
}

export function jsonResponse(text: string | null, status = 200): Response {
  return new Response(text, { status, headers: { 'Content-Type': 'application/json' } });
}

/** Answers with a page whose items are written already. */
export function pageResponse({ items, nextCursor }: Page<Json<unknown>>): Response {
  return jsonResponse(`{"items":[${items.join(',')}],"nextCursor":${JSON.stringify(nextCursor)}}`);
}
