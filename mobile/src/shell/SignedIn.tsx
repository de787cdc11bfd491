import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import { Provider } from 'react-redux';
import { CACHE_LIFE, isWorthKeeping } from '../api/queryClient';
import { CheerBanner } from '../components/crew/CheerBanner';
import { RealtimeProvider } from '../components/crew/RealtimeProvider';
import { DeferredRender } from '../components/ui';
import { ApiContext } from '../hooks/useApi';
import { linking, MainStack } from '../navigation/MainStack';
import { NavigationRoot } from '../navigation/NavigationRoot';
import type { OpenSession } from './sessionKeeper';
import { AccountUpkeep, WorkoutUpkeep } from './Upkeep';

export function SignedIn({ session: { api, store, queryClient, persister } }: { session: OpenSession }) {
  return (
    <ApiContext value={api}>
      <Provider store={store}>
        <PersistQueryClientProvider
          client={queryClient}
          persistOptions={{
            persister,
            maxAge: CACHE_LIFE,
            // Replies can change shape between releases, and the server has them all.
            buster: Constants.expoConfig?.version,
            dehydrateOptions: { shouldDehydrateQuery: isWorthKeeping },
          }}
        >
          <RealtimeProvider>
            <NavigationRoot linking={linking}>
              <MainStack />
              <WorkoutUpkeep />
              <DeferredRender>
                <CheerBanner />
                <AccountUpkeep />
              </DeferredRender>
            </NavigationRoot>
          </RealtimeProvider>
        </PersistQueryClientProvider>
      </Provider>
    </ApiContext>
  );
}
