import {
  addDisposalPhoto,
  decideDisposal,
  getDisposal,
  listDisposals,
  putDisposal,
} from '@vialdesk/domain/contracts/disposals';
import type { Deps } from '../deps';
import type { Api } from '../http/api';
import { decide, saveDisposal } from './commands';
import { addPhoto } from './photos';
import { findDisposal, pageOfDisposals } from './queries';

export function disposalRoutes(api: Api, deps: Deps): void {
  const { db } = deps;
  api.write(putDisposal, (tx, { params, body }) => saveDisposal(tx, params.id, body));
  api.handle(listDisposals, ({ actor, query }) => pageOfDisposals(db, actor.labId, query));
  api.handle(getDisposal, ({ actor, params }) =>
    findDisposal(db, { id: params.id, labId: actor.labId }),
  );
  api.write(decideDisposal, (tx, { actor, params, body }) => decide(tx, actor, params.id, body));
  api.handle(addDisposalPhoto, ({ actor, params, file, once }) =>
    addPhoto(deps, { disposalId: params.id, bytes: file.bytes, owner: actor }, once),
  );
}
