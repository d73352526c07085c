import type { Routes } from '@/types/route';
import { Unbuilt } from './Unbuilt';

export type OrdersParams = {
  Orders: { date?: string; stage?: string; view?: string } | undefined;
  Order: { id: string };
  QualityCheck: { id: string };
  Results: { id: string };
  Alert: { id: string };
  Bench: undefined;
};

export const ordersRoutes: Routes<OrdersParams> = {
  Orders: { path: 'orders', title: 'Orders', ability: 'seeWork', list: true, screen: Unbuilt },
  Order: { path: 'orders/:id', title: 'Order', ability: 'seeWork', screen: Unbuilt },
  QualityCheck: {
    path: 'orders/:id/quality',
    title: 'Verify quality',
    ability: 'runPipeline',
    screen: Unbuilt,
  },
  Results: {
    path: 'orders/:id/results',
    title: 'Results',
    ability: 'runPipeline',
    screen: Unbuilt,
  },
  Alert: { path: 'alerts/:id', title: 'Alert', ability: 'seeWork', screen: Unbuilt },
  Bench: { path: 'bench', title: 'Bench', ability: 'runPipeline', list: true, screen: Unbuilt },
};
