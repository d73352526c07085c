import type { Link } from '@vialdesk/domain/contracts/media';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { LoadingState } from '@/components/ui/LoadingState';
import { useDevice } from '@/contexts/DeviceContext';
import { useIsOnline } from '@/hooks/useConnection';
import type { Loaded } from '@/hooks/useResource';
import { pathOf } from '@/utils/links';

/** Fills its parent with the document that a signed link leads to. */
export function PdfPane({ title, link }: { title: string; link: Loaded<Link> }): ReactNode {
  const { apiUrl, PdfView } = useDevice();
  const isOnline = useIsOnline();

  if (link.data) {
    const url = `${apiUrl}/viewer/#${pathOf(link.data)}`;
    // A new view for each link, or changing it would add a step to the browser's history.
    return <PdfView key={url} url={url} title={title} />;
  }
  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title="This needs a connection"
        hint="It opens by itself when you are back online."
      />
    );
  }
  return link.error ? <ErrorState error={link.error} onRetry={link.refetch} /> : <LoadingState />;
}
