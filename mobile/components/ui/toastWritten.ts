import type { Written } from '@/services/writer';
import { toast } from './Toast';

/** Says that a write was done, or why it was not. */
export function toastWritten(written: Written<unknown>, done: string): void {
  if (written.ok) toast(done);
  else toast(written.error.message, 'error');
}
