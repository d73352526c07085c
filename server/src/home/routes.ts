import { getHome } from '@vialdesk/domain/contracts/home';
import type { Deps } from '../deps';
import type { Api } from '../http/api';
import { readHome } from './queries';

export function homeRoutes(api: Api, { db, clock }: Deps): void {
  api.handle(getHome, ({ actor }) => readHome(db, actor, clock()));
}
