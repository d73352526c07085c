import type { ReactNode } from 'react';
import type { PdfViewProps } from '@/types/device';

export function PdfView({ url, title }: PdfViewProps): ReactNode {
  // Keyed, because a change after the # alone would not reload the page.
  return <iframe key={url} src={url} title={title} style={{ flex: 1, width: '100%', border: 0 }} />;
}
