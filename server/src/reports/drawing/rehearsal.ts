import { drawReport } from './report';
import type { SheetRow } from './sheet';

const ROWS = 80;

/** Draws a report for nobody. A thread's first one takes five times as long as the next. */
export async function rehearse(at: string): Promise<void> {
  const name = 'Rehearsal पूर्वाभ्यास';
  const rows = Array.from({ length: ROWS }, (_, place): SheetRow => {
    const value = String(place);
    return {
      name: `Row ${value}`,
      value,
      prose: false,
      flag: null,
      unit: 'µL',
      range: `0–${value}`,
    };
  });
  await drawReport({
    lab: { name, address: null, phone: null, email: null, gstin: '', verified: false },
    orderId: 'ORD-0',
    patient: { name, details: '' },
    referrer: name,
    specimens: name,
    receivedAt: at,
    reportedAt: at,
    version: 1,
    amendment: null,
    sections: [{ title: name, specimen: '', rows }],
    releaser: { name, role: '', credentials: null },
    statusUrl: 'about:blank',
  });
}
