import type { Gate } from '@rackmates/core/premium/gates';
import { PaywallScreen } from '../../screens/premium/PaywallScreen';
import { SubscriptionScreen } from '../../screens/premium/SubscriptionScreen';
import { DeleteAccountScreen } from '../../screens/settings/DeleteAccountScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import { SplitBuilderScreen } from '../../screens/splits/builder/SplitBuilderScreen';
import { SplitScreen } from '../../screens/splits/SplitScreen';
import { SplitsScreen } from '../../screens/splits/SplitsScreen';
import type { ScreenTable } from '../screenTable';

export type AccountParams = {
  Paywall: { gate?: Gate } | undefined;
  Subscription: undefined;
  Splits: undefined;
  Split: { splitId: string };
  SplitBuilder: { splitId?: string; starter?: string } | undefined;
  Settings: undefined;
  DeleteAccount: undefined;
};

export const accountScreens: ScreenTable<AccountParams> = {
  Paywall: { path: 'premium', screen: () => PaywallScreen, options: { animation: 'slide_from_bottom' } },
  Subscription: { path: 'settings/subscription', screen: () => SubscriptionScreen },
  Splits: { path: 'splits', screen: () => SplitsScreen },
  Split: { path: 'splits/:splitId', screen: () => SplitScreen },
  SplitBuilder: {
    path: 'split-builder',
    screen: () => SplitBuilderScreen,
    options: { animation: 'slide_from_bottom' },
  },
  Settings: { path: 'settings', screen: () => SettingsScreen },
  DeleteAccount: { path: 'settings/delete-account', screen: () => DeleteAccountScreen },
};
