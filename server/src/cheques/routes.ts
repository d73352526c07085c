import { dayOf } from '@vialdesk/domain/calendar';
import { listCheques, markCheque, reverseCheque } from '@vialdesk/domain/contracts/cheques';
import type { Deps } from '../deps';
import type { Api } from '../http/api';
import { mark, reverseBounced } from './commands';
import { pageOfCheques } from './register';

export function chequeRoutes(api: Api, { db, clock }: Deps): void {
  api.handle(listCheques, ({ actor, query }) =>
    pageOfCheques(db, actor.labId, query, dayOf(clock())),
  );
  api.write(markCheque, (tx, { actor, params, body }) => mark(tx, actor, params.id, body));
  api.write(reverseCheque, (tx, { actor, params }) => reverseBounced(tx, actor, params.id));
}
