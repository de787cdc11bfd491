import { CODE_LENGTH, CODE_LIFE_MINUTES } from '@rackmates/core/auth/contract';
import { useState } from 'react';
import { reasonFor } from '../../api/ApiError';
import { Button, Field, useToast } from '../../components/ui';
import { useExchangeCode, useRequestCode } from '../../hooks/query/auth';
import { font, themedStyles } from '../../theme';
import type { AuthScreenProps } from './authParams';
import { AuthStep } from './AuthStep';

export function CodeScreen({ navigation, route }: AuthScreenProps<'Code'>) {
  const { email } = route.params;
  const [code, setCode] = useState('');
  const exchange = useExchangeCode(email);
  const request = useRequestCode();
  const toast = useToast();

  const submit = (digits: string) =>
    exchange.mutate(digits, {
      onSuccess: ({ token, me }) => me ?? navigation.replace('Onboarding', { token }),
    });

  const type = (typed: string) => {
    const digits = typed.replace(/\D/g, '').slice(0, CODE_LENGTH);
    if (digits === code) return;
    setCode(digits);
    if (digits.length === CODE_LENGTH) submit(digits);
    else exchange.reset();
  };

  const resend = () =>
    request.mutate(email, {
      onSuccess() {
        type('');
        toast({ message: 'A new code is on its way' });
      },
      onError: (error) => toast({ kind: 'error', message: reasonFor(error) }),
    });

  return (
    <AuthStep
      title="Check your inbox"
      message={`Enter the code we sent to ${email}. It works for ${CODE_LIFE_MINUTES} minutes.`}
      footer={
        <Button
          label="Verify"
          busy={exchange.isPending}
          disabled={code.length < CODE_LENGTH}
          onPress={() => submit(code)}
        />
      }
    >
      <Field
        label="Code"
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        value={code}
        onChangeText={type}
        error={exchange.error ? reasonFor(exchange.error) : undefined}
        style={styles.code}
      />
      <Button small look="link" label="Send it again" busy={request.isPending} onPress={resend} />
    </AuthStep>
  );
}

const styles = themedStyles(() => ({
  code: { fontFamily: font.heavy, fontSize: 30, letterSpacing: 10, textAlign: 'center' },
}));
