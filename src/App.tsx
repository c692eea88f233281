import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { Appearance, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { CrashFallback } from '@/components/app/CrashFallback';
import { AppContext, type AppContextValue } from '@/hooks/useAppContext';
import { useSetting } from '@/hooks/useSetting';
import { i18n } from '@/i18n/i18n';
import { AppNavigation } from '@/navigation/AppNavigation';
import { ThemeContext } from '@/theme/ThemeContext';
import { SCREEN_THEMES } from '@/theme/themes';

function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const preference = useSetting('theme');
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = preference === 'system' ? systemScheme : preference;

  // Native views follow this: scroll indicators, the refresh spinner, menus and the share sheet.
  useEffect(() => {
    Appearance.setColorScheme(preference === 'system' ? 'auto' : preference);
  }, [preference]);

  return <ThemeContext value={SCREEN_THEMES[colorScheme]}>{children}</ThemeContext>;
}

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
