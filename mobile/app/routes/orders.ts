import type { Routes } from '@/types/route';
import { AlertScreen } from '../(details)/AlertScreen';
import { BenchScreen } from '../(details)/BenchScreen';
import { OrderScreen } from '../(details)/OrderScreen';
import { QualityCheckScreen } from '../(details)/QualityCheckScreen';
import { ResultsScreen } from '../(details)/ResultsScreen';
import { OrdersScreen } from '../(tabs)/OrdersScreen';

export type OrdersParams = {
  Orders: { date?: string; stage?: string; view?: string } | undefined;
  Order: { id: string };
  QualityCheck: { id: string };
  Results: { id: string };
  Alert: { id: string };
  Bench: undefined;
};

export const ordersRoutes: Routes<OrdersParams> = {
  Orders: { path: 'orders', title: 'Orders', ability: 'seeWork', list: true, screen: OrdersScreen },
  Order: { path: 'orders/:id', title: 'Order', ability: 'seeWork', screen: OrderScreen },
  QualityCheck: {
    path: 'orders/:id/quality',
    title: 'Verify quality',
    ability: 'runPipeline',
    screen: QualityCheckScreen,
  },
  Results: {
    path: 'orders/:id/results',
    title: 'Results',
    ability: 'runPipeline',
    screen: ResultsScreen,
  },
  Alert: { path: 'alerts/:id', title: 'Alert', ability: 'seeWork', screen: AlertScreen },
  Bench: { path: 'bench', title: 'Bench', ability: 'runPipeline', list: true, screen: BenchScreen },
};
