import type { Letterhead } from '../../documents/furniture';

export interface SheetRow {
  name: string;
  /** A measured value or a choice, or with `prose`, sentences that take the row's whole width. */
  value: string;
  prose: boolean;
  flag: { label: string; direction: 'high' | 'low' | null; critical: boolean } | null;
  unit: string;
  range: string;
}

export interface SheetSection {
  title: string;
  specimen: string;
  rows: SheetRow[];
}

/** Everything that a generated report prints, already worded. */
export interface ReportSheet {
  lab: Letterhead;
  orderId: string;
  patient: { name: string; details: string };
  referrer: string;
  specimens: string;
  receivedAt: string;
  reportedAt: string;
  version: number;
  amendment: string | null;
  sections: SheetSection[];
  /** With credentials they are the signatory. Without, a line is left to countersign. */
  releaser: { name: string; role: string; credentials: string | null };
  /** Where the QR code leads. A preview has none. */
  statusUrl: string | null;
}
