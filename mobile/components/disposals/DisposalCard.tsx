import { formatDayAndTime } from '@vialdesk/domain/calendar';
import type { DisposalRequest } from '@vialdesk/domain/contracts/disposals';
import { disposalCategoryLabels, disposalStatusLabels } from '@vialdesk/domain/disposals/rules';
import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Row';
import { Strip } from '@/components/ui/Strip';

interface Props {
  request: DisposalRequest;
  onPress?: () => unknown;
  selected?: boolean;
  children?: ReactNode;
}

const icons = {
  biohazard: 'medical-outline',
  expired_reagent: 'flask-outline',
  damaged_inventory: 'cube-outline',
} as const;

const looks = {
  pending: { tone: 'neutral', icon: 'time-outline' },
  approved: { tone: 'success', icon: 'checkmark-circle' },
  rejected: { tone: 'neutral', icon: 'close-circle' },
} as const;

export function DisposalCard({ request, children, ...row }: Props): ReactNode {
  const { category, status, decidedBy } = request;
  const state = disposalStatusLabels[status];
  return (
    <Row
      icon={icons[category]}
      title={request.item}
      subtitle={`${request.quantity} ${request.unit} · ${disposalCategoryLabels[category]}`}
      badges={
        <>
          <Badge label={decidedBy ? `${state} by ${decidedBy}` : state} {...looks[status]} />
          {status === 'pending' && request.photos.length === 0 && (
            <Badge tone="warning" icon="camera-outline" label="No photo" />
          )}
        </>
      }
      {...row}
    >
      <Strip icon="chatbox-outline" text={request.reason} />
      <Strip
        icon="person-outline"
        text={`${request.requesterName} · ${formatDayAndTime(request.createdAt)}`}
      />
      {children}
    </Row>
  );
}
