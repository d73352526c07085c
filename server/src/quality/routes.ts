import { getLabQuality, qualityPeriods } from '@vialdesk/domain/contracts/quality';
import type { Deps } from '../deps';
import type { Api } from '../http/api';
import { readQuality } from './figures';

export function qualityRoutes(api: Api, { db, clock }: Deps): void {
  api.handle(getLabQuality, async ({ actor }) => ({
    periods: await Promise.all(
      qualityPeriods.map((days) => readQuality(db, actor.labId, days, clock())),
    ),
  }));
}
