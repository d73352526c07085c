import { randomBytes } from 'node:crypto';
import type { Answer, Received } from '@vialdesk/domain/contracts/endpoint';
import type { Order } from '@vialdesk/domain/contracts/orders';
import {
  downloadPreview,
  type generateReport,
  type previewReport,
} from '@vialdesk/domain/contracts/reports';
import { whyNoReport, whyOnlyUpload } from '@vialdesk/domain/pipeline/closing';
import { Refusal } from '@vialdesk/domain/refusal';
import { reportFileName } from '@vialdesk/domain/reports/files';
import type { Deps } from '../deps';
import type { Call } from '../http/api';
import { findLab } from '../labs/queries';
import { signLink, type Download } from '../media/links';
import { readOrder } from '../orders/detail';
import { findMember } from '../staff/queries';
import { addVersion, answerWith, hashed, mayRepeat } from './versions';
import { basisOf, sheetOf, type Issue } from './wording';

type Preview = Received<typeof downloadPreview>['params'];

function whyNotGenerated(order: Order): Refusal | null {
  const message = whyOnlyUpload(order);
  return whyNoReport(order) ?? (message ? new Refusal('STEP_NOT_ALLOWED', message) : null);
}

async function draw(
  { db, clock, documents }: Deps,
  order: Order,
  staffId: string,
  issue: Pick<Issue, 'reason' | 'statusUrl'>,
): Promise<Uint8Array> {
  const [lab, releaser] = await Promise.all([
    findLab(db, order.labId),
    findMember(db, order.labId, staffId),
  ]);
  return documents.run('report', sheetOf(order, { ...issue, lab, releaser, at: clock() }));
}

async function readForPreview(deps: Deps, { labId, id }: Preview): Promise<Order> {
  const order = await readOrder(deps.db, labId, id, deps.clock());
  const refusal = whyNotGenerated(order);
  if (refusal) throw refusal;
  return order;
}

export async function linkToPreview(
  deps: Deps,
  preview: Preview,
): Promise<Answer<typeof previewReport>> {
  const basis = basisOf(await readForPreview(deps, preview));
  return { ...signLink(deps, downloadPreview, preview), basis };
}

export async function drawPreview(deps: Deps, preview: Preview): Promise<Download> {
  const order = await readForPreview(deps, preview);
  const content = await draw(deps, order, preview.staffId, { statusUrl: null });
  return { name: `Preview-${order.id}.pdf`, content };
}

/** Draws without the order's lock, then checks under it that what was drawn still holds. */
export async function generateVersion(
  deps: Deps,
  call: Call<typeof generateReport>,
): Promise<Response> {
  const { actor, params, body } = call;
  const drawn = await readOrder(deps.db, actor.labId, params.id, deps.clock());
  const refusal = whyNotGenerated(drawn);
  if (refusal) return answerWith(call, refusal);
  if (drawn.reports[0]?.source === 'generated' && mayRepeat(call, drawn))
    return answerWith(call, drawn);

  const code = randomBytes(15).toString('base64url');
  const statusUrl = `${deps.settings.PUBLIC_URL}/r/${code}`;
  const bytes = await draw(deps, drawn, actor.id, { reason: body.reason, statusUrl });

  return addVersion(deps, call, drawn, hashed(bytes), (order) => {
    const basis = basisOf(order);
    if (basis !== basisOf(drawn) || basis !== (body.basis ?? basis)) {
      throw new Refusal(
        'CONFLICT',
        'A value has just been changed. Check the report, then release it again.',
      );
    }
    return {
      source: 'generated',
      code,
      fileName: reportFileName(order.id, order.reports.length + 1),
    };
  });
}
