import type { Link } from '@vialdesk/domain/contracts/media';

/** A link without its origin, since the app may know the server by another name than its public one. */
export function pathOf({ url }: Link): string {
  return url.replace(/^https?:\/\/[^/]+/, '');
}
