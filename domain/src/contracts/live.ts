import { z } from 'zod';
import { endpoint } from './endpoint';

export const topics = [
  'bookings',
  'orders',
  'alerts',
  'money',
  'disposals',
  'notifications',
  'staff',
  'lab',
] as const;
export type Topic = (typeof topics)[number];

/**
 * Says what to fetch again and never carries the data. `id` is the record's, or the staff
 * member's for `notifications`, which reaches only that person.
 */
export const changeSchema = z.object({ topic: z.enum(topics), id: z.string().optional() });
export type Change = z.infer<typeof changeSchema>;

/** A stream that stays silent for much longer than this is dead. */
export const PING_SECONDS = 15;

export const streamEvents = endpoint({
  method: 'get',
  path: '/events',
  summary:
    "The lab's changes as server-sent events: `change` names what to fetch again, `resync` " +
    '(sent first, and after any gap) asks for everything, and `ping` shows the stream is alive',
  access: 'seeWork',
  file: 'text/event-stream',
});
