import { LabelsScreen } from '@/app/(details)/LabelsScreen';
import { ReportViewScreen } from '@/app/(details)/ReportViewScreen';
import { ReportScreen } from '@/app/(details)/ReportScreen';
import type { Routes } from '@/types/route';

export type ReportsParams = {
  Report: { id: string };
  ReportView: { id: string; version: string };
  Labels: { id: string };
};

export const reportsRoutes: Routes<ReportsParams> = {
  Report: {
    path: 'orders/:id/report',
    title: 'Report',
    ability: 'runPipeline',
    screen: ReportScreen,
  },
  ReportView: {
    path: 'orders/:id/report/:version',
    title: 'View report',
    ability: 'seeWork',
    screen: ReportViewScreen,
  },
  Labels: { path: 'orders/:id/labels', title: 'Labels', ability: 'seeWork', screen: LabelsScreen },
};
