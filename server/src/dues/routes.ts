import { cancelOrder } from '@vialdesk/domain/contracts/cancellation';
import { getBalances, listDues, type Due } from '@vialdesk/domain/contracts/dues';
import { applyCancellation } from '@vialdesk/domain/pipeline/closing';
import type { Deps } from '../deps';
import { listOrCsv, type CsvLayout } from '../exports/csv';
import type { Api } from '../http/api';
import { postOppositeEntry } from '../ledger/post';
import { changeOrder } from '../orders/change';
import { findDues, pageOfDues } from './queries';

const duesCsv: CsvLayout<Due> = {
  name: 'dues',
  columns: {
    orderId: 'text',
    patientName: 'text',
    date: 'date',
    ageDays: 'number',
    amount: 'number',
    paid: 'number',
    balance: 'number',
    chequeBounced: 'text',
  },
};

export function duesRoutes(api: Api, deps: Deps): void {
  const { db, clock } = deps;

  api.handle(listDues, (call) => {
    const now = clock();
    return listOrCsv(deps, call, duesCsv, (query) => pageOfDues(db, call.actor.labId, query, now));
  });

  api.handle(getBalances, async ({ actor, query }) => ({
    items: await findDues(db, actor.labId, query.orderIds, clock()),
  }));

  api.write(cancelOrder, async (tx, { actor, params, body }) => {
    const cancelled = await changeOrder(tx, actor, params.id, (order, stamp) =>
      applyCancellation(order, body.reason, stamp),
    );
    await postOppositeEntry(tx, cancelled);
    return cancelled;
  });
}
