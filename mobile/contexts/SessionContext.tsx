import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import type { Me } from '@vialdesk/domain/contracts/me';
import { can, type Ability } from '@vialdesk/domain/permissions';
import { createContext, use, useEffect, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';
import type { Backend, SessionState } from '@/services/backend';
import { connectPush } from '@/services/push/connect';
import type { Workspace } from '@/services/session/workspace';
import type { PushChannel } from '@/types/push';

interface Handed {
  backend: Backend;
  push: PushChannel;
}

type Session = Omit<SessionState, 'workspace'> &
  Pick<Backend, 'signInWithPassword' | 'signInWithCode' | 'signOut'>;

const SessionContext = createContext<(Handed & SessionState) | null>(null);
const nobodysCache = new QueryClient();

export function SessionProvider({
  backend,
  push,
  children,
}: Handed & { children: ReactNode }): ReactElement {
  const session = useStore(backend.session);
  const { workspace } = session;
  useEffect(() => (workspace ? connectPush(push, workspace) : undefined), [push, workspace]);

  return (
    <SessionContext value={{ ...session, backend, push }}>
      <QueryClientProvider client={workspace?.cache.client ?? nobodysCache}>
        {children}
      </QueryClientProvider>
    </SessionContext>
  );
}

function useSessionContext(): Handed & SessionState {
  const context = use(SessionContext);
  if (!context) throw new Error('This needs a SessionProvider above it.');
  return context;
}

export function useBackend(): Backend {
  return useSessionContext().backend;
}

export function usePushChannel(): PushChannel {
  return useSessionContext().push;
}

export function useSession(): Session {
  const { status, me, notice, backend } = useSessionContext();
  const { signInWithPassword, signInWithCode, signOut } = backend;
  return { status, me, notice, signInWithPassword, signInWithCode, signOut };
}

export function useMe(): Me {
  const { me } = useSessionContext();
  if (!me) throw new Error('This is drawn only while somebody is signed in.');
  return me;
}

export function useWorkspace(): Workspace {
  const { workspace } = useSessionContext();
  if (!workspace) throw new Error('This is drawn only while somebody is signed in.');
  return workspace;
}

export function useCan(ability: Ability): boolean {
  const { me } = useSessionContext();
  return me !== null && can(me.staff.role, ability);
}
