import type { Routes } from '@/types/route';
import { Unbuilt } from './Unbuilt';

export type BooksParams = {
  Money: undefined;
  Ledger: undefined;
  Gst: undefined;
  Settlements: undefined;
  Disposals: undefined;
  Disposal: { id: string };
};

export const booksRoutes: Routes<BooksParams> = {
  Money: { path: 'money', title: 'Money', ability: 'seeAccounts', screen: Unbuilt },
  Ledger: { path: 'ledger', title: 'Ledger', ability: 'seeAccounts', screen: Unbuilt },
  Gst: { path: 'gst', title: 'GST', ability: 'seeAccounts', screen: Unbuilt },
  Settlements: {
    path: 'settlements',
    title: 'Settlements',
    ability: 'seeAccounts',
    screen: Unbuilt,
  },
  Disposals: {
    path: 'disposals',
    title: 'Disposals',
    ability: 'seeDisposals',
    list: true,
    screen: Unbuilt,
  },
  Disposal: {
    path: 'disposals/:id',
    title: 'Disposal request',
    ability: 'seeDisposals',
    screen: Unbuilt,
  },
};
