import { formatDayAndTime } from '@vialdesk/domain/calendar';
import { useState, type ReactNode } from 'react';
import { DecisionBar } from '@/components/disposals/DecisionBar';
import { DisposalCard } from '@/components/disposals/DisposalCard';
import { PhotoProof } from '@/components/disposals/PhotoProof';
import { RejectDisposalDialog } from '@/components/disposals/RejectDisposalDialog';
import { Screen } from '@/components/shell/Screen';
import { Loadable } from '@/components/ui/Loadable';
import { Strip } from '@/components/ui/Strip';
import { useCan } from '@/contexts/SessionContext';
import { useDisposal } from '@/hooks/useDisposals';

export function DisposalScreen({ id }: { id: string }): ReactNode {
  const source = useDisposal(id);
  const mayDecide = useCan('decideDisposals');
  const [isRejecting, setIsRejecting] = useState(false);
  return (
    <Screen
      onRefresh={source.refetch}
      footer={
        mayDecide &&
        source.data?.status === 'pending' && (
          <DecisionBar request={source.data} onReject={() => setIsRejecting(true)} />
        )
      }
    >
      <Loadable source={source}>
        {(request) => (
          <>
            <DisposalCard request={request}>
              {request.decidedAt ? (
                <Strip
                  icon="time-outline"
                  text={`Decided on ${formatDayAndTime(request.decidedAt)}`}
                />
              ) : null}
              {request.decisionNote ? (
                <Strip icon="create-outline" text={`Note: ${request.decisionNote}`} />
              ) : null}
            </DisposalCard>
            <PhotoProof request={request} />
            {isRejecting && (
              <RejectDisposalDialog request={request} onClose={() => setIsRejecting(false)} />
            )}
          </>
        )}
      </Loadable>
    </Screen>
  );
}
