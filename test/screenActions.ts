import { fireEvent, screen } from 'expo-router/testing-library';
import { advanceTime } from './createTestApp';

/** Presses a control, then lets the writes, queries and renders that follow complete. */
async function pressControl(role: 'button' | 'radio', name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(0);
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export function pressRadio(name: string | RegExp) {
  return pressControl('radio', name);
}
