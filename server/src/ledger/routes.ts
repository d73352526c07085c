import { dayOf } from '@vialdesk/domain/calendar';
import {
  listGst,
  listLedger,
  type GstMonth,
  type LedgerEntry,
} from '@vialdesk/domain/contracts/ledger';
import { getRevenue, listRevenueDays } from '@vialdesk/domain/contracts/revenue';
import type { RevenueDay } from '@vialdesk/domain/money/revenue';
import type { Deps } from '../deps';
import { listOrCsv, type CsvLayout } from '../exports/csv';
import type { Api } from '../http/api';
import { pageOfGst, pageOfLedger } from './queries';
import { pageOfRevenueDays, readOverview } from './revenue';

const taxColumns = { taxable: 'number', cgst: 'number', sgst: 'number', igst: 'number' } as const;

const ledgerCsv: CsvLayout<LedgerEntry> = {
  name: 'ledger',
  columns: {
    id: 'number',
    orderId: 'text',
    date: 'date',
    gross: 'number',
    commission: 'number',
    ...taxColumns,
    net: 'number',
    kind: 'text',
    patientName: 'text',
  },
};

const gstCsv: CsvLayout<GstMonth> = { name: 'gst', columns: { month: 'date', ...taxColumns } };

const revenueCsv: CsvLayout<RevenueDay> = {
  name: 'revenue',
  columns: { date: 'date', revenue: 'number', collected: 'number', outstanding: 'number' },
};

export function ledgerRoutes(api: Api, deps: Deps): void {
  const { db } = deps;
  api.handle(listLedger, (call) =>
    listOrCsv(deps, call, ledgerCsv, (query) => pageOfLedger(db, call.actor.labId, query)),
  );
  api.handle(listGst, (call) =>
    listOrCsv(deps, call, gstCsv, (query) => pageOfGst(db, call.actor.labId, query)),
  );
  api.handle(listRevenueDays, (call) =>
    listOrCsv(deps, call, revenueCsv, (query) => pageOfRevenueDays(db, call.actor.labId, query)),
  );
  api.handle(getRevenue, ({ actor }) => readOverview(db, actor.labId, dayOf(deps.clock())));
}
