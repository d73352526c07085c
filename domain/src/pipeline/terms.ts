export const stages = ['received', 'processing', 'qc', 'done'] as const;
export type Stage = (typeof stages)[number];

export const stageLabels: Record<Stage, string> = {
  received: 'Received',
  processing: 'Processing',
  qc: 'QC',
  done: 'Done',
};

export const sampleStatuses = ['awaiting', 'received', 'verified'] as const;
export type SampleStatus = (typeof sampleStatuses)[number];

export const steps = ['receive', 'verify', 'reject', 'no_redraw', 'start', 'complete_qc'] as const;
export type Step = (typeof steps)[number];

export const stepLabels: Record<Step, string> = {
  receive: 'Receive sample',
  verify: 'Verify quality',
  reject: 'Reject sample',
  no_redraw: 'Go on without a redraw',
  start: 'Start processing',
  complete_qc: 'Complete QC',
};

export const eventKinds = [
  'accept',
  ...steps,
  'result_voided',
  'result_changed',
  'result_conflict',
  'result_corrected',
  'report_uploaded',
  'report_released',
  'report_replaced',
  'report_withdrawn',
  'cancel',
] as const;
export type EventKind = (typeof eventKinds)[number];

export const eventLabels: Record<EventKind, string> = {
  accept: 'Booking accepted',
  receive: 'Sample received',
  verify: 'Quality passed',
  reject: 'Sample rejected',
  no_redraw: 'No redraw',
  start: 'Processing started',
  complete_qc: 'QC completed',
  result_voided: 'Value voided',
  result_changed: 'Value changed',
  result_conflict: 'Second value entered',
  result_corrected: 'Value corrected',
  report_uploaded: 'Report uploaded',
  report_released: 'Report released',
  report_replaced: 'Report replaced',
  report_withdrawn: 'Report withdrawn',
  cancel: 'Order cancelled',
};

export const tubeStatuses = ['awaiting', 'received', 'passed', 'rejected', 'dropped'] as const;
export type TubeStatus = (typeof tubeStatuses)[number];

export const tubeStatusLabels: Record<TubeStatus, string> = {
  awaiting: 'Awaited',
  received: 'Received',
  passed: 'Passed',
  rejected: 'Recollect',
  dropped: 'Not redrawn',
};

export const rejectionReasons = [
  'haemolysed',
  'clotted',
  'insufficient',
  'wrong_container',
  'mislabelled',
  'leaked',
  'contaminated',
  'temperature',
  'too_old',
  'other',
] as const;
export type RejectionReason = (typeof rejectionReasons)[number];

export const rejectionReasonLabels: Record<RejectionReason, string> = {
  haemolysed: 'Haemolysed',
  clotted: 'Clotted',
  insufficient: 'Insufficient quantity',
  wrong_container: 'Wrong container',
  mislabelled: 'Mislabelled',
  leaked: 'Leaked',
  contaminated: 'Contaminated',
  temperature: 'Wrong temperature',
  too_old: 'Too old',
  other: 'Other',
};

export const orderViews = ['bench', 'earlier', 'recollect', 'reissue', 'late', 'expected'] as const;
export type OrderView = (typeof orderViews)[number];

export const orderViewLabels: Record<OrderView, string> = {
  bench: 'Bench',
  earlier: 'Unfinished from earlier days',
  recollect: 'Awaiting recollection',
  reissue: 'Reports to replace',
  late: 'Past turnaround time',
  expected: 'Expected today',
};

export const alertKinds = ['tat_breach', 'panic'] as const;
export type AlertKind = (typeof alertKinds)[number];

export const alertKindLabels: Record<AlertKind, string> = {
  tat_breach: 'Past turnaround time',
  panic: 'Panic',
};

/** Each closes a panic alert, except `no_answer`. */
export const callOutcomes = ['informed', 'no_answer', 'entry_error', 'sample_rejected'] as const;
export type CallOutcome = (typeof callOutcomes)[number];

export const callOutcomeLabels: Record<CallOutcome, string> = {
  informed: 'Informed',
  no_answer: 'No answer',
  entry_error: 'Entry error',
  sample_rejected: 'Sample rejected',
};
