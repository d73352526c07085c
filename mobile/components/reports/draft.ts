import type { Order } from '@vialdesk/domain/contracts/orders';
import type { ReactNode } from 'react';

/** What releasing a generated report and uploading a PDF have in common. */
export interface Draft {
  order: Order;
  body: { after: number; reason: string };
  /** The field that asks why, when the report replaces another. */
  reasonField: ReactNode;
  /** Why nothing can be sent just now. */
  obstacle: string | null;
  onSent(): void;
  onPick(): Promise<void>;
  pickError: string | null;
}
