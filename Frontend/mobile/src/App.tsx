import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { AppProviders } from './AppProviders';
import { RootNavigator } from './navigation/RootNavigator';

export function App(): ReactElement {
  return (
    <AppProviders>
      <StatusBar style="light" />
      <RootNavigator />
    </AppProviders>
  );
}
