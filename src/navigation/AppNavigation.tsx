import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { useEffect } from 'react';

import { sheetLoader } from '../components/overlay/sheetLoader';
import { getTextDirection } from '../constants/languages';
import { colors } from '../constants/theme';
import { OnboardingScreen } from '../screens/Onboarding/OnboardingScreen';
import { usePreferencesStore } from '../stores/preferencesStore';
import { useSessionStore } from '../stores/sessionStore';
import { prefetchScreens } from './lazyScreen';
import { linking } from './linking';
import { pendingLink } from './pendingLink';
import { RootNavigator } from './RootNavigator';

const theme: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, primary: colors.primary, background: colors.background },
};

const linkingOptions = { ...linking, getInitialURL: pendingLink.take };
const documentTitle = { formatter: () => 'Maju' };

useSessionStore.subscribe((session, previous) => {
  if (previous.userId !== null && session.userId !== previous.userId) {
    pendingLink.clear();
  }
});

function prefetchModules(): void {
  sheetLoader.load();
  prefetchScreens();
}

/** Shows onboarding until an account exists. The navigator mounts afterwards and follows the pending link. */
export function AppNavigation() {
  const userId = useSessionStore((state) => state.userId);
  const language = usePreferencesStore((state) => state.interfaceLanguage);

  useEffect(() => (userId === null ? pendingLink.watch() : undefined), [userId]);

  if (userId === null) {
    return <OnboardingScreen />;
  }
  return (
    // The key drops every screen's state when the account changes.
    <NavigationContainer
      key={userId}
      theme={theme}
      direction={getTextDirection(language)}
      linking={linkingOptions}
      documentTitle={documentTitle}
      onReady={prefetchModules}
    >
      <RootNavigator />
    </NavigationContainer>
  );
}
