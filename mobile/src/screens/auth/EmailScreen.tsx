import { zodResolver } from '@hookform/resolvers/zod';
import { authRoutes, CODE_LENGTH } from '@rackmates/core/auth/contract';
import { useForm } from 'react-hook-form';
import { reasonFor } from '../../api/ApiError';
import { Button, FormField } from '../../components/ui';
import { useRequestCode } from '../../hooks/query/auth';
import type { AuthScreenProps } from './authParams';
import { AuthStep } from './AuthStep';

export function EmailScreen({ navigation }: AuthScreenProps<'Email'>) {
  const request = useRequestCode();
  const form = useForm({ defaultValues: { email: '' }, resolver: zodResolver(authRoutes.requestCode.body) });
  const submit = form.handleSubmit(({ email }) =>
    request.mutate(email, {
      onSuccess: () => navigation.navigate('Code', { email }),
      onError: (error) => form.setError('email', { message: reasonFor(error) }),
    }),
  );
  return (
    <AuthStep
      title="What’s your email?"
      message={`We’ll send a ${CODE_LENGTH}-digit code. New or returning, there’s no password to remember.`}
      footer={<Button label="Send code" busy={request.isPending} onPress={submit} />}
    >
      <FormField
        control={form.control}
        name="email"
        label="Email"
        autoFocus
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => void submit()}
      />
    </AuthStep>
  );
}
