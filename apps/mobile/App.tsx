import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { OverlayHost } from './src/components/modals/OverlayHost';
import { LanguageProvider } from './src/i18n/LanguageProvider';
import { RootNavigator } from './src/navigation/RootNavigator';
import { store } from './src/redux/store';
import { queryClient } from './src/session/session';
import { SessionGate } from './src/session/SessionGate';
import { ThemeProvider } from './src/themes/ThemeProvider';

export default function App(): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <Provider store={store}>
          <QueryClientProvider client={queryClient}>
            <LanguageProvider>
              <ThemeProvider>
                <SessionGate>
                  <RootNavigator />
                  <OverlayHost />
                </SessionGate>
              </ThemeProvider>
            </LanguageProvider>
          </QueryClientProvider>
        </Provider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
