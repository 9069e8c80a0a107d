import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits for the button with this accessible name to be ready, and presses it. */
export async function press(name: string | RegExp) {
  const button = await screen.findByRole('button', { name, busy: false });
  await act(async () => void fireEvent.press(button));
}

/** Waits for the field with this label, and replaces its text. */
export async function type(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}
