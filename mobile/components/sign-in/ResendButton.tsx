import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { useClock, useNow } from '@/hooks/useClock';

// A new code cancels the last one, so give the last one time to arrive.
const PAUSE_SECONDS = 30;

export function ResendButton({ onResend }: { onResend(): Promise<boolean> }): ReactNode {
  const clock = useClock();
  const now = useNow();
  const [sentAt, setSentAt] = useState(now);
  const wait = PAUSE_SECONDS - Math.floor(Math.abs(now - sentAt) / 1000);

  async function resend(): Promise<void> {
    if (await onResend()) setSentAt(clock.now().getTime());
  }

  return (
    <Button
      variant="secondary"
      label={wait > 0 ? `Send a new code in ${wait} s` : 'Send a new code'}
      disabled={wait > 0}
      onPress={resend}
    />
  );
}
