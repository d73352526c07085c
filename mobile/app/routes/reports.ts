import type { Routes } from '@/types/route';
import { Unbuilt } from './Unbuilt';

export type ReportsParams = {
  Report: { id: string };
  ReportView: { id: string; version: string };
  Labels: { id: string };
};

export const reportsRoutes: Routes<ReportsParams> = {
  Report: { path: 'orders/:id/report', title: 'Report', ability: 'runPipeline', screen: Unbuilt },
  ReportView: {
    path: 'orders/:id/report/:version',
    title: 'View report',
    ability: 'seeWork',
    screen: Unbuilt,
  },
  Labels: { path: 'orders/:id/labels', title: 'Labels', ability: 'seeWork', screen: Unbuilt },
};
