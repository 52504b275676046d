import { buildRod, NOW } from '../../../test/builders';
import { buildTestSnapshot } from '../../../test/widgets/snapshotBuilders';
import { SPECIES_KEYS } from '../../constants/species';

it('names the spot and counts the fish', () => {
  const snapshot = buildTestSnapshot({
    summary: { spotName: 'Mill Pool', sector: 'Dam', catchCount: 3 },
  });

  expect(snapshot).toMatchObject({ title: 'Mill Pool · Dam', summary: '3 fish' });
});

it('copies the name, colour and timer of each rod', () => {
  const fields = {
    name: 'Middle',
    colour: '#5FD38D',
    timerState: 'running',
    timerEndsAt: NOW,
    remainingSec: 90,
  } as const;

  const snapshot = buildTestSnapshot({ rods: [buildRod(fields)] });

  expect(snapshot.rods).toMatchObject([fields]);
});

it('states the distance in the alert text in the chosen unit', () => {
  const rod = buildRod({ distance: 36.576, distanceUnit: 'm' });

  const snapshot = buildTestSnapshot({ rods: [rod] }, { unitDistance: 'wraps' });

  expect(snapshot.rods[0]?.alert.body).toContain('10 wraps');
});

it('carries the weight unit and the locale for the weight input', () => {
  const snapshot = buildTestSnapshot({}, { unitWeight: 'lb', locale: 'de' });

  expect(snapshot).toMatchObject({ weightUnit: 'lb', locale: 'de' });
});

it('offers the recent species first, free text included', () => {
  const snapshot = buildTestSnapshot({ recentSpecies: ['tench', 'Ghost carp'] });

  expect(snapshot.speciesOptions.slice(0, 3)).toEqual([
    { value: 'tench', label: 'Tench' },
    { value: 'Ghost carp', label: 'Ghost carp' },
    { value: 'common_carp', label: 'Common carp' },
  ]);
});

it('offers a recent species only once', () => {
  const snapshot = buildTestSnapshot({ recentSpecies: ['tench'] });

  expect(snapshot.speciesOptions).toHaveLength(SPECIES_KEYS.length);
});
