import type { Routes } from '@/types/route';
import { Unbuilt } from './Unbuilt';

export type DuesParams = {
  Dues: undefined;
  Collect: { id: string };
  Receipt: { id: string };
  Cheques: undefined;
  Cash: undefined;
  Handovers: undefined;
  Unapplied: undefined;
  Collections: undefined;
};

export const duesRoutes: Routes<DuesParams> = {
  Dues: { path: 'dues', title: 'Dues', ability: 'collectDues', list: true, screen: Unbuilt },
  Collect: {
    path: 'collect/:id',
    title: 'Record collection',
    ability: 'collectDues',
    screen: Unbuilt,
  },
  Receipt: { path: 'receipts/:id', title: 'Receipt', ability: 'collectDues', screen: Unbuilt },
  Cheques: { path: 'cheques', title: 'Cheques', ability: 'collectDues', screen: Unbuilt },
  Cash: { path: 'cash', title: 'Cash in hand', ability: 'collectDues', screen: Unbuilt },
  Handovers: { path: 'handovers', title: 'Handovers', ability: 'correctAccounts', screen: Unbuilt },
  Unapplied: {
    path: 'unapplied',
    title: 'Money not applied',
    ability: 'correctAccounts',
    screen: Unbuilt,
  },
  Collections: {
    path: 'collections',
    title: 'Collections',
    ability: 'collectDues',
    screen: Unbuilt,
  },
};
