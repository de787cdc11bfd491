import { handleSchema } from '@rackmates/core/users/contract';
import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { exchangeCode, requestCode } from '../../api/auth';
import { checkHandle, createProfile, type NewProfile } from '../../api/me';
import { useSession } from '../session/useSession';
import { useApi } from '../useApi';
import { useDebounced } from '../useDebounced';

export function useRequestCode() {
  const api = useApi();
  return useMutation({ mutationFn: (email: string) => requestCode(api, email) });
}

/** Begins the session of a known account. A new one gets only its token, for onboarding. */
export function useExchangeCode(email: string) {
  const api = useApi();
  const { begin } = useSession();
  return useMutation({
    mutationFn: (code: string) => exchangeCode(api, { email, code }),
    onSuccess: ({ token, me }) => me && begin({ token, me }),
  });
}

export function useCreateProfile(token: string) {
  const api = useApi();
  const { begin } = useSession();
  return useMutation({
    mutationFn: (profile: NewProfile) => createProfile(api, profile),
    onSuccess: (me) => begin({ token, me, isNew: true }),
  });
}

/** Undefined while the handle is malformed, still being typed, or cannot be checked. */
export function useHandleAvailable(typed: string): boolean | undefined {
  const api = useApi();
  const settled = useDebounced(typed);
  const handle = handleSchema.safeParse(settled).data;
  const { data } = useQuery({
    queryKey: ['handles', handle],
    queryFn: handle === undefined ? skipToken : () => checkHandle(api, handle),
    gcTime: 0,
  });
  return settled === typed ? data?.available : undefined;
}
