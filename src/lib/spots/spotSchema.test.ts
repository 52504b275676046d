import type { SpotFormValues } from '../../domain/spots/spotForm';
import { createI18n } from '../../i18n/createI18n';
import { createSpotSchema } from './spotSchema';

const schema = createSpotSchema(createI18n('en').t);

function parseForm(values: Partial<SpotFormValues>) {
  return schema.safeParse({
    name: 'North Bank',
    coordinates: '51.7, -1.6',
    sectors: [],
    ...values,
  });
}

function buildSectors(...names: string[]) {
  return names.map((name) => ({ originalName: null, name }));
}

it('normalizes the spaces in the name', () => {
  expect(parseForm({ name: ' Mill  Pool ' }).data?.name).toBe('Mill Pool');
});

it('accepts a name of 60 characters', () => {
  expect(parseForm({ name: 'a'.repeat(60) }).success).toBe(true);
});

it('drops blank sectors', () => {
  expect(parseForm({ sectors: buildSectors(' ', 'Peg 4', '') }).data?.sectors).toEqual(
    buildSectors('Peg 4'),
  );
});

it.each([
  ['a blank name', { name: '  ' }, ['name']],
  ['a name of 61 characters', { name: 'a'.repeat(61) }, ['name']],
  ['a town instead of coordinates', { coordinates: 'Lechlade' }, ['coordinates']],
  ['a repeated sector', { sectors: buildSectors('Île', 'île ') }, ['sectors', 1, 'name']],
])('rejects %s', (_description, values, expectedPath) => {
  expect(parseForm(values).error?.issues).toMatchObject([{ path: expectedPath }]);
});

it('explains that a shortened link has no coordinates', () => {
  const { error } = parseForm({ coordinates: 'https://maps.app.goo.gl/a1B2c3' });

  expect(error?.issues[0].message).toMatch(/^This link has no coordinates/);
});
