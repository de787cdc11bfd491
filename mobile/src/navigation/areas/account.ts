import type { Gate } from '@rackmates/core/premium/gates';
import { PaywallScreen } from '../../screens/premium/PaywallScreen';
import { SubscriptionScreen } from '../../screens/premium/SubscriptionScreen';
import type { ScreenTable } from '../screenTable';

export type AccountParams = {
  Paywall: { gate?: Gate } | undefined;
  Subscription: undefined;
  Splits: undefined;
  Split: { splitId: string };
  SplitBuilder: { splitId?: string } | undefined;
  Settings: undefined;
  DeleteAccount: undefined;
};

export const accountScreens: ScreenTable<AccountParams> = {
  Paywall: { path: 'premium', screen: () => PaywallScreen, options: { animation: 'slide_from_bottom' } },
  Subscription: { path: 'settings/subscription', screen: () => SubscriptionScreen },
};
