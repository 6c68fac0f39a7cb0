import { fireEvent, screen } from '@testing-library/react-native';
import { eventually } from './phone';

/** Waits for a control with this accessible name, and presses it. */
export async function press(name, role = 'button') {
  await fireEvent.press(await eventually(() => screen.getByRole(role, { name })));
}
