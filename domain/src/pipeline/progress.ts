import type { OrderSummary } from '../contracts/orders';
import { stepLabels, type SampleStatus, type Stage, type Step } from './terms';

const positions = ['awaiting', 'received', 'verified', 'processing', 'qc', 'done'] as const;
type Position = (typeof positions)[number];

const positionLabels: Record<Position, string> = {
  awaiting: 'Awaiting sample',
  received: 'Sample received',
  verified: 'Quality passed',
  processing: 'Processing',
  qc: 'Report pending',
  done: 'Report ready',
};

interface Place {
  stage: Stage;
  sampleStatus: SampleStatus;
}

export const transitions: Record<Step, { from: Position[]; to: Place }> = {
  receive: { from: ['awaiting'], to: { stage: 'received', sampleStatus: 'received' } },
  verify: { from: ['received'], to: { stage: 'received', sampleStatus: 'verified' } },
  reject: {
    from: ['received', 'verified', 'processing'],
    to: { stage: 'received', sampleStatus: 'awaiting' },
  },
  no_redraw: { from: ['awaiting'], to: { stage: 'received', sampleStatus: 'awaiting' } },
  start: { from: ['verified'], to: { stage: 'processing', sampleStatus: 'verified' } },
  complete_qc: { from: ['processing'], to: { stage: 'qc', sampleStatus: 'verified' } },
};

type Progress = Place & Pick<OrderSummary, 'cancelledAt' | 'redraw' | 'reportStatus'>;

export function positionOf({ stage, sampleStatus }: Place): Position {
  return stage === 'received' ? sampleStatus : stage;
}

export function isPastQc({ stage }: Pick<Place, 'stage'>): boolean {
  return stage === 'qc' || stage === 'done';
}

export function needsNewReport({ reportStatus }: Pick<Progress, 'reportStatus'>): boolean {
  return reportStatus === 'outdated' || reportStatus === 'withdrawn';
}

export function statusLabel(order: Progress): string {
  if (order.cancelledAt) return 'Cancelled';
  if (order.redraw.length > 0) return 'Recollect';
  return needsNewReport(order) ? `Report ${order.reportStatus}` : positionLabels[positionOf(order)];
}

export function canTake(order: Progress, step: Step): boolean {
  if (order.cancelledAt || (step === 'no_redraw' && order.redraw.length === 0)) return false;
  return transitions[step].from.includes(positionOf(order));
}

export interface NextAction {
  action: Step | 'report';
  label: string;
}

const FORWARD: Step[] = ['receive', 'verify', 'start', 'complete_qc'];

export function nextAction(order: Progress): NextAction | null {
  const step = FORWARD.find((forward) => canTake(order, forward));
  if (step) return { action: step, label: stepLabels[step] };
  if (order.stage === 'qc') return { action: 'report', label: 'Upload report' };
  return needsNewReport(order) ? { action: 'report', label: 'Replace report' } : null;
}

interface TrackerStop {
  label: string;
  state: 'done' | 'current' | 'ahead';
}

export function trackerOf(order: Progress): TrackerStop[] {
  const behind = positions.indexOf(needsNewReport(order) ? 'qc' : positionOf(order));
  return ['Received', 'Verified', 'Processing', 'QC', 'Report'].map((label, place) => {
    if (place < behind) return { label, state: 'done' };
    return { label, state: place === behind && !order.cancelledAt ? 'current' : 'ahead' };
  });
}

/** Moves a list row on by a queued step, where the whole order is not at hand. */
export function advanceSummary<O extends Progress>(order: O, step: Step): O {
  if (!canTake(order, step)) return order;
  return { ...order, ...transitions[step].to, redraw: step === 'reject' ? ['Sample'] : [] };
}
