import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import type { SignIn } from '@/hooks/useSignIn';

export function SignInFailure({ failure }: Pick<SignIn, 'failure'>): ReactNode {
  if (!failure) return null;
  const { error, retry } = failure;
  const action = error.isConnection ? { label: 'Retry', onPress: retry } : undefined;
  return <Banner tone="error" title={error.message} action={action} />;
}
