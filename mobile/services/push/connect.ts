import { updateMe } from '@vialdesk/domain/contracts/me';
import type { PushChannel, Unsubscribe } from '@/types/push';
import type { Workspace } from '../session/workspace';

/** A failure costs nothing, since the app registers again every time it opens. */
export function registerPush(push: PushChannel, { api }: Workspace): Promise<unknown> {
  return push
    .register()
    .then((pushToken) => api.call(updateMe, { body: { pushToken } }))
    .catch(() => undefined);
}

export function connectPush(push: PushChannel, workspace: Workspace): Unsubscribe {
  void registerPush(push, workspace);
  return push.onMessage(() => void workspace.refresh(['notifications']));
}
