import { listQuickSpecies, resolveSpecies, searchSpecies } from './speciesSearch';

const OPTIONS = [
  { value: 'bream', label: 'Brème commune' },
  { value: 'roach', label: 'Płoć' },
  { value: 'Ghost carp', label: 'Ghost carp' },
];

describe('searchSpecies', () => {
  it.each([
    ['BREME', 'bream'],
    ['commune', 'bream'],
    ['ploc', 'roach'],
  ])('matches "%s" with %s', (text, expectedValue) => {
    expect(searchSpecies(OPTIONS, text)).toMatchObject([{ value: expectedValue }]);
  });
});

describe('resolveSpecies', () => {
  it('returns the key of a listed species whose name is typed', () => {
    expect(resolveSpecies(OPTIONS, ' breme  COMMUNE ')).toBe('bream');
  });

  it('returns the earlier spelling of free text', () => {
    expect(resolveSpecies(OPTIONS, 'ghost CARP')).toBe('Ghost carp');
  });

  it('returns part of a listed name as free text', () => {
    expect(resolveSpecies(OPTIONS, 'Brème ')).toBe('Brème');
  });
});

describe('listQuickSpecies', () => {
  it('follows recent species with common ones, each once', () => {
    const quickSpecies = listQuickSpecies(['perch', 'asp'], 'predator');

    expect(quickSpecies).toEqual(['perch', 'asp', 'pike', 'zander', 'wels_catfish']);
  });
});
