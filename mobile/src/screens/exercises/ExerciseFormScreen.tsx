import { Button, FormField, FormScreen, Header } from '../../components/ui';
import { useCustomExercises } from '../../hooks/data/account';
import type { ScreenProps } from '../../navigation/screenTable';
import { space, themedStyles } from '../../theme';
import { TraitFields } from './TraitFields';
import { useExerciseForm } from './useExerciseForm';

export function ExerciseFormScreen({ route: { params } }: ScreenProps<'ExerciseForm'>) {
  const edited = useCustomExercises().find(({ id }) => id === params?.exerciseId);
  const { form, save } = useExerciseForm(edited, params?.name ?? '');
  return (
    <FormScreen
      contentStyle={styles.fields}
      header={<Header title={edited ? 'Edit exercise' : 'New exercise'} />}
      footer={<Button label="Save exercise" onPress={save} />}
    >
      <FormField control={form.control} name="name" label="Name" autoCapitalize="words" enterKeyHint="done" />
      <TraitFields control={form.control} />
    </FormScreen>
  );
}

const styles = themedStyles(() => ({
  fields: { gap: space.lg },
}));
