import { getMetresBetween } from '../spots/coordinates';
import { getGridOpacity, getGridOrigin, getMapScale } from './grid';
import { getCoordinatesAtOffset, type Viewport } from './viewport';

const OXFORD = { lat: 51.75, lon: -1.26 };
const CHICAGO = { lat: 41.88, lon: -87.63 };

describe('getGridOpacity', () => {
  it('is 0 at zoom 9.5 in Europe', () => {
    expect(getGridOpacity({ ...OXFORD, zoom: 9.5 })).toBe(0);
  });

  it('is 1 at zoom 9.5 outside Europe, where Android has no tile to enlarge', () => {
    expect(getGridOpacity({ ...CHICAGO, zoom: 9.5 })).toBe(1);
  });
});

describe('getMapScale', () => {
  it.each([
    [9, 20_000],
    [14, 500],
    [16, 100],
  ])('at zoom %d spans %d m', (zoom, expectedMetres) => {
    expect(getMapScale({ ...OXFORD, zoom }).metres).toBe(expectedMetres);
  });

  it('has a length within 1% of the distance on the ground', () => {
    const camera = { ...OXFORD, zoom: 12 };

    const { metres, length } = getMapScale(camera);

    const barEnd = getCoordinatesAtOffset(camera, { x: length, y: 0 });
    expect(Math.abs(getMetresBetween(OXFORD, barEnd) / metres - 1)).toBeLessThan(0.01);
  });
});

describe('getGridOrigin', () => {
  it('does not shift sideways when the map is panned north', () => {
    const viewport: Viewport = { ...OXFORD, zoom: 15, width: 390, height: 500 };

    const pannedOrigin = getGridOrigin({ ...viewport, lat: OXFORD.lat + 0.01 });

    expect(pannedOrigin.x).toBe(getGridOrigin(viewport).x);
  });
});
