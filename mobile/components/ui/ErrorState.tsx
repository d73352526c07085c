import type { ReactNode } from 'react';
import { EmptyState } from './EmptyState';

export interface Failure {
  message: string;
  isConnection?: boolean;
}

export function ErrorState({
  error,
  onRetry,
}: {
  error: Failure;
  onRetry: () => unknown;
}): ReactNode {
  return (
    <EmptyState
      icon={error.isConnection ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title="Could not load this"
      hint={error.message}
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}
