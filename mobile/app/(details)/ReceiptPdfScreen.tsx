import type { ReactNode } from 'react';
import { LinkedPdf } from '@/components/documents/LinkedPdf';
import { useReceiptFile } from '@/hooks/usePayments';

export function ReceiptPdfScreen({ id }: { id: string }): ReactNode {
  return <LinkedPdf title="Receipt" subtitle={id} id={['receipt', id]} {...useReceiptFile(id)} />;
}
