import { randomUUID } from 'node:crypto';
import { logCall } from '@vialdesk/domain/contracts/alerts';
import { acceptBooking, putBooking, rejectBooking } from '@vialdesk/domain/contracts/bookings';
import { cancelOrder } from '@vialdesk/domain/contracts/cancellation';
import {
  saveResults,
  takeStep,
  type Order,
  type StepCommand,
} from '@vialdesk/domain/contracts/orders';
import { generateReport, withdrawReport } from '@vialdesk/domain/contracts/reports';
import type { Caller } from '../caller';
import { pay, type Paying } from './desk-stories';
import { plausibleValue } from './parameters';
import { inventBooking } from './patients';
import type { Acts, Scene } from './story';

/** How one visit differs from an ordinary one. */
export interface Plot {
  patient?: string;
  tests?: string[];
  answer?: 'none' | 'reject';
  prepaid?: boolean;
  pays?: Paying;
  stopsAt?: 'awaiting' | 'received' | 'recollect' | 'verified' | 'processing' | 'qc';
  twist?: 'no-show' | 'bad sample' | 'panic' | 'correction' | 'withdrawal';
}

async function* book(scene: Scene, plot: Plot): Acts<Order | undefined> {
  const { network, desks, chance, clock } = scene;
  const params = { id: randomUUID() };
  const offer = inventBooking(chance, clock.now().getTime(), plot.patient, plot.tests);
  await network(putBooking, {
    params,
    body: { ...offer, prepaid: plot.prepaid ? offer.amount : 0 },
  });
  if (plot.answer === 'none') {
    yield 16;
    return void (await scene.sweep());
  }
  yield chance.between(1, 4);
  if (plot.answer !== 'reject') return chance.pick(desks)(acceptBooking, { params });
  await desks[0](rejectBooking, { params, body: { reason: 'slot_unavailable' } });
}

async function* analyse(scene: Scene, technician: Caller, order: Order, plot: Plot): Acts {
  const params = { id: order.id };
  const rows = new Map(order.tests.flatMap((test) => test.params).map((row) => [row.key, row]));
  const results = [...rows].map(([paramKey, param]) => ({
    paramKey,
    value: plausibleValue(param, scene.chance),
  }));
  const panic = { paramKey: 'potassium', value: '6.9' };
  if (plot.stopsAt === 'processing' && plot.twist !== 'panic') return;

  await technician(saveResults, { params, body: { results } });
  if (plot.twist === 'panic') {
    await technician(saveResults, { params, body: { results: [panic] } });
    if (plot.stopsAt === 'processing') return;
    yield scene.chance.between(3, 9);
    const ackNote = 'Repeated with the same result';
    await technician(saveResults, { params, body: { results: [{ ...panic, ackNote }] } });
    await technician(logCall, {
      params,
      body: { ...panic, outcome: 'informed', whom: order.referrerName!, readBack: true },
    });
  }
  yield scene.chance.between(2, 45);
  await technician(takeStep, { params, body: { step: 'complete_qc' } });
  if (plot.stopsAt === 'qc') return;

  yield 5;
  await technician(generateReport, { params, body: {} });
  yield 20;
  if (plot.twist === 'withdrawal') {
    await technician(withdrawReport, {
      params,
      body: { reason: 'The analyser failed its control' },
    });
  } else if (plot.twist === 'correction') {
    const corrected = [{ paramKey: 'creatinine', value: '1.84' }];
    await technician(saveResults, { params, body: { results: corrected, reason: 'Typing error' } });
  }
}

/** A patient's visit, from the network's booking to the released report. */
export async function* visit(scene: Scene, plot: Plot): Acts {
  const order = yield* book(scene, plot);
  if (!order || plot.stopsAt === 'awaiting') return;
  const params = { id: order.id };
  const technician = scene.chance.pick(scene.technicians);
  const step = (body: StepCommand): Promise<Order> => technician(takeStep, { params, body });

  yield 50;
  if (plot.twist === 'no-show') {
    yield 300;
    return void (await scene.owner(cancelOrder, { params, body: { reason: 'Did not come' } }));
  }
  await step({ step: 'receive' });
  // A cheque takes days to clear and dues hold up nothing, so only the payment itself comes now.
  const payment = pay(scene, order, plot.pays ?? 'in full');
  const untilBanked = await payment.next();

  if (plot.twist === 'bad sample') {
    yield 5;
    const reason = scene.chance.pick([
      'haemolysed',
      'haemolysed',
      'clotted',
      'insufficient',
    ] as const);
    await step({ step: 'reject', reason });
    if (plot.stopsAt === 'recollect') return;
    yield 150;
    await step({ step: 'receive' });
  }
  if (plot.stopsAt === 'received') return;
  yield 6;
  await step({ step: 'verify' });
  if (plot.stopsAt === 'verified') return;
  yield 12;
  await step({ step: 'start' });
  yield 30;
  yield* analyse(scene, technician, order, plot);

  if (!untilBanked.done) {
    yield untilBanked.value;
    yield* payment;
  }
}
