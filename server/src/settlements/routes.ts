import {
  listSettlements,
  putSettlement,
  type Settlement,
} from '@vialdesk/domain/contracts/settlements';
import type { Deps } from '../deps';
import { listOrCsv, type CsvLayout } from '../exports/csv';
import type { Api } from '../http/api';
import { pageOfSettlements } from './queries';
import { saveSettlement } from './save';

const settlementsCsv: CsvLayout<Settlement> = {
  name: 'settlements',
  columns: {
    id: 'text',
    periodFrom: 'date',
    periodTo: 'date',
    amount: 'number',
    status: 'text',
    bankRef: 'text',
    paidAt: 'date',
  },
};

export function settlementRoutes(api: Api, deps: Deps): void {
  api.handle(listSettlements, (call) =>
    listOrCsv(deps, call, settlementsCsv, (query) =>
      pageOfSettlements(deps.db, call.actor.labId, query),
    ),
  );
  api.write(putSettlement, (tx, { params, body }) => saveSettlement(tx, params.id, body));
}
