import type { ReactNode } from 'react';
import { LinkedPdf } from '@/components/documents/LinkedPdf';
import { Banner } from '@/components/ui/Banner';
import { useLabelsLink } from '@/hooks/useReports';
import { counted } from '@/utils/words';

/** `id` is one order's, or several joined by commas. */
export function LabelsScreen({ id }: { id: string }): ReactNode {
  const getLink = useLabelsLink(id);
  const { length } = id.split(',');
  const whose = length > 1 ? counted(length, 'order') : id;
  return (
    <LinkedPdf
      title="Tube labels"
      subtitle={whose}
      fileName={`Labels-${whose}.pdf`}
      id={['labels', id]}
      getLink={getLink}
    >
      <Banner
        flush
        tone="info"
        icon="print-outline"
        title="Print at actual size on 50 × 25 mm labels"
      />
    </LinkedPdf>
  );
}
