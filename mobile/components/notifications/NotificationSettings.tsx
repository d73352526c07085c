import {
  toggleGroupLabels,
  toggleGroupsFor,
  type ToggleGroup,
} from '@vialdesk/domain/notifications/kinds';
import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { Loadable } from '@/components/ui/Loadable';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Strip } from '@/components/ui/Strip';
import { toast } from '@/components/ui/Toast';
import { Toggle } from '@/components/ui/Toggle';
import { useCan, useMe } from '@/contexts/SessionContext';
import { useToggles } from '@/hooks/useNotifications';
import { PermissionBanner } from './PermissionBanner';

export function NotificationSettings(): ReactNode {
  const { role } = useMe().staff;
  const getsPanicValues = useCan('runPipeline');
  const toggles = useToggles();

  async function change(group: ToggleGroup, isOn: boolean): Promise<void> {
    const written = await toggles.change(group, isOn);
    if (!written.ok) toast(written.error.message, 'error');
  }

  return (
    <>
      <SectionHeading title="Notifications" />
      <PermissionBanner />
      <Card>
        <Loadable source={toggles}>
          {(current) =>
            toggleGroupsFor(role).map((group) => (
              <Toggle
                key={group}
                label={toggleGroupLabels[group]}
                value={current[group]}
                onChange={(isOn) => void change(group, isOn)}
              />
            ))
          }
        </Loadable>
        {getsPanicValues && (
          <Strip icon="lock-closed-outline" text="Panic values cannot be switched off." />
        )}
      </Card>
    </>
  );
}
