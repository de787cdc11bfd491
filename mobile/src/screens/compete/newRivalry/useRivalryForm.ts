import { zodResolver } from '@hookform/resolvers/zod';
import { newRivalrySchema, type NewRivalry, type Rivalry } from '@rackmates/core/rivalries/contract';
import { END_DAY_REFUSAL, isValidEndDay } from '@rackmates/core/rivalries/endDay';
import { startingTerms } from '@rackmates/core/rivalries/terms';
import type { Lifter } from '@rackmates/core/users/contract';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { ApiError, reasonFor } from '../../../api/ApiError';
import { usePremium } from '../../../hooks/premium/usePremium';
import { useCreateRivalry } from '../../../hooks/query/rivalries';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useToday } from '../../../hooks/useNow';
import { useServices } from '../../../hooks/useServices';

const FIELDS = [
  { name: 'muscle', reminder: 'Check the muscle group above.' },
  { name: 'endDay', reminder: 'Check the last day above.' },
  { name: 'inviteeIds', reminder: 'Check your rivals above.' },
] as const;

export function useRivalryForm(friends: Lifter[], earlier: Rivalry | undefined) {
  const navigation = useNavigation();
  const { newId } = useServices();
  const { unlock } = usePremium();
  const { mutateAsync: create } = useCreateRivalry();
  const today = useToday();
  const schema = newRivalrySchema.refine(({ endDay }) => isValidEndDay(endDay, today), {
    path: ['endDay'],
    error: END_DAY_REFUSAL,
  });
  const { control, handleSubmit, setError, formState } = useForm<NewRivalry>({
    mode: 'onChange',
    resolver: zodResolver(schema),
    defaultValues: { id: newId(), ...startingTerms(today, friends, earlier) },
  });
  const { errors, isDirty, isSubmitted, isSubmitting } = formState;
  const allowLeaving = useLeaveGuard(isDirty);

  const submit = handleSubmit(async (form) => {
    if (!(await unlock('rivalry'))) return;
    try {
      const { id } = await create(form);
      allowLeaving();
      navigation.dispatch(StackActions.replace('Rivalry', { rivalryId: id }));
    } catch (error) {
      const field = FIELDS.find(({ name }) => error instanceof ApiError && error.refusal.field === name);
      setError(field?.name ?? 'root', { message: reasonFor(error) });
    }
  });
  // The field at fault may have scrolled out of sight.
  const reminder = isSubmitted ? FIELDS.find(({ name }) => errors[name])?.reminder : undefined;
  return { control, today, submit, isSubmitting, failure: errors.root?.message ?? reminder };
}
