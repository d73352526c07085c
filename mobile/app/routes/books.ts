import type { Routes } from '@/types/route';
import { DisposalScreen } from '../(details)/DisposalScreen';
import { GstScreen } from '../(details)/GstScreen';
import { LedgerScreen } from '../(details)/LedgerScreen';
import { SettlementsScreen } from '../(details)/SettlementsScreen';
import { DisposalsScreen } from '../(tabs)/DisposalsScreen';
import { MoneyScreen } from '../(tabs)/MoneyScreen';

export type BooksParams = {
  Money: undefined;
  Ledger: undefined;
  Gst: undefined;
  Settlements: { status?: string } | undefined;
  Disposals: undefined;
  Disposal: { id: string };
};

export const booksRoutes: Routes<BooksParams> = {
  Money: { path: 'money', title: 'Money', ability: 'seeAccounts', screen: MoneyScreen },
  Ledger: { path: 'ledger', title: 'Ledger', ability: 'seeAccounts', screen: LedgerScreen },
  Gst: { path: 'gst', title: 'GST', ability: 'seeAccounts', screen: GstScreen },
  Settlements: {
    path: 'settlements',
    title: 'Settlements',
    ability: 'seeAccounts',
    screen: SettlementsScreen,
  },
  Disposals: {
    path: 'disposals',
    title: 'Disposals',
    ability: 'seeDisposals',
    list: true,
    screen: DisposalsScreen,
  },
  Disposal: {
    path: 'disposals/:id',
    title: 'Disposal request',
    ability: 'seeDisposals',
    screen: DisposalScreen,
  },
};
