import { unescape } from 'node:querystring';
import type { Order } from '@vialdesk/domain/contracts/orders';
import type { uploadReport } from '@vialdesk/domain/contracts/reports';
import { whyNoReport } from '@vialdesk/domain/pipeline/closing';
import { invalid, Refusal } from '@vialdesk/domain/refusal';
import {
  whomReportNames,
  type NamedOrder,
  type Naming,
} from '@vialdesk/domain/reports/patient-check';
import type { Deps } from '../deps';
import type { PdfFault } from '../documents/inspect';
import type { Call } from '../http/api';
import { readOrder } from '../orders/detail';
import { listCopies, listRecentPatients, type Copy } from './queries';
import { addVersion, answerWith, hashed, mayRepeat } from './versions';

const faults: Record<PdfFault, string> = {
  empty: 'This file is empty. Choose the report’s PDF.',
  not_pdf: 'This file is not a PDF. Only a PDF can be uploaded.',
  truncated: 'This PDF is damaged: its end is missing. Save or download it again.',
  damaged: 'This PDF is damaged and cannot be opened. Save or download it again.',
  locked: 'This PDF is password-locked. Save a copy without the password, and upload that.',
};

function tidyName(sent: string): string {
  // React Native percent-encodes a file's name. A browser's may hold a plain per cent sign.
  const name = /^([\w.!~*'()-]|%[\dA-F]{2})*$/.test(sent) ? unescape(sent) : sent;
  return (
    [...name.replace(/\p{Cc}|\p{Cs}|\p{Bidi_C}/gu, '').trim()].slice(0, 150).join('') ||
    'Report.pdf'
  );
}

/** Returns the notice to keep with the version, or throws if the sender has to confirm first. */
function weighEvidence(
  order: Order,
  naming: Naming,
  copies: Copy[],
  confirmed = false,
): string | null {
  const doubt = (finding: string, other: NamedOrder): string => {
    if (confirmed) return `${finding} ${other.id}. It was uploaded here after a warning.`;
    throw new Refusal(
      'REPORT_MISMATCH',
      `${finding} ${other.patientName} (${other.id}), but this order is for ${order.patientName} (${order.id}).`,
    );
  };
  if (naming.names === 'other') return doubt('The PDF seems to be for', naming.order);
  // Where it was withdrawn, or replaced and names this patient, it was the other order's mistake.
  const elsewhere = copies.find(
    ({ id, status }) =>
      id !== order.id &&
      status !== 'withdrawn' &&
      !(status === 'replaced' && naming.names === 'patient'),
  );
  if (elsewhere) return doubt('The same file was uploaded for', elsewhere);

  const earlier = copies.find(({ id }) => id === order.id);
  if (earlier) return `This is the same file as version ${earlier.version}.`;
  return naming.names === 'nobody' ? 'The patient’s name could not be found in this PDF.' : null;
}

export async function uploadVersion(
  deps: Deps,
  call: Call<typeof uploadReport>,
): Promise<Response> {
  const { actor, params, body, file } = call;
  const now = deps.clock();
  const order = await readOrder(deps.db, actor.labId, params.id, now);
  const refusal = whyNoReport(order);
  if (refusal) return answerWith(call, refusal);

  const pdf = hashed(file.bytes);
  const [inspection, recent, copies] = await Promise.all([
    deps.documents.run('inspect', file.bytes),
    listRecentPatients(deps.db, actor.labId, now),
    listCopies(deps.db, actor.labId, pdf.sha256),
  ]);
  if (inspection.fault) return answerWith(call, invalid('file', faults[inspection.fault]));
  const isCurrent = copies.some(({ key }) => key === order.reportKey);
  if (isCurrent && mayRepeat(call, order)) return answerWith(call, order);

  const naming = whomReportNames(inspection.text, order, recent);
  return addVersion(deps, call, order, pdf, () => ({
    source: 'uploaded',
    fileName: tidyName(file.name),
    notice: weighEvidence(order, naming, copies, body.confirm),
  }));
}
