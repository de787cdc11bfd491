import { bodyWeightKgSchema, displayNameSchema, handleSchema } from '@rackmates/core/users/contract';
import { parseDecimal, toKg, UNITS } from '@rackmates/core/weights/units';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { ApiError, reasonFor } from '../../api/ApiError';

const profileFormSchema = z
  .object({
    displayName: displayNameSchema,
    handle: handleSchema,
    unit: z.enum(UNITS),
    bodyWeight: z.string().trim(),
  })
  .transform(({ bodyWeight, ...profile }, context) => {
    const kg = bodyWeight === '' ? null : toKg(parseDecimal(bodyWeight) ?? NaN, profile.unit);
    for (const { message } of bodyWeightKgSchema.safeParse(kg).error?.issues ?? []) {
      context.addIssue({ code: 'custom', path: ['bodyWeight'], message });
    }
    return { ...profile, bodyWeightKg: kg };
  });

type Profile = z.output<typeof profileFormSchema>;

/** Form state for `ProfileFields`. */
export function useProfileForm(defaultValues: z.input<typeof profileFormSchema>) {
  return useForm({ defaultValues, resolver: zodResolver(profileFormSchema) });
}

export type ProfileForm = ReturnType<typeof useProfileForm>;

/** Validates `form` and calls `save`. An API error is set on its field, and the input is kept. */
export function submitProfileForm(form: ProfileForm, save: (profile: Profile) => Promise<unknown>) {
  const submit = form.handleSubmit((profile) =>
    save(profile).catch((error: unknown) => {
      const isHandleError = error instanceof ApiError && error.refusal.field === 'handle';
      form.setError(isHandleError ? 'handle' : 'root', { message: reasonFor(error) });
    }),
  );
  return submit();
}
