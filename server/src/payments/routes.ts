import {
  downloadReceipt,
  findReferenceUse,
  getReceipt,
  getReceiptLink,
  listUnapplied,
  recordCollection,
  recordPayment,
  recordUnapplied,
  reversePayment,
  settleUnapplied,
} from '@vialdesk/domain/contracts/payments';
import { receiptFileName } from '@vialdesk/domain/payments/receipts';
import type { Deps } from '../deps';
import type { Api } from '../http/api';
import { findLab } from '../labs/queries';
import { serveLinked, signLink } from '../media/links';
import { collect } from './collect';
import { findReceipt } from './receipts';
import { findReceiptUsing } from './references';
import { reverse } from './reverse';
import { keepUnapplied, settle } from './unapplied';
import { pageOfUnapplied } from './unapplied-list';

export function paymentRoutes(api: Api, deps: Deps): void {
  const { db, clock } = deps;

  api.write(recordCollection, (tx, { actor, body }) => collect(tx, actor, body));

  api.write(recordPayment, async (tx, { actor, body: { orderId, takenAt, ...tender } }) => {
    const orders = [{ orderId, amount: tender.amount }];
    const { payments, warnings } = await collect(tx, actor, { orders, tenders: [tender], takenAt });
    return { ...payments[0]!, warnings };
  });

  api.write(reversePayment, (tx, { actor, params, body }) =>
    reverse(tx, actor, params.id, body.reason),
  );

  api.handle(findReferenceUse, async ({ actor, body }) => ({
    receiptNo: await findReceiptUsing(db, actor.labId, body),
  }));

  api.handle(getReceipt, ({ actor, params }) => findReceipt(db, actor.labId, params.id, clock()));

  api.handle(getReceiptLink, async ({ actor: { labId }, params }) => {
    const { receiptNo } = await findReceipt(db, labId, params.id, clock());
    return signLink(deps, downloadReceipt, { labId, id: receiptNo });
  });

  serveLinked(api, deps, downloadReceipt, async ({ labId, id }) => {
    const [receipt, lab] = await Promise.all([
      findReceipt(db, labId, id, clock()),
      findLab(db, labId),
    ]);
    const content = await deps.documents.run('receipt', { lab, receipt });
    return { name: receiptFileName(receipt.receiptNo), content };
  });

  api.write(recordUnapplied, async (tx, { actor, body }) => ({
    items: await keepUnapplied(tx, actor, body),
  }));

  api.handle(listUnapplied, ({ actor, query }) => pageOfUnapplied(db, actor.labId, query));

  api.write(settleUnapplied, (tx, { actor, params, body }) => settle(tx, actor, params.id, body));
}
