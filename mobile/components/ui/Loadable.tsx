import type { ReactNode } from 'react';
import { ErrorState, type Failure } from './ErrorState';
import { LoadingState } from './LoadingState';

export interface Source<Data> {
  data: Data | undefined;
  error: Failure | null;
  refetch(): unknown;
}

interface Props<Data> {
  source: Source<Data>;
  isEmpty?(data: Data): boolean;
  empty?: ReactNode;
  children(data: Data): ReactNode;
}

/** Shows data when there is any, however old, and otherwise why there is none. */
export function Loadable<Data>({ source, isEmpty, empty, children }: Props<Data>): ReactNode {
  const { data, error } = source;
  if (data !== undefined) return isEmpty?.(data) ? empty : children(data);
  return error ? <ErrorState error={error} onRetry={() => source.refetch()} /> : <LoadingState />;
}
