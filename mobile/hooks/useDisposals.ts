import {
  addDisposalPhoto,
  decideDisposal,
  type DisposalRequest,
} from '@vialdesk/domain/contracts/disposals';
import type { Page } from '@vialdesk/domain/contracts/fields';
import {
  MAX_PHOTO_BYTES,
  PHOTO_TOO_LARGE,
  type DisposalStatus,
} from '@vialdesk/domain/disposals/rules';
import { useState } from 'react';
import { useDevice } from '@/contexts/DeviceContext';
import { disposalResource, disposalsResource } from '@/services/disposals';
import { usePagedResource, useResource, type Loaded, type LoadedPages } from './useResource';
import { useWrite, type Write } from './useWrite';

export function useDisposals(status: DisposalStatus): LoadedPages<Page<DisposalRequest>> {
  return usePagedResource(disposalsResource(status));
}

export function useDisposal(id: string): Loaded<DisposalRequest> {
  return useResource(disposalResource(id));
}

export function useDecideDisposal(): Write<typeof decideDisposal> {
  return useWrite(decideDisposal, { refreshes: ['disposals'] });
}

interface PhotoProblem {
  message: string;
  isDenied?: boolean;
}

/** Picks a photo and uploads it. A failure is shown, never queued. */
export function useAttachPhoto(id: string): {
  attach(): Promise<void>;
  problem: PhotoProblem | null;
} {
  const device = useDevice();
  const upload = useWrite(addDisposalPhoto, { refreshes: ['disposals'] });
  const [problem, setProblem] = useState<PhotoProblem | null>(null);

  async function attach(): Promise<void> {
    setProblem(null);
    const picked = await device.pickPhoto();
    if (picked.status === 'cancelled') return;
    if (picked.status !== 'picked') {
      return setProblem({ message: picked.message, isDenied: picked.status === 'denied' });
    }
    if (picked.file.size > MAX_PHOTO_BYTES) return setProblem({ message: PHOTO_TOO_LARGE });
    const sent = await upload.send({ params: { id } }, picked.file);
    if (!sent.ok) setProblem({ message: sent.error.message });
  }

  return { attach, problem };
}
