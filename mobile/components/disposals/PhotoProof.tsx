import type { DisposalRequest } from '@vialdesk/domain/contracts/disposals';
import { whyNotAddPhoto } from '@vialdesk/domain/disposals/rules';
import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import { useDevice } from '@/contexts/DeviceContext';
import { useCan } from '@/contexts/SessionContext';
import { useAttachPhoto } from '@/hooks/useDisposals';
import { Thumbnails } from './Thumbnails';

export function PhotoProof({ request }: { request: DisposalRequest }): ReactNode {
  const { openSettings } = useDevice();
  const mayAttach = useCan('decideDisposals') && !whyNotAddPhoto(request);
  const { attach, problem } = useAttachPhoto(request.id);
  return (
    <>
      <SectionHeading title="Photo proof" />
      {request.photos.length > 0 ? (
        <Thumbnails photos={request.photos} />
      ) : (
        <Text variant="detail">{request.requesterName} sent no photo with this request.</Text>
      )}
      {mayAttach && problem && (
        <Banner
          tone="error"
          title={problem.message}
          action={
            problem.isDenied && openSettings
              ? { label: 'Open settings', onPress: openSettings }
              : undefined
          }
        />
      )}
      {mayAttach && (
        <Button variant="secondary" icon="image-outline" label="Attach a photo" onPress={attach} />
      )}
    </>
  );
}
