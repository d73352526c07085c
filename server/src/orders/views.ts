import type { OrderView } from '@vialdesk/domain/pipeline/terms';
import { sql, type SQL } from 'drizzle-orm';
import { isOpen, orders } from '../db/tables/orders';

const today = sql.placeholder('today');
const unfinished = sql`${orders.stage} <> 'done' and ${orders.cancelledAt} is null`;
const untouched = sql`${orders.sampleStatus} = 'awaiting' and ${orders.attempt} = 1`;

/** Every view lies within the lab's open orders, which have a small index of their own. */
export const openInLab = sql`${orders.labId} = ${sql.placeholder('labId')} and ${isOpen}`;

/** The domain's `inView`, asked of `openInLab`. They take the placeholders `today` and `now`. */
export const viewConditions: Record<OrderView, SQL> = {
  bench: sql`true`,
  earlier: sql`${unfinished} and ${today} not in (${orders.acceptedOn}, ${orders.slotOn})
    and not (${orders.slotOn} > ${today} and ${untouched})`,
  recollect: sql`${unfinished} and json_array_length(${orders.redraw}) > 0`,
  reissue: sql`${orders.reportStatus} in ('outdated', 'withdrawn')`,
  late: sql`${unfinished} and (${orders.breached} or ${orders.tatDueAt} < ${sql.placeholder('now')})`,
  expected: sql`${unfinished} and ${untouched} and ${orders.slotOn} = ${today}`,
};

/** The domain's `urgencyOf`. */
export const urgency = sql`
  case when ${orders.hasOpenPanic} then 0 when ${orders.tatDueAt} is not null then 1 else 2 end,
  coalesce(${orders.tatDueAt}, ${orders.slotStart}), ${orders.id}`;

const listedInLab = sql`${orders.labId} = ${sql.placeholder('labId')} and ${orders.cancelledAt} is null`;
const dayStart = sql`${sql.placeholder('dayStart')}::timestamptz`;

/** The two halves of the domain's `onDay`, each with its index. They take `day` and `dayStart`. */
export const acceptedThatDay = sql`${listedInLab}
  and ${orders.acceptedAt} >= ${dayStart} and ${orders.acceptedAt} < ${dayStart} + interval '24 hours'`;
export const onlySlottedThatDay = sql`${listedInLab}
  and ${orders.slotOn} = ${sql.placeholder('day')} and ${orders.slotOn} <> ${orders.acceptedOn}`;
