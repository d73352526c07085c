import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { useUnsent } from '@/hooks/useTray';
import { needsAlert } from '@/services/outbox/item';
import { describeUnsent } from './describeItem';

/** Nobody is signed in here, so it names no patient and no value. */
export function UnsentNotice(): ReactNode {
  const unsent = useUnsent();
  if (unsent.length === 0) return null;

  const title = describeUnsent(unsent);
  return unsent.some(needsAlert) ? (
    <Banner
      tone="panic"
      title={title}
      message="There is a panic value that nobody has been alerted to. Sign in to see it."
    />
  ) : (
    <Banner
      tone="info"
      icon="sync"
      title={title}
      message="Kept on this device until the same person signs in again."
    />
  );
}
