import { putPartnerAccount } from '@vialdesk/domain/contracts/auth';
import { addStaff, getStaff, listStaff, updateStaff } from '@vialdesk/domain/contracts/staff';
import type { Deps } from '../deps';
import type { Api } from '../http/api';
import { savePartnerAccount } from './accounts';
import { addMember, editMember } from './commands';
import { findMember, listMembers } from './queries';

export function staffRoutes(api: Api, deps: Deps): void {
  api.handle(listStaff, ({ actor, query }) => listMembers(deps.db, actor.labId, query));
  api.handle(getStaff, ({ actor, params }) => findMember(deps.db, actor.labId, params.id));
  api.write(addStaff, (tx, { actor, body }) => addMember(tx, deps, actor, body));
  api.write(updateStaff, (tx, { actor, params, body }) =>
    editMember(tx, deps, actor, params.id, body),
  );
  api.write(putPartnerAccount, async (tx, { params, body }) => {
    const contact = { phone: null, ...body };
    await savePartnerAccount(tx, params.id, contact);
    return { id: params.id, ...contact };
  });
}
