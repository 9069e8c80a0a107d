import { render } from '@testing-library/react-native';
import { AppProviders } from '@/AppProviders';
import { RootNavigator } from '@/navigation/RootNavigator';

const TABS = ['Projects', 'Map', 'Settings'];

/** Opens the whole app at a tab, or at a route stacked over the tabs. */
export function renderScreen(name: string, params?: object) {
  const routes = TABS.includes(name)
    ? [{ name: 'Tabs', state: { routes: [{ name }] } }]
    : [{ name: 'Tabs' }, { name, params }];
  return render(<RootNavigator initialState={{ routes }} />, { wrapper: AppProviders });
}
