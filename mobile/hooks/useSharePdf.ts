import type { Link } from '@vialdesk/domain/contracts/media';
import { toast } from '@/components/ui/Toast';
import { useDevice } from '@/contexts/DeviceContext';
import { pathOf } from '@/utils/links';

/** Shares from a fresh link, so that the server decides at that moment whether it may be shared. */
export function useSharePdf(): (fileName: string, getLink: () => Promise<Link>) => Promise<void> {
  const device = useDevice();
  return (name, getLink) =>
    getLink()
      .then((link) =>
        device.share({ name, type: 'application/pdf', url: device.apiUrl + pathOf(link) }),
      )
      .catch((error: Error) => toast(error.message, 'error'));
}
