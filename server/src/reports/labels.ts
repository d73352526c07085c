import { ageAndSex } from '@vialdesk/domain/bookings/patient';
import { formatDay } from '@vialdesk/domain/calendar';
import { downloadLabels } from '@vialdesk/domain/contracts/labels';
import type { Link } from '@vialdesk/domain/contracts/media';
import { capLabels, capOf } from '@vialdesk/domain/pipeline/tubes';
import { notFound } from '@vialdesk/domain/refusal';
import { and, eq, inArray } from 'drizzle-orm';
import type { Db } from '../db/database';
import { orders } from '../db/tables/orders';
import type { Deps } from '../deps';
import { findLab } from '../labs/queries';
import { signLink, type Download } from '../media/links';
import type { TubeLabel } from './drawing/labels';

/** In the order asked for, which is the order of the tubes in the rack. */
async function listLabels(db: Db, labId: string, ids: string[]): Promise<TubeLabel[]> {
  const { id, patientName, patientAge, patientSex, slotOn, tubes } = orders;
  const rows = await db
    .select({ id, patientName, patientAge, patientSex, slotOn, tubes })
    .from(orders)
    .where(and(eq(orders.labId, labId), inArray(id, ids)));

  return ids.flatMap((wanted) => {
    const order = rows.find((row) => row.id === wanted);
    if (!order) throw notFound('Order');
    return order.tubes.map(({ barcode, specimen, testCodes, reason }) => {
      const cap = capOf(specimen);
      return {
        barcode,
        patientName: order.patientName.replace(/\s+/g, ' '),
        ageAndSex: ageAndSex(order),
        // A tube that is drawn again is not from the day of the slot.
        day: reason ? 'Redraw' : formatDay(order.slotOn),
        specimen: cap === 'unknown' ? specimen : `${specimen} · ${capLabels[cap]}`,
        tests: testCodes.join(', '),
      };
    });
  });
}

export async function linkToLabels(deps: Deps, labId: string, ids: string[]): Promise<Link> {
  await listLabels(deps.db, labId, ids);
  return signLink(deps, downloadLabels, { labId, orders: ids.join(',') });
}

export async function printLabels(
  { db, clock, documents }: Deps,
  labId: string,
  ids: string[],
): Promise<Download> {
  const [lab, labels] = await Promise.all([findLab(db, labId), listLabels(db, labId, ids)]);
  const content = await documents.run('labels', { labName: lab.name, at: clock(), labels });
  return { name: 'Labels.pdf', content };
}
