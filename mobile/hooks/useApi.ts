import { useWorkspace } from '@/contexts/SessionContext';
import type { Api } from '@/services/http/api';

export { asCallError } from '@/services/http/errors';

/** For one-off calls whose answers are not cached, such as a file or a signed link. */
export function useApi(): Api {
  return useWorkspace().api;
}
