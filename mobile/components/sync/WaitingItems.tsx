import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import type { Item } from '@/services/outbox/item';
import { ItemCard } from './ItemCard';

const AT_A_TIME = 30;

/** A morning offline can queue thousands. Panic values are always shown, and first. */
export function WaitingItems({ items, badge }: { items: Item[]; badge: ReactNode }): ReactNode {
  const [limit, setLimit] = useState(AT_A_TIME);
  const panics = items.filter((item) => item.panics?.length);
  const others = items.filter((item) => !item.panics?.length);
  return (
    <>
      {[...panics, ...others.slice(0, limit)].map((item) => (
        <ItemCard key={item.id} item={item} badge={badge} />
      ))}
      {others.length > limit && (
        <Button
          variant="link"
          label={`Show more (${others.length - limit} left)`}
          onPress={() => setLimit(limit + AT_A_TIME)}
        />
      )}
    </>
  );
}
