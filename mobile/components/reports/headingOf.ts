import { patientLine } from '@vialdesk/domain/bookings/patient';
import type { Order } from '@vialdesk/domain/contracts/orders';

export function headingOf(order: Order, what: string): { title: string; subtitle: string } {
  return { title: patientLine(order), subtitle: `${order.id} · ${what}` };
}
