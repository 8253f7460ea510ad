import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { colors } from '../constants/colors';
import { useSession } from '../hooks/useSession';
import { RestoreScreen } from '../screens/RestoreScreen';
import { AuthNavigator } from './AuthNavigator';
import { MainNavigator } from './MainNavigator';
import { OnboardingNavigator } from './OnboardingNavigator';

const theme: Theme = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.primary,
    background: colors.page,
    border: colors.divider,
  },
};

export function RootNavigator(): ReactElement {
  const { status } = useSession();
  return (
    <NavigationContainer theme={theme}>
      {status === 'signedOut' && <AuthNavigator />}
      {status === 'restoring' && <RestoreScreen />}
      {status === 'onboarding' && <OnboardingNavigator />}
      {status === 'ready' && <MainNavigator />}
    </NavigationContainer>
  );
}
