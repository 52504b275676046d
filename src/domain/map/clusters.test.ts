import type { Coordinates } from '../records';
import { clusterSpots, findSplittingCamera } from './clusters';

const SIZE = { width: 390, height: 500 };
const METRES_PER_DEGREE_OF_LATITUDE = 111_320;

function buildSpotPair(metresApart: number): Coordinates[] {
  return [
    { lat: 51.7, lon: -1.6 },
    { lat: 51.7 + metresApart / METRES_PER_DEGREE_OF_LATITUDE, lon: -1.6 },
  ];
}

describe('clusterSpots', () => {
  it('merges spots whose pins would overlap', () => {
    const spots = buildSpotPair(500);

    expect(clusterSpots(spots, 9)).toEqual([spots]);
  });

  it('adds a spot that overlaps two pins to the nearer one', () => {
    const [west, east, between] = [0, 0.15, 0.1].map((lon) => ({ lat: 51.7, lon }));

    expect(clusterSpots([west, east, between], 10)).toEqual([[west], [east, between]]);
  });

  it('separates the same spots at a closer zoom', () => {
    expect(clusterSpots(buildSpotPair(500), 15)).toHaveLength(2);
  });
});

describe('findSplittingCamera', () => {
  it('returns a close camera for spots 100 m apart', () => {
    expect(findSplittingCamera(buildSpotPair(100), SIZE)?.zoom).toBeGreaterThan(16);
  });

  it('returns null for spots 10 m apart', () => {
    expect(findSplittingCamera(buildSpotPair(10), SIZE)).toBeNull();
  });
});
