import type { ReactNode } from 'react';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { useIsOnline } from '@/hooks/useConnection';
import { useNav } from '@/hooks/useNav';
import type { Saving } from '@/hooks/useSaveAndLeave';

export function SaveBar({ label, saving }: { label: string; saving: Saving }): ReactNode {
  const nav = useNav();
  const online = useIsOnline();
  return (
    <ActionBar reason={online ? null : 'Saving this needs a connection.'} error={saving.error}>
      <Button variant="secondary" label="Cancel" onPress={nav.back} />
      <Button label={label} disabled={!online} busy={saving.busy} onPress={saving.submit} />
    </ActionBar>
  );
}
