import { glucose } from '../../support/catalogue';
import { disposalFields } from '../../support/disposals';
import { codeSentTo } from '../../support/lab';
import { card, cash, cheque, collection } from '../../support/money';
import { pdfSaying } from '../../support/pdfs';
import { send } from './operations';
import { PASSWORD } from './records';

// Spelt out here, and not taken from the domain's table, so that a slip there fails a test.
const OWNER = ['owner'];
const DESK = ['owner', 'frontdesk'];
const BENCH = ['owner', 'technician'];
const STAFF = ['owner', 'technician', 'frontdesk'];
const NETWORK = ['network'];
export const ANYONE = [...STAFF, 'network', 'nobody'];

/** A route that names no lab's record. `request` makes one that succeeds. */
const open = (who, request = () => ({})) => ({ who, request });
const posting = (who, body) => open(who, async (...given) => ({ body: await body(...given) }));
const putting = (body) =>
  open(NETWORK, (make) => ({ params: { id: crypto.randomUUID() }, body: body(make.lab) }));

/** A route whose request names a record of the lab. */
const naming = (who, request) => ({ who, request, namesRecord: true });
const about = (who, record, body) =>
  naming(who, async (...given) => ({ params: { id: (await record(...given)).id }, body }));

const newEmail = () => `${crypto.randomUUID()}@mail.example`;
const reason = { reason: 'Entered twice' };
const order = (upTo) => (make) => make.order(upTo);
const receipt = async (make) => ({ id: (await make.payment()).receiptNo });
const split = async (make) => collection([[await make.order(), '300']], cash('100'), card('200'));
const refreshToken = async (make) => ({ refreshToken: (await make.tokens()).refreshToken });
const hbsag = { key: 'hbsag', options: [{ value: 'Reactive', flag: 'high' }] };

