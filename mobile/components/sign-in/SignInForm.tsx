import { zodResolver } from '@hookform/resolvers/zod';
import { formatIdentifier } from '@vialdesk/domain/accounts/identifier';
import { identifierIn, login } from '@vialdesk/domain/contracts/auth';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { FormText } from '@/components/ui/FormFields';
import { Stack } from '@/components/ui/Stack';
import { useSignIn } from '@/hooks/useSignIn';
import type { RecentPerson } from '@/services/recentPeople';
import { CodeStep } from './CodeStep';
import { RecentPeople } from './RecentPeople';
import { SignInFailure } from './SignInFailure';

export function SignInForm(): ReactNode {
  const signIn = useSignIn();
  const { busyWith, awaitingCodeFor } = signIn;
  const form = useForm({
    resolver: zodResolver(login.body),
    defaultValues: { identifier: '', password: '' },
  });
  const { control } = form;
  const typed = useWatch({ control, name: 'identifier' });

  const submit = form.handleSubmit((values) =>
    signIn.withPassword(values.identifier, values.password),
  );

  async function askForCode(): Promise<void> {
    form.resetField('password');
    if (await form.trigger('identifier', { shouldFocus: true })) {
      await signIn.sendCode(identifierIn.parse(form.getValues('identifier')));
    }
  }

  function choose({ identifier, hasPassword }: RecentPerson): void {
    if (busyWith) return;
    signIn.startOver();
    form.setValue('identifier', formatIdentifier(identifier));
    form.setValue('password', '');
    form.clearErrors();
    if (hasPassword) form.setFocus('password');
    else void signIn.sendCode(identifier);
  }

  if (awaitingCodeFor) return <CodeStep signIn={signIn} identifier={awaitingCodeFor} />;
  return (
    <>
      <RecentPeople
        people={signIn.recent}
        chosen={identifierIn.safeParse(typed).data}
        onChoose={choose}
        onClear={signIn.forgetRecent}
      />
      <FormText
        control={control}
        name="identifier"
        label="Email or phone"
        icon="person-outline"
        inputMode="email"
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        onChangeText={() => form.clearErrors('identifier')}
        onNext={() => form.setFocus('password')}
      />
      <FormText
        control={control}
        name="password"
        label="Password"
        icon="lock-closed-outline"
        autoComplete="current-password"
        secureTextEntry
        returnKeyType="go"
        onSubmitEditing={() => submit()}
      />
      <SignInFailure failure={signIn.failure} />
      <Stack>
        <Button label="Sign in" busy={busyWith === 'signingIn'} onPress={submit} />
        <Button
          variant="secondary"
          label="Send me a code instead"
          busy={busyWith === 'sendingCode'}
          onPress={askForCode}
        />
      </Stack>
    </>
  );
}
