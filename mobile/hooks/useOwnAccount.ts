import { setPassword, type NewPassword } from '@vialdesk/domain/contracts/me';
import { useMe, useSession } from '@/contexts/SessionContext';
import { forgetPeople, rememberHasPassword } from '@/services/recentPeople';
import type { Written } from '@/services/writer';
import { useWrite } from './useWrite';

interface OwnAccount {
  /** Signs out, and leaves this person's name on the sign-in screen. */
  switchUser(): Promise<void>;
  signOut(): Promise<void>;
  savePassword(body: NewPassword): Promise<Written<void>>;
}

export function useOwnAccount(): OwnAccount {
  const { id } = useMe().staff;
  const session = useSession();
  const password = useWrite(setPassword, { refreshes: ['staff'] });

  return {
    switchUser: session.signOut,
    async signOut() {
      await forgetPeople((person) => person.id === id);
      await session.signOut();
    },
    async savePassword(body) {
      const written = await password.send({ body });
      if (written.ok) await rememberHasPassword(id);
      return written;
    },
  };
}
