import { rolesThatCan, type Role } from '../permissions';

/** What a staff member can switch off. Panic values are in no group, so they always arrive. */
export const toggleGroups = ['bookings', 'orders', 'breaches', 'money', 'disposals'] as const;
export type ToggleGroup = (typeof toggleGroups)[number];

export const toggleGroupLabels: Record<ToggleGroup, string> = {
  bookings: 'New and expiring bookings',
  orders: 'Order status changes',
  breaches: 'Turnaround breaches',
  money: 'Payouts and cash',
  disposals: 'Disposal requests',
};

export const targetTypes = [
  'booking',
  'order',
  'alert',
  'settlement',
  'cheque',
  'unapplied',
  'handover',
  'cash',
  'disposal',
] as const;
export type TargetType = (typeof targetTypes)[number];

interface KindRule {
  /** Safe on a lock screen: it names no patient and no value. */
  headline: string;
  roles: readonly Role[];
  group: ToggleGroup | null;
  targetType: TargetType;
  /** Stays at the top of the feed until it is read or dealt with. */
  urgent?: true;
  /** Kinds that share a thread replace each other, so a record takes one row of the feed. */
  thread?: string;
}

const desk = rolesThatCan('answerBookings');
const bench = rolesThatCan('runPipeline');
const booking = {
  roles: desk,
  group: 'bookings',
  targetType: 'booking',
  thread: 'booking',
} as const;
const status = { group: 'orders', targetType: 'order', thread: 'status' } as const;
const money = { roles: rolesThatCan('correctAccounts'), group: 'money' } as const;
const panic = { group: null, targetType: 'alert', thread: 'panic', urgent: true } as const;
const payout = { ...money, targetType: 'settlement', thread: 'payout' } as const;

const rules = {
  booking_new: { ...booking, headline: 'New booking' },
  booking_expiring: { ...booking, headline: 'Booking about to expire', urgent: true },
  booking_expired: { ...booking, headline: 'Booking expired' },
  order_new: { ...status, headline: 'New order', roles: ['technician'] },
  order_status: { ...status, headline: 'Order status changed', roles: desk },
  recollect: { ...status, headline: 'Sample to collect again', roles: desk, urgent: true },
  report_ready: { ...status, headline: 'Report ready', roles: desk },
  report_withdrawn: {
    ...status,
    headline: 'Report needs replacing',
    roles: rolesThatCan('seeWork'),
    urgent: true,
  },
  result_conflict: {
    headline: 'Two values for one result',
    roles: bench,
    group: 'orders',
    targetType: 'order',
    urgent: true,
  },
  tat_breach: {
    headline: 'Turnaround time passed',
    roles: bench,
    group: 'breaches',
    targetType: 'order',
    urgent: true,
  },
  panic: { ...panic, headline: 'Panic value', roles: bench },
  panic_overdue: { ...panic, headline: 'Panic value still open', roles: ['owner'] },
  payout: { ...payout, headline: 'Payout update' },
  payout_failed: { ...payout, headline: 'Payout failed', urgent: true },
  cheque_bounced: { ...money, headline: 'Cheque bounced', targetType: 'cheque', urgent: true },
  money_unapplied: {
    ...money,
    headline: 'Money taken, not applied',
    targetType: 'unapplied',
    urgent: true,
  },
  handover: { ...money, headline: 'Cash handover to confirm', targetType: 'handover' },
  handover_confirmed: {
    ...money,
    headline: 'Cash handover confirmed',
    roles: rolesThatCan('collectDues'),
    targetType: 'cash',
  },
  disposal: {
    headline: 'New disposal request',
    roles: rolesThatCan('decideDisposals'),
    group: 'disposals',
    targetType: 'disposal',
  },
} satisfies Record<string, KindRule>;

export type NotificationKind = keyof typeof rules;
export const kindRules: Record<NotificationKind, KindRule> = rules;
export const notificationKinds = Object.keys(rules) as [NotificationKind, ...NotificationKind[]];

export function threadOf(kind: NotificationKind): string {
  return kindRules[kind].thread ?? kind;
}

/** The switches that make a difference to this role. */
export function toggleGroupsFor(role: Role): ToggleGroup[] {
  const received = Object.values(kindRules).filter((rule) => rule.roles.includes(role));
  return toggleGroups.filter((group) => received.some((rule) => rule.group === group));
}
