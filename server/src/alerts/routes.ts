import { getAlert, listAlerts, logCall } from '@vialdesk/domain/contracts/alerts';
import { applyCall } from '@vialdesk/domain/pipeline/calls';
import type { Deps } from '../deps';
import type { Api } from '../http/api';
import { changeOrder } from '../orders/change';
import { pageOfAlerts, readAlert } from './queries';

export function alertRoutes(api: Api, { db }: Deps): void {
  api.handle(listAlerts, ({ actor, query }) => pageOfAlerts(db, actor.labId, query));
  api.handle(getAlert, ({ actor, params }) => readAlert(db, actor.labId, params.id));
  api.write(logCall, (tx, { actor, params, body }) =>
    changeOrder(tx, actor, params.id, (order, stamp) => applyCall(order, body, stamp)),
  );
}
