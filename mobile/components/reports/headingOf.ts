import { ageAndSex, patientLine } from '@vialdesk/domain/bookings/patient';
import type { Order } from '@vialdesk/domain/contracts/orders';

/** A small phone cuts a longer name short, and with it whatever follows. */
const SHORT_NAME = 16;

export function headingOf(order: Order, what: string): { title: string; subtitle: string } {
  const { id, patientName } = order;
  if (patientName.length <= SHORT_NAME) {
    return { title: patientLine(order), subtitle: `${id} · ${what}` };
  }
  return { title: patientName, subtitle: [ageAndSex(order), id, what].filter(Boolean).join(' · ') };
}
