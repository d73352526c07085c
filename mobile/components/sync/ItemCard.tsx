import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { useNow } from '@/hooks/useClock';
import type { Item } from '@/services/outbox/item';
import { formatWhen } from '@/utils/time';
import { describeItem, describePanics, itemIcons } from './describeItem';

interface Props {
  item: Item;
  badge: ReactNode;
  children?: ReactNode;
}

export function ItemCard({ item, badge, children }: Props): ReactNode {
  const now = useNow(60_000);
  const title = describeItem(item);
  const hasPanic = Boolean(item.panics?.length);
  return (
    <Card label={title} variant={hasPanic ? 'panic' : 'plain'}>
      <Row
        bare
        icon={itemIcons[item.kind]}
        title={title}
        subtitle={`${item.subject}\n${formatWhen(item.doneAt, now)}`}
        badges={badge}
      />
      {hasPanic && (
        <Banner
          tone="panic"
          title={describePanics(item)}
          message={
            item.alerted
              ? 'The lab has been alerted, but the value is not saved on the order.'
              : 'Nobody else has been alerted yet. Tell a colleague or the doctor now.'
          }
        />
      )}
      {children}
    </Card>
  );
}
