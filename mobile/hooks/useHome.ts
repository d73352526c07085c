import type { Home } from '@vialdesk/domain/contracts/home';
import type { LabQuality } from '@vialdesk/domain/contracts/quality';
import { useEffect, useEffectEvent } from 'react';
import { homeResource, qualityResource } from '@/services/home';
import { useResource, type Loaded } from './useResource';
import { useToday } from './useToday';

/** Home's answer, with the queued work that it does not hold yet. */
export interface HomeProps<H extends Home = Home> {
  home: H;
  queued: Loaded<H>['queued'];
  refetch: () => unknown;
}

export function useHome(): Loaded<Home> {
  const source = useResource(homeResource);
  const today = useToday();
  const isYesterdays = source.data !== undefined && source.data.day < today;
  const startNewDay = useEffectEvent(() => void source.refetch());

  // Midnight changes every figure without any write to announce it.
  useEffect(() => {
    if (isYesterdays) startNewDay();
  }, [isYesterdays]);

  return source;
}

export function useLabQuality(): Loaded<{ periods: LabQuality[] }> {
  return useResource(qualityResource);
}
