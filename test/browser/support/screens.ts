import { SAMPLE_LAB_ID } from '../../../dev/server/seed/patients';

const everyone = ['owner', 'technician', 'frontdesk'];
const bench = ['owner', 'technician'];
const desk = ['owner', 'frontdesk'];
const owner = ['owner'];

const find = (table, rest, column = 'id') =>
  `select ${column} as id from ${table} where lab_id = '${SAMPLE_LAB_ID}' ${rest}`;
const orderWhere = (condition) => find('orders', `and ${condition} order by id desc`);
const doneOrder = orderWhere(`stage = 'done' and patient_name = 'लक्ष्मी देवी'`);
const receipt = find('payments', 'order by recorded_at desc', 'receipt_no');

const anOrder = /ORD-\d+/;
const rupees = /₹[1-9]/;

/**
 * Every screen by its link: who may open it, something that it shows in the sample lab, and for a
 * detail, a query that finds one of the sample lab's records for it.
 */
export const screens = {
  home: [everyone, /Panic · Potassium/],
  bookings: [everyone, /Kavya Reddy/],
  'bookings/:id': [everyone, rupees, find('bookings', 'order by created_at desc')],
  quality: [owner, /\d tube/],

  // Just after midnight, a screen of today's or this month's figures rightly has none.
  orders: [everyone, /ORD-\d+|earlier/],
  'orders/:id': [everyone, /View report/, doneOrder],
  'orders/:id/quality': [bench, /Pass/, orderWhere(`sample_status = 'received'`)],
  'orders/:id/results': [
    bench,
    /Haemoglobin/,
    orderWhere(`stage = 'processing' and patient_name = 'Meera Iyer'`),
  ],
  'orders/:id/report': [bench, /Upload/, orderWhere(`stage = 'qc'`)],
  'orders/:id/report/:version': [everyone, /Share/, doneOrder],
  'orders/:id/labels': [everyone, /Share/, doneOrder],
  'alerts/:id': [
    everyone,
    /Potassium/,
    find('alerts', `and kind = 'panic' order by created_at desc`),
  ],
  bench: [bench, anOrder],

  dues: [desk, /Suresh Patil/],
  'collect/:id': [desk, rupees, orderWhere('paid > 0 and paid < amount')],
  'receipts/:id': [desk, rupees, receipt],
  'receipts/:id/pdf': [desk, /Share/, receipt],
  cheques: [desk, /Canara Bank/],
  cash: [desk, rupees],
  handovers: [owner, rupees],
  unapplied: [owner, rupees],
  collections: [owner, /₹/],

  money: [owner, /₹/],
  ledger: [owner, /₹/],
  gst: [owner, rupees],
  settlements: [owner, /NEFT/],
  disposals: [bench, /Glucose reagent/],
  'disposals/:id': [
    bench,
    /Past its expiry date/,
    find('disposal_requests', `and category = 'expired_reagent'`),
  ],

  notifications: [everyone, /Mark all/],
  sync: [everyone, /sent/i],
  more: [owner, /Lab quality/],
  settings: [everyone, /Vialdesk version/],
  staff: [owner, /Fatima Begum/],
  'staff/new': [owner, /Role/],
  'staff/:id': [owner, /Deactivate/, find('staff', `and name = 'Arun Nair'`)],
  changes: [owner, /Rahul Verma/],
  lab: [everyone, /29AAACS1234D1ZS/],
  password: [everyone, /New password/],
};

/** The link with its params filled in from the sample lab. */
export async function linkTo(link, sql) {
  const [, , query] = screens[link];
  if (!query) return link;
  const [{ id }] = await sql(query);
  return link.replace(':id', encodeURIComponent(id)).replace(':version', '1');
}

/** Goes to a link as the browser's history does, which saves loading the app again. */
export function follow(page, link) {
  return page.evaluate(async (path) => {
    history.pushState(null, '', `/app/${path}`);
    dispatchEvent(new PopStateEvent('popstate'));
    await new Promise((drawn) => requestIdleCallback(drawn));
  }, link);
}
