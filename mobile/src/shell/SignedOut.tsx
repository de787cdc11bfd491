import { QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { createQueryClient } from '../api/queryClient';
import { ApiProvider } from '../components/account/ApiProvider';
import { SessionEndingContext, type SessionEnding } from '../hooks/session/useSession';
import { AuthStack } from '../navigation/AuthStack';
import { NavigationRoot } from '../navigation/NavigationRoot';

export function SignedOut({ ending }: { ending: SessionEnding }) {
  // With a `gcTime` of 0, no cached reply or timer outlives these screens.
  const [client] = useState(() => createQueryClient(0));
  return (
    <QueryClientProvider client={client}>
      <ApiProvider>
        <NavigationRoot>
          <SessionEndingContext value={ending}>
            <AuthStack />
          </SessionEndingContext>
        </NavigationRoot>
      </ApiProvider>
    </QueryClientProvider>
  );
}
