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

/** The form behind `ProfileFields`. `submit` puts a refusal at its field and keeps what was typed. */
export function useProfileForm(
  defaultValues: z.input<typeof profileFormSchema>,
  save: (profile: Profile) => Promise<unknown>,
) {
  const form = useForm({ defaultValues, resolver: zodResolver(profileFormSchema) });
  const submit = form.handleSubmit((profile) =>
    save(profile).catch((error: unknown) => {
      const atHandle = error instanceof ApiError && error.refusal.field === 'handle';
      form.setError(atHandle ? 'handle' : 'root', { message: reasonFor(error) });
    }),
  );
  return { form, submit };
}

export type ProfileForm = ReturnType<typeof useProfileForm>['form'];
