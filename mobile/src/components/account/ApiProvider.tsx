import { useMemo, type ReactNode } from 'react';
import { createApiClient } from '../../api/client';
import { ApiContext } from '../../hooks/useApi';
import { useServices } from '../../hooks/useServices';

/** The API for someone who has no session on this phone yet. */
export function ApiProvider({ token, children }: { token?: string; children: ReactNode }) {
  const { apiUrl, http } = useServices();
  const api = useMemo(
    () => createApiClient({ baseUrl: apiUrl, adapter: http, token }),
    [apiUrl, http, token],
  );
  return <ApiContext value={api}>{children}</ApiContext>;
}
