import { zodResolver } from '@hookform/resolvers/zod';
import { createCustom, isNameTaken, withTraits, type ExerciseTraits } from '@rackmates/core/exercises/custom';
import type { CustomExercise } from '@rackmates/core/exercises/exercise';
import { guessTraits } from '@rackmates/core/exercises/guessTraits';
import { exerciseSchema } from '@rackmates/core/sync/schemas';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { capitalise } from '../../format/words';
import { useCustomExercises } from '../../hooks/data/account';
import { useCustomSlots } from '../../hooks/exercises/useCustomSlots';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch } from '../../store/hooks';
import { saveCustomExercise } from '../../store/account/thunks';
import { createRequest } from './useCreateExercise';

/** Edits `edited`, or without it creates an exercise, starting from what was searched for. */
export function useExerciseForm(edited: CustomExercise | undefined, searched: string) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { newId, now } = useServices();
  const own = useCustomExercises();
  const { makeRoom } = useCustomSlots();
  const answer = createRequest.useAnswer();

  const schema = exerciseSchema
    .pick({ primaryMuscle: true, secondaryMuscles: true, equipment: true, loadType: true })
    .extend({
      name: exerciseSchema.shape.name.refine(
        (name) => name === edited?.name || !isNameTaken(name, own, edited?.id),
        'There is already an exercise with this name',
      ),
    });
  const form = useForm<ExerciseTraits>({
    resolver: zodResolver(schema),
    defaultValues: edited ?? {
      name: searched.split(' ').map(capitalise).join(' '),
      secondaryMuscles: [],
      ...guessTraits(searched),
    },
  });
  const allowLeaving = useLeaveGuard(form.formState.isDirty);

  const save = form.handleSubmit(async (traits) => {
    if (!navigation.isFocused() || (!edited && !(await makeRoom()))) return;
    const exercise = edited
      ? withTraits(edited, traits)
      : createCustom(traits, own, { id: newId(), createdAt: now() });
    dispatch(saveCustomExercise(exercise));
    answer(exercise);
    allowLeaving();
    navigation.goBack();
  });

  return { form, save };
}
