import { fitCamera, getCoordinatesAtOffset, getScreenPoint, isInViewport } from './viewport';

const SIZE = { width: 400, height: 600 };
const LONDON = { lat: 51.5, lon: -0.12 };
const BUDAPEST = { lat: 47.5, lon: 19.04 };

describe('getScreenPoint', () => {
  it('inverts getCoordinatesAtOffset', () => {
    const viewport = { ...LONDON, ...SIZE, zoom: 9.3 };
    const coordinates = getCoordinatesAtOffset(viewport, { x: 50, y: -120 });

    const point = getScreenPoint(viewport, coordinates);

    expect(point).toEqual({ x: expect.closeTo(250), y: expect.closeTo(180) });
  });
});

describe('isInViewport', () => {
  it('includes a position across the antimeridian', () => {
    const viewport = { lat: -17, lon: 179.99, ...SIZE, zoom: 9 };

    expect(isInViewport(viewport, { lat: -17, lon: -179.99 })).toBe(true);
  });
});

describe('fitCamera', () => {
  it('centres a single position at maxZoom', () => {
    expect(fitCamera([LONDON], SIZE, 9)).toEqual({
      lat: expect.closeTo(LONDON.lat),
      lon: expect.closeTo(LONDON.lon),
      zoom: 9,
    });
  });

  it('shows every position', () => {
    const viewport = { ...fitCamera([LONDON, BUDAPEST], SIZE, 9), ...SIZE };

    expect([LONDON, BUDAPEST].every((position) => isInViewport(viewport, position))).toBe(true);
  });
});
