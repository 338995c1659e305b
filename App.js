import { useState } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import ErrorBoundary from './src/components/ErrorBoundary';
import ToastHost from './src/components/ToastHost';
import { AdaptersContext } from './src/hooks/useAdapters';
import RootNavigator from './src/navigation/RootNavigator';
import AppInitializer from './src/navigation/AppInitializer';
import { createReduxStore } from './src/store';

export default function App({ adapters, serverUrl }) {
  const [reduxStore] = useState(() =>
    createReduxStore({ adapters, serverUrl }),
  );
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar barStyle="light-content" />
        <AdaptersContext value={adapters}>
          <Provider store={reduxStore}>
            <AppInitializer>
              <ErrorBoundary>
                <RootNavigator />
              </ErrorBoundary>
            </AppInitializer>
          </Provider>
        </AdaptersContext>
        <ToastHost />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
