import { Text } from '@rackmates/mobile/src/components/ui';
import { space } from '@rackmates/mobile/src/theme';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { ScrollView } from 'react-native';
import { AccountsSection } from './sections/AccountsSection';
import { BillingSection } from './sections/BillingSection';
import { CalendarSection } from './sections/CalendarSection';
import { CrewSection } from './sections/CrewSection';
import { InboxSection } from './sections/InboxSection';
import { NotificationsSection } from './sections/NotificationsSection';
import { PhoneSection } from './sections/PhoneSection';
import { RivalriesSection } from './sections/RivalriesSection';

export function DevPanel() {
  const [client] = useState(() => new QueryClient());
  return (
    <QueryClientProvider client={client}>
      <ScrollView role="complementary" aria-label="Dev panel" contentContainerStyle={{ gap: space.md }}>
        <Text variant="cardTitle">Dev panel</Text>
        <AccountsSection />
        <InboxSection />
        <PhoneSection />
        <NotificationsSection />
        <CrewSection />
        <RivalriesSection />
        <BillingSection />
        <CalendarSection />
      </ScrollView>
    </QueryClientProvider>
  );
}
