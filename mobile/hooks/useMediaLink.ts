import { getMediaLink, type Link, type LinkPurpose } from '@vialdesk/domain/contracts/media';
import { useApi } from './useApi';
import { useLink } from './useLink';
import type { Loaded } from './useResource';

export function useMediaLink(key: string, purpose: LinkPurpose = 'view'): Loaded<Link> {
  const { call } = useApi();
  return useLink(['media', key, purpose], () =>
    call(getMediaLink, { params: { key }, query: { purpose } }),
  );
}
