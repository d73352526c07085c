import type { Link } from '@vialdesk/domain/contracts/media';
import type { ReactNode } from 'react';
import { Screen } from '@/components/shell/Screen';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { useIsOnline } from '@/hooks/useConnection';
import { useLink } from '@/hooks/useLink';
import { useSharePdf } from '@/hooks/useSharePdf';
import { PdfPane } from './PdfPane';

interface Props {
  title: string;
  subtitle?: string;
  fileName: string;
  /** The document is fetched again when this changes. */
  id: readonly unknown[];
  getLink(): Promise<Link>;
  /** Shown above the document. */
  children?: ReactNode;
}

/** A whole screen that shows a PDF made on demand, and shares it. */
export function LinkedPdf({ title, subtitle, fileName, id, getLink, children }: Props): ReactNode {
  const link = useLink(id, getLink);
  const share = useSharePdf();
  const isOnline = useIsOnline();

  const footer = (
    <ActionBar reason={isOnline ? undefined : 'Sharing needs a connection.'}>
      <Button
        label="Share or print"
        icon="share-outline"
        disabled={!isOnline}
        onPress={() => share(fileName, getLink)}
      />
    </ActionBar>
  );
  return (
    <Screen title={title} subtitle={subtitle} scroll={false} footer={footer}>
      {children}
      <PdfPane title={title} link={link} />
    </Screen>
  );
}
