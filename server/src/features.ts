import { homeRoutes } from './home/routes';
import { ledgerRoutes } from './ledger/routes';
import { mediaRoutes } from './media/routes';
import { announceFieldDisposals } from './disposals/field-tool';
import { takeFieldPhotos } from './disposals/field-tool';
import { disposalRoutes } from './disposals/routes';
import { settlementRoutes } from './settlements/routes';
import { qualityRoutes } from './quality/routes';
import { reportRoutes } from './reports/routes';
import { cashRoutes } from './cash/routes';
import { chequeRoutes } from './cheques/routes';
import { paymentRoutes } from './payments/routes';
import { duesRoutes } from './dues/routes';
import { escalatePanics } from './alerts/sweeps';
import { raiseBreaches } from './alerts/sweeps';
import { remindOfBookings } from './bookings/sweeps';
import { expireBookings } from './bookings/sweeps';
import { alertRoutes } from './alerts/routes';
import { pipelineRoutes } from './pipeline/routes';
import { orderRoutes } from './orders/routes';
import { bookingRoutes } from './bookings/routes';
import { liveRoutes } from './live/routes';
import { clearSpentLimits } from './auth/limits';
import { clearExpiredSessions } from './auth/sessions';
import { clearExpiredCodes } from './auth/codes';
import { clearUndeliverableMail } from './mail/queue';
import { sendQueuedMail } from './mail/queue';
import { auditRoutes } from './audit/routes';
import { labRoutes } from './labs/routes';
import { staffRoutes } from './staff/routes';
import { authRoutes } from './auth/routes';
import { clearOldNotifications } from './notifications/feed';
import { notificationRoutes } from './notifications/routes';
import { clearAbandonedFiles } from './media/staging';
import type { Deps } from './deps';
import type { Api } from './http/api';
import { clearOldAnswers } from './http/idempotency';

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
  // routes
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
  // deadlines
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
  // tidy
];
