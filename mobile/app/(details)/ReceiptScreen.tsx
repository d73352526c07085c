import type { ReactNode } from 'react';
import { ReceiptSummary } from '@/components/dues/ReceiptSummary';
import { Screen } from '@/components/shell/Screen';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { Loadable } from '@/components/ui/Loadable';
import { Row } from '@/components/ui/Row';
import { ShieldedButton } from '@/components/ui/ShieldedButton';
import { useNav } from '@/hooks/useNav';
import { useReceipt, useReceiptFile } from '@/hooks/usePayments';
import { useSharePdf } from '@/hooks/useSharePdf';

export function ReceiptScreen({ id }: { id: string }): ReactNode {
  const nav = useNav();
  const source = useReceipt(id);
  const file = useReceiptFile(id);
  const share = useSharePdf();

  return (
    <Screen
      subtitle={id}
      onRefresh={source.refetch}
      footer={
        <ActionBar>
          {source.data && (
            <Button
              variant="secondary"
              icon="share-outline"
              label="Share"
              onPress={() => share(file.fileName, file.getLink)}
            />
          )}
          <ShieldedButton label="Done" onPress={nav.back} />
        </ActionBar>
      }
    >
      <Loadable source={source}>
        {(receipt) => (
          <>
            <ReceiptSummary receipt={receipt} />
            <Row
              icon="document-text-outline"
              title="View PDF"
              subtitle="The receipt as the patient gets it"
              onPress={() => nav.open('ReceiptPdf', { id })}
            />
          </>
        )}
      </Loadable>
    </Screen>
  );
}
