import { downloadMedia, getMediaLink } from '@vialdesk/domain/contracts/media';
import type { Deps } from '../deps';
import type { Api } from '../http/api';
import { checkMediaAccess, openMedia } from './access';
import { serveLinked, signLink } from './links';

export function mediaRoutes(api: Api, deps: Deps): void {
  api.handle(getMediaLink, async ({ actor, params, query }) => {
    const request = { ...params, ...query };
    await checkMediaAccess(deps.db, actor, request);
    return signLink(deps, downloadMedia, request);
  });
  serveLinked(api, deps, downloadMedia, (request) => openMedia(deps, request));
}
