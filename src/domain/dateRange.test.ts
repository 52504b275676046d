import { getLocalBounds, setRangeDay } from './dateRange';

const SEPTEMBER = { firstDay: '2026-09-01', lastDay: '2026-09-30' };

describe('getLocalBounds', () => {
  it('spans from the start of firstDay to the end of lastDay', () => {
    expect(getLocalBounds(SEPTEMBER)).toEqual({
      localStart: Date.parse('2026-09-01T00:00Z'),
      localEnd: Date.parse('2026-10-01T00:00Z'),
    });
  });
});

describe('setRangeDay', () => {
  it('keeps the other end when the days stay in order', () => {
    const range = setRangeDay(SEPTEMBER, 'firstDay', '2026-09-10');

    expect(range).toEqual({ firstDay: '2026-09-10', lastDay: '2026-09-30' });
  });

  it.each([
    ['firstDay', '2026-10-05'],
    ['lastDay', '2026-08-20'],
  ] as const)('moves the other end when %s passes it', (end, day) => {
    expect(setRangeDay(SEPTEMBER, end, day)).toEqual({ firstDay: day, lastDay: day });
  });
});
