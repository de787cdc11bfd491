import { DarkTheme, NavigationContainer, type LinkingOptions, type Theme } from '@react-navigation/native';
import { hide as hideSplash } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { OverlayProvider } from '../components/ui/overlays/OverlayProvider';
import { palette } from '../theme';

const theme: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: palette.page, card: palette.card, primary: palette.link },
};
const documentTitle = { formatter: () => 'Rackmates' };

interface NavigationRootProps {
  linking?: LinkingOptions<ReactNavigation.RootParamList>;
  children: ReactNode;
}

export function NavigationRoot({ linking, children }: NavigationRootProps) {
  return (
    <NavigationContainer theme={theme} linking={linking} documentTitle={documentTitle} onReady={hideSplash}>
      <OverlayProvider>{children}</OverlayProvider>
    </NavigationContainer>
  );
}
