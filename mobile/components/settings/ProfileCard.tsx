import { formatPhone } from '@vialdesk/domain/accounts/identifier';
import { roleLabels } from '@vialdesk/domain/permissions';
import type { ReactNode } from 'react';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Inline } from '@/components/ui/Inline';
import { Stack } from '@/components/ui/Stack';
import { Strip } from '@/components/ui/Strip';
import { Text } from '@/components/ui/Text';
import { useMe } from '@/contexts/SessionContext';
import { useOwnAccount } from '@/hooks/useOwnAccount';

export function ProfileCard(): ReactNode {
  const { name, role, email, phone, qualification, registrationNo } = useMe().staff;
  const { switchUser } = useOwnAccount();
  const credentials = [qualification, registrationNo].filter(Boolean).join(' · ');

  return (
    <Card variant="outlined" label="Profile">
      <Inline gap="md">
        <Avatar name={name} size={48} />
        <Stack grow gap="none">
          <Text variant="heading">{name}</Text>
          <Text variant="detail">{roleLabels[role]}</Text>
        </Stack>
      </Inline>
      {email ? <Strip icon="mail-outline" text={email} /> : null}
      {phone ? <Strip icon="call-outline" text={formatPhone(phone)} /> : null}
      {credentials ? <Strip icon="school-outline" text={credentials} /> : null}
      <Button variant="secondary" icon="swap-horizontal" label="Switch user" onPress={switchUser} />
    </Card>
  );
}
