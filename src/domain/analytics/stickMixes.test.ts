import type { SetupTotals } from './report';
import { compareWithNoStick, rankStickMixes } from './stickMixes';

function buildSetup(overrides: Partial<SetupTotals>): SetupTotals {
  return {
    rig: 'Ronnie',
    hookBait: 'Corn',
    stickMix: null,
    catchCount: 0,
    rodHours: 10,
    lastUsedAt: 0,
    ...overrides,
  };
}

it('sums a mix over its rigs and spellings', () => {
  const ranking = rankStickMixes([
    buildSetup({ stickMix: 'Pellet', catchCount: 2 }),
    buildSetup({ stickMix: 'pellet', rig: 'Chod', catchCount: 1 }),
  ]);

  expect(ranking).toMatchObject([{ stickMix: 'Pellet', catchCount: 3, rodHours: 20 }]);
});

it.each([
  { mixCount: 10, noStickCount: 5, expected: { result: 'ahead', rateRatio: 2 } },
  { mixCount: 21, noStickCount: 20, expected: { result: 'level' } },
  { mixCount: 5, noStickCount: 10, expected: { result: 'behind' } },
  { mixCount: 5, noStickCount: 0, expected: { result: 'best' } },
  { mixCount: 0, noStickCount: 0, expected: { result: 'inconclusive' } },
])(
  'compares $mixCount fish on a mix with $noStickCount on no stick as $expected.result',
  ({ mixCount, noStickCount, expected }) => {
    const ranking = rankStickMixes([
      buildSetup({ stickMix: 'Pellet', catchCount: mixCount }),
      buildSetup({ catchCount: noStickCount }),
    ]);

    expect(compareWithNoStick(ranking)).toMatchObject(expected);
  },
);

it('draws no conclusion from a small sample', () => {
  const ranking = rankStickMixes([
    buildSetup({ stickMix: 'Pellet', catchCount: 1, rodHours: 0.5 }),
    buildSetup({ catchCount: 1 }),
  ]);

  expect(compareWithNoStick(ranking)).toEqual({ result: 'inconclusive' });
});

it('draws no conclusion from one mix alone', () => {
  const ranking = rankStickMixes([buildSetup({ stickMix: 'Pellet', catchCount: 4 })]);

  expect(compareWithNoStick(ranking)).toEqual({ result: 'inconclusive' });
});
