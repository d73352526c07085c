import { randomUUID } from 'node:crypto';
import { dayOf, plusDays } from '@vialdesk/domain/calendar';
import {
  addDisposalPhoto,
  decideDisposal,
  putDisposal,
} from '@vialdesk/domain/contracts/disposals';
import { listLedger } from '@vialdesk/domain/contracts/ledger';
import { putSettlement } from '@vialdesk/domain/contracts/settlements';
import { exceeds, sumOf, ZERO } from '@vialdesk/domain/money/amount';
import { minutesInDay } from 'date-fns/constants';
import sharp from 'sharp';
import { logins } from '../../logins';
import { SAMPLE_LAB_ID as labId } from './patients';
import type { Acts, Scene } from './story';

export const wastes = [
  {
    item: 'Used needles and lancets',
    quantity: '1.5',
    unit: 'kg',
    category: 'biohazard',
    reason: 'The sharps container is full',
  },
  {
    item: 'Glucose reagent',
    quantity: '4',
    unit: 'bottles',
    category: 'expired_reagent',
    reason: 'Past its expiry date',
  },
  {
    item: 'EDTA tubes',
    quantity: '40',
    unit: 'tubes',
    category: 'damaged_inventory',
    reason: 'The tray was crushed in transit',
  },
] as const;

/** A drawing of a labelled waste bin, standing in for the phlebotomist's photo. */
async function binPhoto(colour: string): Promise<Blob> {
  const drawing = `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="1200">
    <path d="M0 0h900v1200H0z" fill="#d9dde2"/><path d="M0 860h900v340H0z" fill="#aab0b8"/>
    <ellipse cx="450" cy="1010" rx="270" ry="40" fill="#8b929b"/>
    <path d="M210 380h480l-45 630H255z" fill="${colour}"/>
    <rect x="180" y="310" width="540" height="80" rx="20" fill="#39404a"/>
    <rect x="310" y="560" width="280" height="220" rx="12" fill="#fff"/>
    <path d="M350 620h200M350 670h200M350 720h120" stroke="#39404a" stroke-width="16"/></svg>`;
  return new Blob([new Uint8Array(await sharp(Buffer.from(drawing)).jpeg().toBuffer())]);
}

export async function* disposal(
  { network, owner }: Scene,
  waste: (typeof wastes)[number],
  fate: 'approved' | 'rejected' | 'pending' | 'no photo',
): Acts {
  const params = { id: randomUUID() };
  await network(putDisposal, {
    params,
    body: { ...waste, labId, requesterName: logins.notStaff.name },
  });
  if (fate === 'no photo') return;
  const photo = await binPhoto(waste.category === 'biohazard' ? '#f2c200' : '#2f6fb5');
  await network(addDisposalPhoto, { params }, photo);
  if (fate === 'pending') return;
  yield 180;
  const note = fate === 'rejected' ? 'Return these to the supplier for credit' : undefined;
  await owner(decideDisposal, { params, body: { decision: fate, note } });
}

/** The network's payout for the week that has just ended. */
export async function* payout({ network, owner, clock, chance }: Scene, fails: boolean): Acts {
  const to = plusDays(dayOf(clock.now()), -1);
  const from = plusDays(to, -6);
  const { items } = await owner(listLedger, { query: { from, to, limit: 200 } });
  const amount = sumOf(items.map((entry) => entry.net));
  if (!exceeds(amount, ZERO)) return;

  const params = { id: `payout-${to}` };
  const week = { labId, periodFrom: from, periodTo: to, amount };
  await network(putSettlement, { params, body: { ...week, status: 'scheduled' } });
  yield 3 * minutesInDay;
  await network(putSettlement, { params, body: { ...week, status: 'processing' } });
  yield 3 * minutesInDay;
  const paid = { bankRef: `NEFT${chance.whole(1e9, 9e9)}`, paidAt: clock.now().toISOString() };
  await network(putSettlement, {
    params,
    body: fails ? { ...week, status: 'failed' } : { ...week, ...paid, status: 'paid' },
  });
}
