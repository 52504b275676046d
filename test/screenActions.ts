import { act, fireEvent, screen } from 'expo-router/testing-library';
import type { Camera } from '../src/domain/map/viewport';
import { advanceTime } from './createTestApp';
import type { TestServices } from './createTestServices';
import { FakeTileMap } from './fakes/fakeMaps';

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

/** Presses each button before the screen renders again, as a fast double tap does. */
export async function pressButtonsAtOnce(...names: string[]) {
  for (const name of names) fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(0);
}

export async function typeText(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime(0);
}

/** Confirms the open date picker with `isoTime`, in the device's time zone. */
export async function confirmPicker({ DateTimePicker }: TestServices, isoTime: string) {
  fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'confirm', new Date(isoTime));
  await advanceTime(0);
}

export async function returnToForeground({ deviceStatus }: TestServices) {
  act(() => deviceStatus.enterForeground());
  await advanceTime(0);
}

/** Jest computes no layout, and a map draws nothing until it has a size. */
export async function layOutMap() {
  const layout = { x: 0, y: 0, width: 390, height: 500 };
  fireEvent(await screen.findByTestId('map'), 'layout', { nativeEvent: { layout } });
  await advanceTime(0);
}

export function moveMap(camera: Camera) {
  act(() => screen.UNSAFE_getByType(FakeTileMap).props.onCameraChange(camera));
}
