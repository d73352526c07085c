import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { NotificationSettings } from '@/components/notifications/NotificationSettings';
import { ProfileCard } from '@/components/settings/ProfileCard';
import { VerifiedBadge } from '@/components/settings/VerifiedBadge';
import { Screen } from '@/components/shell/Screen';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import { useCan, useMe } from '@/contexts/SessionContext';
import { useNav } from '@/hooks/useNav';
import { useOwnAccount } from '@/hooks/useOwnAccount';
import { usePasswordState } from '@/hooks/useStaff';

export function SettingsScreen(): ReactNode {
  const nav = useNav();
  const { lab } = useMe();
  const managesLab = useCan('manageLab');
  const { signOut } = useOwnAccount();
  const lacksPassword = usePasswordState().data?.isSet === false;

  return (
    <Screen>
      <ProfileCard />
      <Row
        icon="key-outline"
        title="Password"
        subtitle={lacksPassword ? 'Set one to sign in without a code' : 'Change it'}
        onPress={() => nav.open('Password')}
      />
      <SectionHeading title="Lab" />
      <Row
        icon="business-outline"
        title="Lab details"
        subtitle={lab.name}
        badges={lab.verified && <VerifiedBadge />}
        onPress={() => nav.open('LabDetails')}
      />
      {managesLab && (
        <Row
          icon="people-outline"
          title="Staff"
          subtitle="Add people and change roles"
          onPress={() => nav.open('Staff')}
        />
      )}
      <NotificationSettings />
      <Button variant="secondary" icon="log-out-outline" label="Sign out" onPress={signOut} />
      <Text variant="caption" align="center">
        Vialdesk version {Constants.expoConfig?.version}
      </Text>
    </Screen>
  );
}
