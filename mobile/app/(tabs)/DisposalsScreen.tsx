import { disposalStatusLabels, type DisposalStatus } from '@vialdesk/domain/disposals/rules';
import { useState, type ReactNode } from 'react';
import { DisposalCard } from '@/components/disposals/DisposalCard';
import { Thumbnails } from '@/components/disposals/Thumbnails';
import { Screen } from '@/components/shell/Screen';
import { Choices } from '@/components/ui/Choices';
import { EmptyState } from '@/components/ui/EmptyState';
import { EndlessList } from '@/components/ui/EndlessList';
import { useDisposals } from '@/hooks/useDisposals';
import { useNav, useOpenId } from '@/hooks/useNav';
import { optionsOf } from '@/utils/options';

export function DisposalsScreen(): ReactNode {
  const nav = useNav();
  const openId = useOpenId();
  const [status, setStatus] = useState<DisposalStatus>('pending');
  const source = useDisposals(status);
  return (
    <Screen scroll={false}>
      <EndlessList
        source={source}
        keyOf={(request) => request.id}
        renderItem={(request) => (
          <DisposalCard
            request={request}
            selected={request.id === openId}
            onPress={() => nav.open('Disposal', { id: request.id })}
          >
            {request.photos.length > 0 && (
              <Thumbnails key={request.id} photos={request.photos} compact />
            )}
          </DisposalCard>
        )}
        header={
          <Choices
            label="Status"
            options={optionsOf(disposalStatusLabels)}
            value={status}
            onChange={(chosen) => setStatus(chosen)}
          />
        }
        empty={
          <EmptyState
            icon="trash-outline"
            title={`No ${disposalStatusLabels[status].toLowerCase()} requests`}
            hint="Phlebotomists raise disposal requests from the field, and the owner decides them here."
          />
        }
      />
    </Screen>
  );
}
