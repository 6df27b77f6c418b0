import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MIN } from '@tracker/core';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ErrorText } from '../../ui/banner';
import { Button, TextButton } from '../../ui/button';
import { Column } from '../../ui/layout';
import { Screen, ScreenHeader, ScreenTitle } from '../../ui/screen';
import { Text } from '../../ui/text';
import { CodeInput } from './code-input';
import { useRequestCode, useVerifyCode } from './use-sign-in';

export function CodeScreen(): ReactNode {
  const { email } = useLocalSearchParams<{ email: string }>();
  const [code, setCode] = useState('');
  const [wasResent, setWasResent] = useState(false);
  const verification = useVerifyCode(email);
  const resending = useRequestCode(() => {
    setWasResent(true);
    setCode('');
    verification.clearError();
  });
  const error = verification.error ?? resending.error;

  function handleCodeChange(nextCode: string): void {
    if (nextCode === code) return;
    setCode(nextCode);
    verification.clearError();
    if (nextCode.length === SIGN_IN_CODE_LENGTH) verification.send(nextCode);
  }

  function resendCode(): void {
    verification.clearError();
    resending.send(email);
  }

  const footer = (
    <>
      <TextButton label="Send a new code" isDisabled={resending.isPending} onPress={resendCode} />
      <Button
        label="Continue"
        isDisabled={code.length < SIGN_IN_CODE_LENGTH}
        isBusy={verification.isPending}
        onPress={() => verification.send(code)}
      />
    </>
  );
  return (
    <Screen header={<ScreenHeader />} footer={footer} gap={32}>
      <ScreenTitle title="Check your email">
        We sent a six-digit code to <Text variant="bodyStrong">{email}</Text>. It works for{' '}
        {SIGN_IN_CODE_LIFETIME_MIN} minutes.
      </ScreenTitle>
      <Column gap={12}>
        <CodeInput code={code} isInvalid={verification.error !== null} onChange={handleCodeChange} />
        <ErrorText message={error} />
        {wasResent && error === null && (
          <Text variant="footnote" color="textSecondary">
            We sent a new code. Earlier ones no longer work.
          </Text>
        )}
      </Column>
    </Screen>
  );
}
