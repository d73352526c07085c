import { inspectPdf } from './documents/inspect';
import { drawLabels } from './reports/drawing/labels';
import { drawReport } from './reports/drawing/report';

/** Everything that reads or draws a PDF. It runs on a worker thread, so no request waits for it. */
const jobs = {
  inspect: inspectPdf,
  labels: drawLabels,
  report: drawReport,
};

export type Jobs = typeof jobs;

export default function runJob(task: { job: keyof Jobs; input: never }): Promise<unknown> {
  return jobs[task.job](task.input);
}
