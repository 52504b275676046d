import { buildMarker, buildRodPlan } from '../../../test/builders';
import { calculateChartLayout, LABEL_HEIGHT, PLOT_HEIGHT } from './distanceChartLayout';

describe('calculateChartLayout', () => {
  it('aligns a rod in wraps with a marker at the same distance in metres', () => {
    const rods = [buildRodPlan({ distance: 10, distanceUnit: 'wraps' })];
    const markers = [buildMarker({ distance: 36.576, distanceUnit: 'm' })];

    const { rodBars, markerLines } = calculateChartLayout({ rods, markers }, 'm');

    expect(rodBars[0].y).toBeCloseTo(markerLines[0].y);
  });

  it('puts a rod at distance 0 on the baseline', () => {
    const { rodBars } = calculateChartLayout(
      { rods: [buildRodPlan({ distance: 0 })], markers: [] },
      'm',
    );

    expect(rodBars[0].y).toBe(PLOT_HEIGHT);
  });

  it('stacks the labels of two markers at one distance', () => {
    const markers = [buildMarker({ distance: 40 }), buildMarker({ distance: 40 })];

    const { markerLines } = calculateChartLayout({ rods: [], markers }, 'm');

    expect(markerLines.map((line) => line.labelTop)).toEqual([0, LABEL_HEIGHT]);
  });
});
