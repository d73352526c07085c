import type { DisposalRequest } from '@vialdesk/domain/contracts/disposals';
import { whyNotDecide } from '@vialdesk/domain/disposals/rules';
import type { ReactNode } from 'react';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { toastWritten } from '@/components/ui/toastWritten';
import { useIsOnline } from '@/hooks/useConnection';
import { useDecideDisposal } from '@/hooks/useDisposals';

interface Props {
  request: DisposalRequest;
  onReject(): void;
}

export function DecisionBar({ request, onReject }: Props): ReactNode {
  const decision = useDecideDisposal();
  const isOnline = useIsOnline();
  const obstacle = isOnline
    ? whyNotDecide(request, 'approved')?.message
    : 'Deciding needs a connection.';

  async function approve(): Promise<void> {
    const sent = await decision.send({
      params: { id: request.id },
      body: { decision: 'approved' },
    });
    toastWritten(sent, 'Disposal approved');
  }

  return (
    <ActionBar reason={obstacle}>
      <Button variant="secondary" label="Reject" disabled={!isOnline} onPress={onReject} />
      <Button label="Approve" disabled={Boolean(obstacle)} onPress={approve} />
    </ActionBar>
  );
}
