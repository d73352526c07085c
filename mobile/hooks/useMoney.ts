import type { DayRange } from '@vialdesk/domain/contracts/exports';
import type { Page } from '@vialdesk/domain/contracts/fields';
import type { GstPage, LedgerPage } from '@vialdesk/domain/contracts/ledger';
import type { RevenueOverview } from '@vialdesk/domain/contracts/revenue';
import type { Settlement } from '@vialdesk/domain/contracts/settlements';
import {
  gstResource,
  ledgerResource,
  revenueResource,
  settlementsResource,
  type SettlementFilter,
} from '@/services/money';
import { usePagedResource, useResource, type Loaded, type LoadedPages } from './useResource';

export function useRevenue(): Loaded<RevenueOverview> {
  return useResource(revenueResource);
}

export function useLedger(range: DayRange): LoadedPages<LedgerPage> {
  return usePagedResource(ledgerResource(range));
}

export function useGst(range: DayRange): LoadedPages<GstPage> {
  return usePagedResource(gstResource(range));
}

export function useSettlements(filter: SettlementFilter): LoadedPages<Page<Settlement>> {
  return usePagedResource(settlementsResource(filter));
}
