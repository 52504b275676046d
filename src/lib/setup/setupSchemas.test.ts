import { ROD_COLOURS } from '../../constants/rodColours';
import { createI18n } from '../../i18n/createI18n';
import {
  createMarkerSchema,
  createRodSchema,
  type MarkerFormValues,
  type RodFormValues,
} from './setupSchemas';

const { t } = createI18n('en');

function parseRod(overrides: Partial<RodFormValues>) {
  return createRodSchema(t).safeParse({
    name: 'Left',
    colour: ROD_COLOURS.red,
    timerMinutes: '20',
    distance: '60',
    distanceUnit: 'm',
    markerId: null,
    rig: '',
    hookBait: '',
    stickMix: '',
    groundbait: '',
    ...overrides,
  });
}

function parseMarker(overrides: Partial<MarkerFormValues>) {
  return createMarkerSchema(t).safeParse({
    label: 'Silt',
    distance: '60',
    distanceUnit: 'm',
    depthM: '',
    feature: '',
    ...overrides,
  });
}

describe('createRodSchema', () => {
  it.each(['14.5', '14,5', '14½'])('parses the distance %j as 14.5', (distance) => {
    expect(parseRod({ distance }).data?.distance).toBe(14.5);
  });

  it.each(['', 'far', '-1', '500.1'])('rejects the distance %j in metres', (distance) => {
    expect(parseRod({ distance }).error?.issues).toMatchObject([
      { path: ['distance'], message: 'Enter a distance from 0 to 500 m.' },
    ]);
  });

  it('states the distance limit in the entered unit', () => {
    const { error } = parseRod({ distance: '137', distanceUnit: 'wraps' });

    expect(error?.issues).toMatchObject([{ message: 'Enter a distance from 0 to 136 wraps.' }]);
  });

  it.each(['1', '600'])('accepts the timer %j', (timerMinutes) => {
    expect(parseRod({ timerMinutes }).success).toBe(true);
  });

  it.each(['', '0', '2.5', '601'])('rejects the timer %j', (timerMinutes) => {
    expect(parseRod({ timerMinutes }).error?.issues).toMatchObject([{ path: ['timerMinutes'] }]);
  });

  it('rejects a rig of 81 characters', () => {
    expect(parseRod({ rig: 'x'.repeat(81) }).error?.issues).toMatchObject([
      { message: 'Use at most 80 characters.' },
    ]);
  });

  it('parses a blank stick mix as null', () => {
    expect(parseRod({ stickMix: '  ' }).data?.stickMix).toBeNull();
  });

  it('reports every invalid field at once', () => {
    const { error } = parseRod({ name: ' ', timerMinutes: '0', distance: '900' });

    expect(error?.issues.map((issue) => issue.path[0])).toEqual([
      'name',
      'timerMinutes',
      'distance',
    ]);
  });
});

describe('createMarkerSchema', () => {
  it('parses a blank depth as null', () => {
    expect(parseMarker({ depthM: '' }).data?.depthM).toBeNull();
  });

  it('rejects a depth that is not a number', () => {
    expect(parseMarker({ depthM: '6ft' }).error?.issues).toMatchObject([{ path: ['depthM'] }]);
  });
});
