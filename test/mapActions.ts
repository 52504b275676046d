import { act, fireEvent, screen } from 'expo-router/testing-library';
import type { Camera } from '../src/domain/map/viewport';
import { advanceTime } from './createTestApp';
import { FakeTileMap } from './fakes/fakeMaps';

/** Jest computes no layout, and a map draws nothing until it has a size. */
export async function layOutMap() {
  const layout = { x: 0, y: 0, width: 390, height: 500 };
  fireEvent(await screen.findByTestId('map'), 'layout', { nativeEvent: { layout } });
  await advanceTime(0);
}

export function moveMap(camera: Camera) {
  act(() => screen.UNSAFE_getByType(FakeTileMap).props.onCameraChange(camera));
}
