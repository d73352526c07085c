import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { useUnsent } from '@/hooks/useTray';
import { needsAlert } from '@/services/outbox/item';
import { describeUnsent } from './describeItem';

/** Nobody is signed in here, so it names no patient and no value. */
export function UnsentNotice(): ReactNode {
  const unsent = useUnsent();
  if (unsent.length === 0) return null;

  const authors = new Map(unsent.map(({ author }) => [author.id, author]));
  const title = [...authors.values()]
    .map((one) => describeUnsent(unsent.filter(({ author }) => author.id === one.id).length, one))
    .join(' · ');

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
