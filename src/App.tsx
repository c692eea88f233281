import { QueryClientProvider } from '@tanstack/react-query';
import { useMemo, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { CrashFallback } from '@/components/app/CrashFallback';
import { ThemeProvider } from '@/components/app/ThemeProvider';
import { AppContext, type AppContextValue } from '@/hooks/useAppContext';
import { i18n } from '@/i18n/i18n';
import { AppNavigation } from '@/navigation/AppNavigation';

export function App({ services, stores }: AppContextValue): ReactElement {
  const appContext = useMemo(() => ({ services, stores }), [services, stores]);
  return (
    <AppContext value={appContext}>
      <I18nextProvider i18n={i18n}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <ThemeProvider>
              <ErrorBoundary
                FallbackComponent={CrashFallback}
                onError={error => services.logError('Rendering failed', error)}
                onReset={() => stores.globe.getState().setMode({ kind: 'live' })}
              >
                <QueryClientProvider client={stores.queryClient}>
                  <AppNavigation />
                </QueryClientProvider>
              </ErrorBoundary>
            </ThemeProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </I18nextProvider>
    </AppContext>
  );
}
