import type { ReactNode } from 'react';
import { Screen } from '@/components/shell/Screen';
import { ChangeRow } from '@/components/staff/ChangeRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { EndlessList } from '@/components/ui/EndlessList';
import { useChangeLog } from '@/hooks/useStaff';

export function ChangeLogScreen({ staffId }: { staffId?: string }): ReactNode {
  const log = useChangeLog(staffId);
  return (
    <Screen scroll={false}>
      <EndlessList
        source={log}
        keyOf={(entry) => entry.id}
        renderItem={(entry) => <ChangeRow entry={entry} />}
        empty={
          <EmptyState
            icon="time-outline"
            title="No changes yet"
            hint="Changes to staff, the letterhead and the UPI ID are listed here."
          />
        }
      />
    </Screen>
  );
}
