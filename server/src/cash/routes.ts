import {
  confirmHandover,
  getCashHolders,
  getDrawer,
  handOver,
  listHandovers,
} from '@vialdesk/domain/contracts/cash';
import { listCollections, type DaysTakings } from '@vialdesk/domain/contracts/collections';
import type { Deps } from '../deps';
import { listOrCsv, type CsvLayout } from '../exports/csv';
import type { Api } from '../http/api';
import { pageOfCollections } from './collections';
import { listDrawers, readDrawer } from './drawers';
import { pageOfHandovers } from './handover-list';
import { closeShift, confirm } from './handovers';

const collectionsCsv: CsvLayout<DaysTakings> = {
  name: 'collections',
  columns: {
    date: 'date',
    staffName: 'text',
    cash: 'number',
    upi: 'number',
    card: 'number',
    cheque: 'number',
    total: 'number',
    reversed: 'number',
    notApplied: 'number',
  },
};

export function cashRoutes(api: Api, deps: Deps): void {
  const { db } = deps;

  api.handle(getDrawer, ({ actor }) => readDrawer(db, actor.labId, actor.id));
  api.handle(getCashHolders, async ({ actor }) => ({ items: await listDrawers(db, actor.labId) }));
  api.handle(listHandovers, ({ actor, query }) => pageOfHandovers(db, actor, query));
  api.write(handOver, (tx, { actor, body }) => closeShift(tx, actor, body));
  api.write(confirmHandover, (tx, { actor, params, body }) => confirm(tx, actor, params.id, body));

  api.handle(listCollections, (call) =>
    listOrCsv(deps, call, collectionsCsv, (query) =>
      pageOfCollections(db, call.actor.labId, query),
    ),
  );
}
