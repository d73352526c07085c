import { saveResults, takeStep } from '@vialdesk/domain/contracts/orders';
import type { Api } from '../http/api';
import { recordResults } from './results';
import { recordStep } from './steps';

export function pipelineRoutes(api: Api): void {
  api.write(takeStep, (tx, { actor, params, body }) => recordStep(tx, actor, params.id, body));
  api.write(saveResults, (tx, { actor, params, body }) =>
    recordResults(tx, actor, params.id, body),
  );
}
