import { entryWeight } from '@rackmates/core/weights/units';
import { useNavigation } from '@react-navigation/native';
import { ProfileFields } from '../../components/account/ProfileFields';
import { submitProfileForm, useProfileForm } from '../../components/account/profileForm';
import { Button, FormScreen, Header, Notice } from '../../components/ui';
import { useMe, useUnit } from '../../hooks/data/account';
import { useIsOffline } from '../../hooks/data/sync';
import { useUpdateMe } from '../../hooks/query/me';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';

export function EditProfileScreen() {
  const navigation = useNavigation();
  const me = useMe();
  const unit = useUnit();
  const isOffline = useIsOffline();
  const updateMe = useUpdateMe();
  const bodyWeight = me.bodyWeightKg === null ? '' : String(entryWeight(me.bodyWeightKg, unit, unit));

  const form = useProfileForm({ displayName: me.displayName, handle: me.handle, unit, bodyWeight });
  const { isDirty, isSubmitting } = form.formState;
  const markSaved = useLeaveGuard(isDirty);
  const saveProfile = () =>
    submitProfileForm(form, async ({ displayName, handle, bodyWeightKg }) => {
      // An unedited field holds a rounded value, which must not replace the stored `bodyWeightKg`.
      const isWeightEdited = form.getValues('bodyWeight') !== bodyWeight;
      await updateMe.mutateAsync({ displayName, handle, ...(isWeightEdited && { bodyWeightKg }) });
      markSaved();
      navigation.goBack();
    });

  return (
    <FormScreen
      header={<Header title="Edit profile" />}
      footer={<Button label="Save" busy={isSubmitting} onPress={saveProfile} />}
    >
      {isOffline && (
        <Notice icon="cloud-offline" message="Offline. Saving your profile needs a connection." />
      )}
      <ProfileFields form={form} />
    </FormScreen>
  );
}
