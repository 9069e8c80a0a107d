import { screen } from '@testing-library/react-native';
import { renderScreen } from '@/testing/renderScreen';

test('opens', async () => {
  renderScreen('Settings');
  await screen.findByRole('heading', { name: 'Settings' });
});
