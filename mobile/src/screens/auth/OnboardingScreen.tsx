import { getLocales } from 'expo-localization';
import { useController } from 'react-hook-form';
import { ApiProvider } from '../../components/account/ApiProvider';
import { ProfileFields } from '../../components/account/ProfileFields';
import { submitProfileForm, useProfileForm } from '../../components/account/profileForm';
import { Button, Column, Segments, Text } from '../../components/ui';
import { deviceTimeZone } from '../../format/timeZone';
import { useCreateProfile } from '../../hooks/query/auth';
import type { AuthScreenProps } from './authParams';
import { AuthStep } from './AuthStep';

const UNIT_OPTIONS = [
  { value: 'kg', label: 'kg' },
  { value: 'lb', label: 'lb' },
] as const;

function NewProfileForm({ token }: { token: string }) {
  const create = useCreateProfile(token);
  const form = useProfileForm({
    displayName: '',
    handle: '',
    bodyWeight: '',
    unit: getLocales()[0].regionCode === 'US' ? 'lb' : 'kg',
  });
  const createProfile = () =>
    submitProfileForm(form, (profile) => create.mutateAsync({ ...profile, timeZone: deviceTimeZone() }));
  const { field: unit } = useController({ control: form.control, name: 'unit' });
  return (
    <AuthStep
      title="Set up your profile"
      message="You can change all of this later."
      footer={<Button label="Continue" busy={create.isPending} onPress={createProfile} />}
    >
      <ProfileFields form={form}>
        <Column gap="sm">
          <Text variant="label" color="soft">
            You lift in
          </Text>
          <Segments label="Weight unit" options={UNIT_OPTIONS} value={unit.value} onChange={unit.onChange} />
        </Column>
      </ProfileFields>
    </AuthStep>
  );
}

/** The new account's token is only kept once it has a profile. */
export function OnboardingScreen({ route }: AuthScreenProps<'Onboarding'>) {
  const { token } = route.params;
  return (
    <ApiProvider token={token}>
      <NewProfileForm token={token} />
    </ApiProvider>
  );
}