/** Who may call each route, and a request for it. `person` is the staff member who will send it. */
export const routes = {
  'GET /health': open(ANYONE),
  'POST /auth/login': posting(ANYONE, async (make) => {
    const person = await make.colleague();
    await person.ok.post('/me/password', { password: PASSWORD });
    return { identifier: person.email, password: PASSWORD };
  }),
  'POST /auth/otp/request': posting(ANYONE, () => ({ identifier: newEmail() })),
  'POST /auth/otp/verify': posting(ANYONE, async ({ world: { anyone, mailbox }, lab }) => {
    const [identifier, seen] = [lab.technician.email, mailbox.messages.length];
    await anyone.ok.post('/auth/otp/request', { identifier });
    return { identifier, code: await codeSentTo(mailbox, identifier, seen) };
  }),
  'POST /auth/refresh': posting(ANYONE, refreshToken),
  'POST /auth/logout': posting(ANYONE, refreshToken),
  'GET /r/{code}': open(ANYONE, async (make) => ({ params: await make.reportCode() })),
  'GET /files/media/{purpose}/{key}': open(ANYONE, async (make) =>
    make.link(`/media/${(await make.report()).reportKey}`, 'purpose', 'key'),
  ),
  'GET /files/labels/{labId}/{orders}': open(ANYONE, async (make) =>
    make.link(`/labels?orders=${(await make.order()).id}`, 'labId', 'orders'),
  ),
  'GET /files/previews/{labId}/{staffId}/{id}': open(ANYONE, async (make) =>
    make.link(`/orders/${(await make.order('qc')).id}/report/preview`, 'labId', 'staffId', 'id'),
  ),
  'GET /files/receipts/{labId}/{id}': open(ANYONE, async (make) =>
    make.link(`/receipts/${encodeURIComponent((await receipt(make)).id)}/link`, 'labId', 'id'),
  ),

  'PUT /network/labs/{id}': putting(() => ({
    name: 'Lotus Labs',
    gstin: '29AAGCB7383J1Z4',
    stateCode: '29',
    commissionPct: '0.10',
    owner: { name: 'Lata Menon', email: newEmail() },
  })),
  'PUT /network/accounts/{id}': putting(() => ({ email: newEmail() })),
  'PUT /network/bookings/{id}': putting((lab) => ({
    labId: lab.id,
    type: 'center',
    patientName: 'Meera Iyer',
    patientPhoneMasked: '98XXXXXX21',
    tests: [{ ...glucose, params: [hbsag, ...glucose.params] }],
    slotStart: new Date().toISOString(),
    amount: '200.00',
  })),
  'GET /network/bookings/{id}': about(NETWORK, (make) => make.booking()),
  'PUT /network/disposals/{id}': putting(disposalFields),
  'PUT /network/settlements/{id}': putting((lab) => ({
    labId: lab.id,
    periodFrom: '2026-12-01',
    periodTo: '2026-12-07',
    amount: '5000.00',
    status: 'failed',
  })),

  'GET /me': open(STAFF),
  'PATCH /me': posting(STAFF, () => ({ pushToken: crypto.randomUUID() })),
  'GET /me/password': open(STAFF),
  'POST /me/password': posting(STAFF, () => ({ password: PASSWORD, currentPassword: PASSWORD })),
  'GET /home': open(STAFF),
  'GET /events': open(STAFF),
  'POST /writes/applied': posting(STAFF, () => ({ keys: [crypto.randomUUID()] })),
  'GET /notifications': open(STAFF),
  'GET /notifications/unread': open(STAFF),
  'POST /notifications/{id}/read': about(STAFF, (make, person) => make.notification(person)),
  'POST /notifications/read-all': open(STAFF),
  'GET /notifications/toggles': open(STAFF),
  'PATCH /notifications/toggles': posting(STAFF, () => ({ bookings: true })),

  'GET /bookings': open(STAFF),
  'GET /bookings/{id}': about(STAFF, (make) => make.booking()),
  'POST /bookings/{id}/accept': about(DESK, (make) => make.booking()),
  'POST /bookings/{id}/reject': about(DESK, (make) => make.booking(), { reason: 'other' }),

  'GET /orders': open(STAFF),
  'GET /open-orders': open(STAFF),
  'GET /order-counts': open(STAFF),
  'GET /orders/{id}': about(STAFF, order()),
  'GET /alerts': open(STAFF),
  'GET /alerts/{id}': about(STAFF, async (make) => (await make.panic()).alerts[0]),
  'GET /labels': naming(STAFF, async (make) => ({ query: { orders: (await make.order()).id } })),
  'GET /media/{key}': naming(STAFF, async (make) => ({
    params: { key: (await make.report()).reportKey },
  })),
  'POST /orders/{id}/steps': about(BENCH, order('received'), {
    step: 'reject',
    tubes: [{ number: 1, reason: 'clotted' }],
  }),
  'POST /orders/{id}/results': about(BENCH, order('processing'), {
    results: [{ paramKey: 'glucose', value: '620' }],
  }),
  'POST /orders/{id}/calls': about(BENCH, (make) => make.panic(), {
    paramKey: 'glucose',
    outcome: 'informed',
    whom: 'Dr Menon',
  }),
  'POST /orders/{id}/report': naming(BENCH, async (make) => ({
    params: { id: (await make.order('qc')).id },
    file: await pdfSaying('Meera Iyer'),
  })),
  'GET /orders/{id}/report/preview': about(BENCH, order('qc')),
  'POST /orders/{id}/report/generate': about(BENCH, order('qc')),
  'POST /orders/{id}/report/withdraw': about(BENCH, (make) => make.report(), reason),

  'GET /dues': open(DESK),
  'GET /balances': naming(DESK, async (make) => ({ query: { orderIds: (await make.order()).id } })),
  'POST /payments': naming(DESK, async (make) => ({
    body: { orderId: (await make.order()).id, ...cheque('300', -60) },
  })),
  'POST /collections': naming(DESK, async (make) => ({ body: await split(make) })),
  'POST /payments/reference-use': posting(DESK, async (make) => {
    const { method, reference } = await make.payment();
    return { method, reference };
  }),
  'GET /receipts/{id}': about(DESK, receipt),
  'GET /receipts/{id}/link': about(DESK, receipt),
  'GET /cheques': open(DESK),
  'POST /cheques/{id}/mark': about(DESK, (make) => make.cheque(), { mark: 'bounced' }),
  'GET /cash': open(DESK),
  'GET /handovers': open(DESK),
  'POST /handovers': naming(DESK, async (make, person) => ({
    body: { staffId: person.id, countedCash: (await make.drawer(person)).cash, note: 'Evening' },
  })),
  // Money that was taken never vanishes, even if its collector has since become a technician.
  'POST /unapplied': posting(STAFF, split),

  'GET /disposals': open(BENCH),
  'GET /disposals/{id}': about(BENCH, (make) => make.disposal()),
  'POST /disposals/{id}/decide': about(OWNER, (make) => make.disposal(), { decision: 'approved' }),
  'POST /disposals/{id}/photos': naming(['owner', 'network'], async (make) => ({
    params: { id: (await make.disposal()).id },
    file: await make.photo(),
  })),

  'GET /revenue': open(OWNER),
  'GET /revenue/days': open(OWNER),
  'GET /ledger': open(OWNER),
  'GET /gst': open(OWNER),
  'GET /settlements': open(OWNER),
  'GET /collections': open(OWNER),
  'GET /quality': open(OWNER),
  'GET /cash/holders': open(OWNER),
  'GET /unapplied': open(OWNER),
  'POST /unapplied/{id}/settle': naming(OWNER, async (make) => ({
    params: { id: (await make.unapplied()).id },
    body: { outcome: 'applied', orderId: (await make.order()).id },
  })),
  'POST /handovers/{id}/confirm': about(OWNER, (make) => make.handover(), { note: 'Counted' }),
  'POST /payments/{id}/reverse': about(OWNER, (make) => make.payment(), reason),
  'POST /cheques/{id}/reverse': about(OWNER, (make) => make.cheque('bounced')),
  'POST /orders/{id}/cancel': about(OWNER, order(), reason),
  'GET /staff': open(OWNER),
  'GET /staff/{id}': about(OWNER, (make) => make.lab.technician),
  'POST /staff': posting(OWNER, () => ({ name: 'Dev', role: 'frontdesk', email: newEmail() })),
  'PATCH /staff/{id}': about(OWNER, (make) => make.colleague(), { role: 'frontdesk' }),
  'PATCH /lab': posting(OWNER, () => ({ upiId: 'desk@okbank' })),
  'GET /lab/changes': open(OWNER),
};

/** Makes a write of every kind, so that every list of the lab holds something. */
export async function fillLab(make, operations) {
  const { world, lab } = make;
  await Promise.all([make.booking(), make.panic(), make.unapplied()]);
  for (const operation of operations.filter(({ method }) => method !== 'get')) {
    const { who, request } = routes[operation.name];
    const caller = who.includes('owner') ? lab.owner : world.network;
    await send(caller, operation, await request(make, lab.owner));
  }
}
