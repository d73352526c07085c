import { roleLabels, rolesThatCan, type Ability } from '@vialdesk/domain/permissions';
import type { ReactNode } from 'react';
import { Screen } from '@/components/shell/Screen';
import { EmptyState } from '@/components/ui/EmptyState';
import { useNav } from '@/hooks/useNav';

export function NotForRoleScreen({ ability }: { ability: Ability }): ReactNode {
  const nav = useNav();
  const allowed = rolesThatCan(ability).map((role) => `the ${roleLabels[role].toLowerCase()}`);
  return (
    <Screen centred>
      <EmptyState
        icon="lock-closed-outline"
        title="This screen is not part of your role"
        hint={`It is for ${allowed.join(' and ')}. Ask them if you need something from it.`}
        action={{ label: 'Go to Home', onPress: () => nav.open('Home') }}
      />
    </Screen>
  );
}
