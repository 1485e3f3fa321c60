import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import ErrorBoundary from './src/components/ErrorBoundary';
import SessionGate from './src/navigation/SessionGate';
import { createRuntime } from './src/runtime';
import RuntimeContext from './src/services/RuntimeContext';
import common from './src/styles/common';
import ThemeProvider from './src/styles/ThemeProvider';

/** `services` are the device and store capabilities; see src/services/index.js. */
export default function App({ services }) {
  const [runtime] = useState(() => createRuntime(services));

  useEffect(() => () => runtime.sync.getEngine()?.stopEngine(), [runtime]);

  return (
    <RuntimeContext value={runtime}>
      <StoreProvider store={runtime.store}>
        <QueryClientProvider client={runtime.queryClient}>
          <GestureHandlerRootView style={common.fill}>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <KeyboardProvider>
                <ThemeProvider>
                  <ErrorBoundary>
                    <SessionGate />
                  </ErrorBoundary>
                </ThemeProvider>
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </QueryClientProvider>
      </StoreProvider>
    </RuntimeContext>
  );
}
