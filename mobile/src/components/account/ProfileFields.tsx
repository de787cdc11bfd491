import { handleSchema, normalHandle } from '@rackmates/core/users/contract';
import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useHandleAvailable } from '../../hooks/query/auth';
import { Column, FormField, Icon, Notice, Text } from '../ui';
import type { ProfileForm } from './profileForm';

function HandleField({ form: { control } }: { form: ProfileForm }) {
  const typed = useWatch({ control, name: 'handle' });
  const available = useHandleAvailable(typed);
  // Too short is not yet a fault while the lifter is typing.
  const malformed = handleSchema.safeParse(typed).error?.issues.find(({ code }) => code !== 'too_small');
  return (
    <FormField
      control={control}
      name="handle"
      label="Handle"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="off"
      leading={<Text color="soft">@</Text>}
      trailing={available && <Icon name="checkmark-circle" color="gain" />}
      error={available === false ? `@${normalHandle(typed)} is taken` : malformed?.message}
      hint={available ? `Friends will find you as @${normalHandle(typed)}` : '3–20 letters, digits or _'}
    />
  );
}

/** Name, handle and body weight. `children` go before the body weight. */
export function ProfileFields({ form, children }: { form: ProfileForm; children?: ReactNode }) {
  const { control } = form;
  const unit = useWatch({ control, name: 'unit' });
  const refusal = useFormState({ control }).errors.root?.message;
  return (
    <Column gap="lg">
      {refusal !== undefined && <Notice kind="error" message={refusal} />}
      <FormField
        control={control}
        name="displayName"
        label="Display name"
        autoComplete="name"
        autoCapitalize="words"
      />
      <HandleField form={form} />
      {children}
      <FormField
        control={control}
        name="bodyWeight"
        label="Body weight"
        inputMode="decimal"
        trailing={<Text color="soft">{unit}</Text>}
        hint="Optional. Only you can see it."
      />
    </Column>
  );
}
