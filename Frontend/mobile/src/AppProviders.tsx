import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from '@/components/ErrorBoundary';
import { OverlayHost } from '@/components/overlays/OverlayHost';
import { i18n } from '@/i18n';
import { queryClient } from '@/store/queryClient';

export function AppProviders({ children }: { children: ReactNode }): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          <QueryClientProvider client={queryClient}>
            <ErrorBoundary>
              <OverlayHost>{children}</OverlayHost>
            </ErrorBoundary>
          </QueryClientProvider>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
