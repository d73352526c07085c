import type { ScreenName, ScreenParams } from '@/types/navigation';
import type { Routes } from '@/types/route';
import { accountsRoutes } from './accounts';
import { booksRoutes } from './books';
import { duesRoutes } from './dues';
import { homesRoutes } from './homes';
import { ordersRoutes } from './orders';
import { reportsRoutes } from './reports';
import { syncRoutes } from './sync';

export const routes: Routes<ScreenParams> = {
  ...accountsRoutes,
  ...booksRoutes,
  ...duesRoutes,
  ...homesRoutes,
  ...ordersRoutes,
  ...reportsRoutes,
  ...syncRoutes,
};

export const screenNames = Object.keys(routes) as ScreenName[];
