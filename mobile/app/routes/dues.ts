import type { Routes } from '@/types/route';
import { CashScreen } from '../(details)/CashScreen';
import { ChequesScreen } from '../(details)/ChequesScreen';
import { CollectionsScreen } from '../(details)/CollectionsScreen';
import { CollectScreen } from '../(details)/CollectScreen';
import { HandoversScreen } from '../(details)/HandoversScreen';
import { ReceiptPdfScreen } from '../(details)/ReceiptPdfScreen';
import { ReceiptScreen } from '../(details)/ReceiptScreen';
import { UnappliedScreen } from '../(details)/UnappliedScreen';
import { DuesScreen } from '../(tabs)/DuesScreen';

export type DuesParams = {
  Dues: undefined;
  Collect: { id: string };
  Receipt: { id: string };
  ReceiptPdf: { id: string };
  Cheques: { status?: string } | undefined;
  Cash: undefined;
  Handovers: undefined;
  Unapplied: undefined;
  Collections: undefined;
};

const desk = { ability: 'collectDues' } as const;
const owner = { ability: 'correctAccounts' } as const;

export const duesRoutes: Routes<DuesParams> = {
  Dues: { ...desk, path: 'dues', title: 'Dues', list: true, screen: DuesScreen },
  Collect: { ...desk, path: 'collect/:id', title: 'Record collection', screen: CollectScreen },
  Receipt: { ...desk, path: 'receipts/:id', title: 'Receipt', screen: ReceiptScreen },
  ReceiptPdf: { ...desk, path: 'receipts/:id/pdf', title: 'Receipt', screen: ReceiptPdfScreen },
  Cheques: { ...desk, path: 'cheques', title: 'Cheques', screen: ChequesScreen },
  Cash: { ...desk, path: 'cash', title: 'Cash in hand', screen: CashScreen },
  Handovers: { ...owner, path: 'handovers', title: 'Handovers', screen: HandoversScreen },
  Unapplied: { ...owner, path: 'unapplied', title: 'Money not applied', screen: UnappliedScreen },
  Collections: {
    path: 'collections',
    title: 'Collections',
    ability: 'seeAccounts',
    screen: CollectionsScreen,
  },
};
