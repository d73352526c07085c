import { createHash } from 'node:crypto';
import { sexLabels } from '@vialdesk/domain/bookings/terms';
import { formatDayAndTime } from '@vialdesk/domain/calendar';
import type { Lab } from '@vialdesk/domain/contracts/labs';
import type { Order } from '@vialdesk/domain/contracts/orders';
import type { Staff } from '@vialdesk/domain/contracts/staff';
import { roleLabels } from '@vialdesk/domain/permissions';
import { rangeText } from '@vialdesk/domain/results/ranges';
import { resultGroups, type ResultRow } from '@vialdesk/domain/results/rows';
import { flagLabels } from '@vialdesk/domain/results/terms';
import { readValue } from '@vialdesk/domain/results/values';
import type { ReportSheet, SheetRow, SheetSection } from './drawing/sheet';

export interface Issue {
  lab: Lab;
  releaser: Staff;
  at: Date;
  reason?: string | null;
  statusUrl: string | null;
}

/** A stored panic flag has no direction. It is high if the upper limit alone would have raised it. */
function panicSide(param: ResultRow['param'], value: string): 'high' | 'low' {
  const reading = readValue({ ...param, critLow: null }, value);
  return reading.ok && reading.value.flag === 'panic' ? 'high' : 'low';
}

function flagOf({ param, result }: ResultRow): SheetRow['flag'] {
  if (!result?.value || !result.flag || result.flag === 'normal') return null;
  const critical = result.flag === 'panic';
  if (param.kind !== 'numeric') {
    return { label: critical ? 'Critical' : 'Abnormal', direction: null, critical };
  }
  const direction = result.flag === 'panic' ? panicSide(param, result.value) : result.flag;
  return { label: critical ? `Critical ${direction}` : flagLabels[direction], direction, critical };
}

/** A text such as `2-4` or `Pale yellow` stands in the result column, beside its unit and range. */
const SHORT_TEXT = 16;

function rowOf(row: ResultRow): SheetRow {
  const { param, result } = row;
  const { name, unit } = param;
  const range = rangeText(param);
  const cells = { name, unit, range, flag: flagOf(row) };
  const value = result?.value;
  if (!value) return { ...cells, prose: true, value: `Not performed: ${result?.notPerformed}` };
  if (param.kind !== 'text' || value.length <= SHORT_TEXT) return { ...cells, prose: false, value };
  const key = oneLine(unit && `Unit: ${unit}`, range && `Reference interval: ${range}`);
  return { ...cells, prose: true, value: key ? `${value}\n${key}` : value };
}

function sectionsOf(order: Order): SheetSection[] {
  return resultGroups(order).map(({ test, rows }) => ({
    title: test.name,
    specimen: test.specimen ?? '',
    rows: rows.map(rowOf),
  }));
}

/** Changes whenever a result that the report prints does. */
export function basisOf(order: Order): string {
  return createHash('sha256')
    .update(JSON.stringify(sectionsOf(order)))
    .digest('base64url');
}

function amendmentOf({ reports: [earlier] }: Order, reason: Issue['reason']): string | null {
  if (!earlier) return null;
  const replaced = `version ${earlier.version} of ${formatDayAndTime(earlier.releasedAt)} IST`;
  const notice = `This amended report replaces ${replaced}, which should no longer be used.`;
  return reason ? `${notice}\nReason: ${reason.replace(/\s+/g, ' ')}` : notice;
}

/** Names are printed in headings, where a line break typed into one has no place. */
function oneLine(...parts: (string | null | false)[]): string {
  return parts.filter(Boolean).join(' · ').replace(/\s+/g, ' ');
}

function ageOf(years: number): string {
  if (years === 0) return 'Under 1 year';
  return years === 1 ? '1 year' : `${years} years`;
}

export function sheetOf(
  order: Order,
  { lab, releaser, at, reason, statusUrl }: Issue,
): ReportSheet {
  const { patientAge: age, patientSex: sex, patientRef } = order;
  const { qualification, registrationNo } = releaser;
  const sections = sectionsOf(order);
  const specimens = new Set(sections.map(({ specimen }) => specimen).filter(Boolean));
  const details = [
    oneLine(age !== null && ageOf(age), sex && sexLabels[sex]),
    oneLine(patientRef && `Patient ID ${patientRef}`),
  ];
  return {
    lab,
    orderId: order.id,
    patient: { name: oneLine(order.patientName), details: details.join('\n') },
    referrer: oneLine(order.referrerName) || 'Not stated',
    specimens: oneLine([...specimens].join(', ')) || 'Not stated',
    receivedAt: order.receivedAt!,
    reportedAt: at.toISOString(),
    version: order.reports.length + 1,
    amendment: amendmentOf(order, reason),
    sections,
    releaser: {
      name: oneLine(releaser.name),
      role: roleLabels[releaser.role],
      credentials:
        qualification && registrationNo
          ? oneLine(qualification, `Reg. no. ${registrationNo}`)
          : null,
    },
    statusUrl,
  };
}
