import { alertRoutes } from './alerts/routes';
import { escalatePanics, raiseBreaches } from './alerts/sweeps';
import { auditRoutes } from './audit/routes';
import { clearExpiredCodes } from './auth/codes';
import { clearSpentLimits } from './auth/limits';
import { authRoutes } from './auth/routes';
import { clearExpiredSessions } from './auth/sessions';
import { bookingRoutes } from './bookings/routes';
import { expireBookings, remindOfBookings } from './bookings/sweeps';
import { cashRoutes } from './cash/routes';
import { chequeRoutes } from './cheques/routes';
import type { Deps } from './deps';
import { announceFieldDisposals, takeFieldPhotos } from './disposals/field-tool';
import { disposalRoutes } from './disposals/routes';
import { duesRoutes } from './dues/routes';
import { homeRoutes } from './home/routes';
import type { Api } from './http/api';
import { clearOldAnswers } from './http/idempotency';
import { labRoutes } from './labs/routes';
import { ledgerRoutes } from './ledger/routes';
import { liveRoutes } from './live/routes';
import { clearUndeliverableMail, sendQueuedMail } from './mail/queue';
import { mediaRoutes } from './media/routes';
import { clearAbandonedFiles } from './media/staging';
import { clearOldNotifications } from './notifications/feed';
import { notificationRoutes } from './notifications/routes';
import { orderRoutes } from './orders/routes';
import { paymentRoutes } from './payments/routes';
import { pipelineRoutes } from './pipeline/routes';
import { qualityRoutes } from './quality/routes';
import { reportRoutes } from './reports/routes';
import { settlementRoutes } from './settlements/routes';
import { staffRoutes } from './staff/routes';

type Routes = (api: Api, deps: Deps) => void;

/** Safe to run on several servers at once. */
export type Sweep = (deps: Deps) => Promise<void>;

export const featureRoutes: Routes[] = [
  notificationRoutes,
  authRoutes,
  staffRoutes,
  labRoutes,
  auditRoutes,
  liveRoutes,
  bookingRoutes,
  orderRoutes,
  pipelineRoutes,
  alertRoutes,
  duesRoutes,
  paymentRoutes,
  chequeRoutes,
  cashRoutes,
  reportRoutes,
  qualityRoutes,
  settlementRoutes,
  disposalRoutes,
  mediaRoutes,
  ledgerRoutes,
  homeRoutes,
];

/** Whatever happens because a moment has passed. Each runs once a second. */
export const deadlineSweeps: Sweep[] = [
  sendQueuedMail,
  expireBookings,
  remindOfBookings,
  raiseBreaches,
  escalatePanics,
  takeFieldPhotos,
  announceFieldDisposals,
];

/** Clearing away what is spent. Each runs once an hour. */
export const tidySweeps: Sweep[] = [
  clearOldAnswers,
  clearAbandonedFiles,
  clearOldNotifications,
  clearUndeliverableMail,
  clearExpiredCodes,
  clearExpiredSessions,
  clearSpentLimits,
];
