import { createHash } from 'node:crypto';
import { formatDayAndTime } from '@vialdesk/domain/calendar';
import type { ReportStatus } from '@vialdesk/domain/reports/versions';
import { html, raw } from 'hono/html';

/** All that someone who holds a report's QR code may learn. */
export interface PublicStatus {
  status: ReportStatus;
  initials: string;
  orderId: string;
  version: number;
  releasedAt: Date;
  labName: string;
  labPhone: string | null;
}

const verdicts = {
  current: ['This report is current', 'It is the latest version that the lab has released.'],
  outdated: [
    'This report is outdated',
    'A result was corrected after it was released. Do not rely on it. Ask the lab for the amended report.',
  ],
  replaced: [
    'This report has been replaced',
    'The lab has released a newer version. Do not rely on this one. Ask the lab for the latest.',
  ],
  withdrawn: [
    'This report has been withdrawn',
    'The lab has taken it back. Do not rely on it. Please contact the lab.',
  ],
  unknown: [
    'No report has this code',
    'Scan the code again. If you see this page again, ask the lab named on the report.',
  ],
} as const;

const TICK = 'M7 12.5l3.5 3.5L17 9';
const WARNING = 'M12 6.5v7M12 17.4v.1';

const STYLE = `
body{margin:0;background:#F2F2F7;color:#11224E;font:16px/1.45 system-ui,sans-serif;overflow-wrap:anywhere}
header{padding:16px;background:#fff;border-bottom:2px solid #F87B1B;font-weight:700;text-align:center}
main{box-sizing:border-box;width:min(450px,100% - 32px);margin:24px auto 16px;padding:24px 20px 12px;background:#fff;border:1px solid #E5E7EB;border-radius:16px;text-align:center}
svg{width:56px;border-radius:50%;background:#FFE066;fill:none;stroke:#11224E;stroke-width:2.2;stroke-linecap:round;stroke-linejoin:round}
.current svg{background:#0F6B5C;stroke:#fff}
.withdrawn svg{background:#9F1239;stroke:#fff}
h1{margin:8px 0 4px;font-size:21px}
p{margin:0 0 16px}
p,dt,footer{color:#565E6C}
dl{margin:0}
dl div{display:flex;justify-content:space-between;gap:16px;padding:12px 0;border-top:1px solid #E5E7EB}
dt{flex:none}
dd{margin:0;font-weight:600;text-align:right}
a{display:block;margin:8px 0;padding:13px;border-radius:12px;background:#F87B1B;color:inherit;font-weight:700;text-decoration:none}
footer{padding:0 16px 24px;font-size:13px;text-align:center}`;

const styleHash = createHash('sha256').update(STYLE).digest('base64');

const headers = {
  'Content-Type': 'text/html; charset=utf-8',
  'Content-Security-Policy': `default-src 'none'; style-src 'sha256-${styleHash}'; base-uri 'none'; form-action 'none'; frame-ancestors 'none'`,
  'Strict-Transport-Security': 'max-age=15552000',
  'Referrer-Policy': 'no-referrer',
  'X-Frame-Options': 'DENY',
  'X-Robots-Tag': 'noindex',
};

function factsOf(report: PublicStatus): ReturnType<typeof html> {
  const facts = Object.entries({
    'Patient’s initials': report.initials,
    'Order ID': report.orderId,
    Version: report.version,
    Released: `${formatDayAndTime(report.releasedAt)} IST`,
  });
  const phone = report.labPhone?.replace(/[^\d+]/g, '');
  return html`<dl>
      ${facts.map(
        ([name, value]) =>
          html`<div>
            <dt>${name}</dt>
            <dd>${value}</dd>
          </div>`,
      )}
    </dl>
    ${phone && html`<a href="tel:${phone}">Call the lab</a>`}`;
}

export async function statusPage(report: PublicStatus | null): Promise<Response> {
  const state = report?.status ?? 'unknown';
  const [title, advice] = verdicts[state];
  const page = await html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        ${raw(`<style>${STYLE}</style>`)}
      </head>
      <body>
        <header>${report?.labName ?? 'Vialdesk'}</header>
        <main class="${state}">
          <svg viewBox="0 0 24 24" aria-hidden="true">
            <path d="${state === 'current' ? TICK : WARNING}" />
          </svg>
          <h1>${title}</h1>
          <p>${advice}</p>
          ${report && factsOf(report)}
        </main>
        <footer>Report check by Vialdesk. This page never shows results.</footer>
      </body>
    </html>`;
  return new Response(page.toString(), { status: report ? 200 : 404, headers });
}
