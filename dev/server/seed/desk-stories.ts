import { dayOf, plusDays } from '@vialdesk/domain/calendar';
import { confirmHandover, getDrawer, handOver } from '@vialdesk/domain/contracts/cash';
import { listCheques, markCheque } from '@vialdesk/domain/contracts/cheques';
import type { Order } from '@vialdesk/domain/contracts/orders';
import { recordPayment, recordUnapplied } from '@vialdesk/domain/contracts/payments';
import { exceeds, minus, toAmount } from '@vialdesk/domain/money/amount';
import { minutesInDay } from 'date-fns/constants';
import type { Caller } from '../caller';
import type { Acts, Scene } from './story';

export type Paying = 'in full' | 'half' | 'nothing' | 'twice' | 'to the owner' | ChequeFate;
type ChequeFate = 'cheque' | 'post-dated cheque' | 'bouncing cheque';

async function* payByCheque(scene: Scene, order: Order, fate: ChequeFate): Acts {
  const [desk] = scene.desks;
  const chequeNo = `00${scene.chance.whole(1000, 9999)}`;
  await desk(recordPayment, {
    body: {
      orderId: order.id,
      amount: order.amount,
      method: 'cheque',
      reference: 'Canara Bank',
      chequeNo,
      chequeDate: plusDays(dayOf(scene.clock.now()), fate === 'post-dated cheque' ? 7 : 0),
    },
  });
  if (fate === 'post-dated cheque') return;

  yield 2 * minutesInDay;
  const { items } = await desk(listCheques, { query: {} });
  const params = { id: items.find((cheque) => cheque.chequeNo === chequeNo)!.id };
  await desk(markCheque, { params, body: { mark: 'deposited' } });
  yield 2 * minutesInDay;
  await desk(markCheque, {
    params,
    body: fate === 'cheque' ? { mark: 'cleared' } : { mark: 'bounced', note: 'Funds insufficient' },
  });
}

export async function* pay(scene: Scene, order: Order, paying: Paying): Acts {
  const { chance, desks } = scene;
  if (paying === 'nothing' || order.paid === order.amount) return;
  if (paying === 'to the owner') {
    const body = { orderId: order.id, amount: order.amount, method: 'cash' } as const;
    return void (await scene.owner(recordPayment, { body }));
  }
  if (paying !== 'in full' && paying !== 'half' && paying !== 'twice') {
    return yield* payByCheque(scene, order, paying);
  }

  const orderId = order.id;
  const amount = paying === 'half' ? toAmount(Number(order.amount) / 2) : order.amount;
  const tender = chance.pick([
    { method: 'cash' },
    { method: 'cash' },
    { method: 'upi', reference: String(chance.whole(7e11, 8e11)) },
    { method: 'upi', reference: String(chance.whole(6e11, 7e11)) },
    { method: 'card', reference: String(chance.whole(1e5, 9e5)), cardLast4: '4242' },
  ] as const);
  await chance.pick(desks)(recordPayment, { body: { orderId, amount, ...tender } });

  if (paying === 'twice') {
    await desks[1](recordUnapplied, {
      body: {
        orders: [{ orderId, amount }],
        tenders: [{ method: 'cash', amount }],
        refusal: `${orderId} is already paid in full.`,
      },
    });
  }
}

/** Someone hands their cash over in the evening, and the owner confirms it a day later. */
export async function* closeDrawer({ owner, chance }: Scene, holder: Caller): Acts {
  const { cash, receipts } = await holder(getDrawer, {});
  if (receipts === 0) return;
  const short = exceeds(cash, '50.00') && chance.happens(0.1);
  const { id } = await holder(handOver, {
    body: short
      ? { countedCash: minus(cash, '50.00'), note: 'Gave the wrong change once' }
      : { countedCash: cash },
  });
  if (holder === owner) return;
  yield minutesInDay;
  await owner(confirmHandover, { params: { id }, body: {} });
}
