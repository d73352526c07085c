import { inspectPdf } from './documents/inspect';
import { drawLabels } from './reports/drawing/labels';
import { rehearse } from './reports/drawing/rehearsal';
import { drawReport } from './reports/drawing/report';
import { drawReceipt } from './payments/receipt-pdf';

/** Everything that reads or draws a PDF. It runs on a worker thread, so no request waits for it. */
const jobs = {
  inspect: inspectPdf,
  receipt: drawReceipt,
  labels: drawLabels,
  report: drawReport,
  rehearse,
};

export type Jobs = typeof jobs;

export default function runJob(task: { job: keyof Jobs; input: never }): Promise<unknown> {
  return jobs[task.job](task.input);
}
