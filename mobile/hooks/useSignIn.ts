import { requestCode } from '@vialdesk/domain/contracts/auth';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useBackend } from '@/contexts/SessionContext';
import { asCallError, type CallError } from '@/services/http/errors';
import {
  forgetPeople,
  loadRecentPeople,
  recentPeople,
  rememberPerson,
  type RecentPerson,
} from '@/services/recentPeople';

export interface SignIn {
  recent: RecentPerson[];
  forgetRecent(): Promise<void>;
  /** The identifier that a code has been asked for, while it is awaited. */
  awaitingCodeFor: string | null;
  busyWith: 'signingIn' | 'sendingCode' | null;
  failure: { error: CallError; retry(): Promise<boolean> } | null;
  /** These three say whether they succeeded. */
  withPassword(identifier: string, password: string): Promise<boolean>;
  withCode(identifier: string, code: string): Promise<boolean>;
  sendCode(identifier: string): Promise<boolean>;
  startOver(): void;
}

export function useSignIn(): SignIn {
  const backend = useBackend();
  const recent = useStore(recentPeople);
  const [awaitingCodeFor, setAwaitingCodeFor] = useState<string | null>(null);
  const [busyWith, setBusyWith] = useState<SignIn['busyWith']>(null);
  const [failure, setFailure] = useState<SignIn['failure']>(null);
  useEffect(() => void loadRecentPeople(), []);

  async function attempt(task: SignIn['busyWith'], work: () => Promise<void>): Promise<boolean> {
    setBusyWith(task);
    setFailure(null);
    const error = await work().then(() => null, asCallError);
    setBusyWith(null);
    setFailure(error && { error, retry: () => attempt(task, work) });
    return !error;
  }

  async function enter(
    claim: Pick<RecentPerson, 'identifier' | 'hasPassword'>,
    proving: Promise<void>,
  ): Promise<void> {
    await proving.catch(async (error: unknown) => {
      if (asCallError(error).barsAccount) {
        await forgetPeople(({ identifier }) => identifier === claim.identifier);
      }
      throw error;
    });
    const staff = backend.session.getState().me?.staff;
    if (staff) await rememberPerson({ ...claim, id: staff.id, name: staff.name });
  }

  return {
    recent,
    forgetRecent: () => forgetPeople(() => true),
    awaitingCodeFor,
    busyWith,
    failure,
    withPassword: (identifier, password) =>
      attempt('signingIn', () =>
        enter(
          { identifier, hasPassword: true },
          backend.signInWithPassword({ identifier, password }),
        ),
      ),
    withCode: (identifier, code) =>
      attempt('signingIn', () =>
        enter({ identifier, hasPassword: false }, backend.signInWithCode({ identifier, code })),
      ),
    sendCode: (identifier) =>
      attempt('sendingCode', async () => {
        await backend.publicApi.call(requestCode, { body: { identifier } });
        setAwaitingCodeFor(identifier);
      }),
    startOver() {
      setAwaitingCodeFor(null);
      setFailure(null);
    },
  };
}
