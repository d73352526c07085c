import { zodResolver } from '@hookform/resolvers/zod';
import { MIN_PASSWORD, newPasswordSchema } from '@vialdesk/domain/contracts/me';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { SaveBar } from '@/components/settings/SaveBar';
import { Screen } from '@/components/shell/Screen';
import { Card } from '@/components/ui/Card';
import { FormText } from '@/components/ui/FormFields';
import { Loadable } from '@/components/ui/Loadable';
import { Row } from '@/components/ui/Row';
import { useOwnAccount } from '@/hooks/useOwnAccount';
import { useSaveAndLeave } from '@/hooks/useSaveAndLeave';
import { usePasswordState } from '@/hooks/useStaff';

export function PasswordScreen(): ReactNode {
  const state = usePasswordState();
  const { savePassword } = useOwnAccount();
  const form = useForm({
    resolver: zodResolver(newPasswordSchema),
    defaultValues: { currentPassword: '', password: '' },
  });
  const saving = useSaveAndLeave(form, 'Password saved', async (values) => {
    const written = await savePassword(values);
    // The minutes in which a code stands in for the old password may have run out.
    if (!written.ok && written.error.field === 'currentPassword') await state.refetch();
    return written;
  });

  return (
    <Screen footer={state.data && <SaveBar label="Save" saving={saving} />}>
      <Loadable source={state}>
        {({ isSet, needsCurrent }) => (
          <Card>
            <Row
              bare
              icon="key-outline"
              title={isSet ? 'Change your password' : 'Set a password'}
              subtitle={
                isSet
                  ? 'You will be signed out on your other devices.'
                  : 'Then you can sign in without waiting for a code.'
              }
            />
            {needsCurrent && (
              <FormText
                control={form.control}
                name="currentPassword"
                label="Current password"
                hint="Forgotten it? Sign out, sign in with a code, and come back here."
                autoComplete="current-password"
                secureTextEntry
                onNext={() => form.setFocus('password')}
              />
            )}
            <FormText
              control={form.control}
              name="password"
              label="New password"
              hint={`At least ${MIN_PASSWORD} characters. A few words work well.`}
              autoComplete="new-password"
              secureTextEntry
              returnKeyType="done"
              onSubmitEditing={saving.submit}
            />
          </Card>
        )}
      </Loadable>
    </Screen>
  );
}
