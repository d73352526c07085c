import { zodResolver } from '@hookform/resolvers/zod';
import { formatIdentifier, isEmail } from '@vialdesk/domain/accounts/identifier';
import { CODE_MINUTES, verifyCode } from '@vialdesk/domain/contracts/auth';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { FormText } from '@/components/ui/FormFields';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { fonts, space } from '@/constants/theme';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import type { SignIn } from '@/hooks/useSignIn';
import { ResendButton } from './ResendButton';
import { SignInFailure } from './SignInFailure';

export function CodeStep({
  signIn,
  identifier,
}: {
  signIn: SignIn;
  identifier: string;
}): ReactNode {
  const form = useForm({
    resolver: zodResolver(verifyCode.body),
    defaultValues: { identifier, code: '' },
  });
  const submit = form.handleSubmit(({ code }) => signIn.withCode(identifier, code));
  useAndroidBack(signIn.startOver);

  function resend(): Promise<boolean> {
    form.reset();
    return signIn.sendCode(identifier);
  }

  return (
    <>
      <Stack gap="xs">
        <Text role="heading" aria-level={2} variant="heading">
          Enter your code
        </Text>
        <Text variant="detail">
          If <Text variant="label">{formatIdentifier(identifier)}</Text> is a partner account, a
          code is on its way{isEmail(identifier) ? '' : ', by SMS or to its email'}. It works for{' '}
          {CODE_MINUTES} minutes.
        </Text>
      </Stack>
      <FormText
        control={form.control}
        name="code"
        label="Six-digit code"
        icon="keypad-outline"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        inputStyle={styles.code}
        onChangeText={(code) => verifyCode.body.shape.code.safeParse(code).success && submit()}
        onSubmitEditing={() => submit()}
      />
      <SignInFailure failure={signIn.failure} />
      <Stack style={styles.actions}>
        <Button label="Sign in" busy={signIn.busyWith === 'signingIn'} onPress={submit} />
        <ResendButton onResend={resend} />
        <Button variant="link" label="Back" icon="arrow-back" onPress={signIn.startOver} />
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: fonts.semibold, fontSize: 20, letterSpacing: 6 },
  actions: { marginBottom: -space.md },
});
