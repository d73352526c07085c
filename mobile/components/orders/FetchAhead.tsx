import { useFetchAhead } from '@/hooks/useFetchAhead';

export function FetchAhead(): null {
  useFetchAhead();
  return null;
}
