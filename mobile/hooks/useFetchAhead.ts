import { useEffect } from 'react';
import { useBackend, useMe, useWorkspace } from '@/contexts/SessionContext';
import { createFetchAhead } from '@/services/fetchAhead';

const CHECK_MS = 2_000;

export function useFetchAhead(): void {
  const { cache } = useWorkspace();
  const { connection } = useBackend();
  const { role } = useMe().staff;

  useEffect(() => {
    const ahead = createFetchAhead(cache, role);
    let round: Promise<void> | null = null;
    function check(): void {
      if (round || !connection.isOnline()) return;
      round = ahead.catchUp(connection.now()).finally(() => (round = null));
    }

    check();
    const timer = setInterval(check, CHECK_MS);
    return () => {
      clearInterval(timer);
      ahead.stop();
    };
  }, [cache, connection, role]);
}
