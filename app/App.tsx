import { weakMapMemoize } from '@reduxjs/toolkit';
import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { NotifierWrapper } from 'react-native-notifier';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { showToast } from './src/helpers/toast.helper';
import { ServicesContext } from './src/hooks/useServices';
import { RootNavigator } from './src/navigation/RootNavigator';
import { StartUpGate } from './src/navigation/StartUpGate';
import { ErrorScreen } from './src/screens/ErrorScreen';
import { createAppStore } from './src/store/appStore';
import type { Services } from './src/types/services.types';

/**
 * Android remounts `App` in the same JavaScript runtime when it recreates the activity. With a store
 * for each mount, the previous store would keep syncing its stale tables, with the current token.
 */
const getAppStore = weakMapMemoize((services: Services) =>
  createAppStore({
    ...services,
    getNow: () => new Date(),
    showError: message => showToast({ tone: 'error', message }),
  }),
);

export function App({ services }: { services: Services }): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar barStyle="dark-content" />
        <ServicesContext value={services}>
          <Provider store={getAppStore(services)}>
            <NotifierWrapper>
              <ErrorBoundary FallbackComponent={ErrorScreen}>
                <StartUpGate>
                  <RootNavigator />
                </StartUpGate>
              </ErrorBoundary>
            </NotifierWrapper>
          </Provider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
