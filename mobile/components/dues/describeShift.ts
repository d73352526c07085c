import type { Drawer } from '@vialdesk/domain/contracts/cash';
import { formatWhen } from '@/utils/time';
import { counted } from '@/utils/words';

/** `11 receipts since 07:02`, with the day when it is not today. */
export function describeShift({ receipts, since }: Drawer, now: number): string {
  if (!since) return 'Nothing to hand over';
  const start = formatWhen(since, now).replace('Today ', '').replace('Yesterday', 'yesterday');
  return `${receipts > 0 ? counted(receipts, 'receipt') : 'Held'} since ${start}`;
}
