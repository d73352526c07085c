import { putLab, updateLab } from '@vialdesk/domain/contracts/labs';
import type { Deps } from '../deps';
import type { Api } from '../http/api';
import { editLabDetails, saveLab } from './commands';

export function labRoutes(api: Api, deps: Deps): void {
  api.write(putLab, (tx, { params, body }) => saveLab(tx, deps, params.id, body));
  api.write(updateLab, (tx, { actor, body }) => editLabDetails(tx, actor, body));
}
