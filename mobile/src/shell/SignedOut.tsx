import { QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { createQueryClient } from '../api/queryClient';
import { ApiProvider } from '../components/account/ApiProvider';
import { AuthStack } from '../navigation/AuthStack';
import { NavigationRoot } from '../navigation/NavigationRoot';

export function SignedOut() {
  const [client] = useState(createQueryClient);
  return (
    <QueryClientProvider client={client}>
      <ApiProvider>
        <NavigationRoot>
          <AuthStack />
        </NavigationRoot>
      </ApiProvider>
    </QueryClientProvider>
  );
}
