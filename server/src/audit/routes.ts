import { listAuditEntries } from '@vialdesk/domain/contracts/audit';
import type { Deps } from '../deps';
import type { Api } from '../http/api';
import { readLog } from './log';

export function auditRoutes(api: Api, { db }: Deps): void {
  api.handle(listAuditEntries, ({ actor, query }) => readLog(db, actor.labId, query));
}
