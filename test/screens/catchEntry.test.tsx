import { fireEvent, screen } from 'expo-router/testing-library';
import { MINUTE_MS } from '../../src/domain/time';
import { updateSettings } from '../../src/lib/settings/updateSettings';
import { NOW } from '../builders';
import { insertBite, insertCatch } from '../catchFixtures';
import { createCatchEntryApp } from '../catchScreens';
import { advanceTime } from '../createTestApp';
import {
  confirmPicker,
  pressButton,
  pressButtonsAtOnce,
  pressRadio,
  typeText,
} from '../screenActions';

async function openCatchEntry() {
  const app = await createCatchEntryApp();
  await app.openForm();
  return app;
}

async function saveWeight(weightText: string) {
  await typeText('Weight in kg', weightText);
  await pressButton('Save catch');
}

describe('weight', () => {
  it.each(['0', '75'])('acceptance 7: a weight of %s blocks Save with an error', async (text) => {
    const { listCatches } = await openCatchEntry();

    await saveWeight(text);

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a weight from 0.01 kg to 60 kg.');
    expect(await listCatches()).toEqual([]);
  });

  it('saves 3,5 as 3.5 kg', async () => {
    const { listCatches } = await openCatchEntry();

    await saveWeight('3,5');

    expect(await listCatches()).toMatchObject([{ weightKg: 3.5 }]);
  });

  it('states the limits in pounds and ounces when the unit is lb', async () => {
    const { context, openForm } = await createCatchEntryApp();
    await updateSettings(context, { unitWeight: 'lb' });
    await openForm();

    await pressButton('Save catch');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a weight from 1 oz to 132 lb 4 oz.');
  });

  it.each([
    ['10.1', 1],
    ['10', 0],
  ])('against a best of 10 kg, gives %s kg %d badges', async (weightText, badgeCount) => {
    const { context, rod, openForm } = await createCatchEntryApp();
    await insertCatch(context, { rodId: rod.id, at: NOW, weightKg: 10 });
    await openForm();

    await typeText('Weight in kg', weightText);

    expect(screen.queryAllByText('New personal best · was 10.0 kg')).toHaveLength(badgeCount);
  });
});

describe('species', () => {
  it('opens with the last species selected', async () => {
    const { context, rod, openForm } = await createCatchEntryApp();
    await insertCatch(context, { rodId: rod.id, at: NOW, species: 'barbel' });

    await openForm();

    expect(screen.getByRole('radio', { name: 'Barbel' })).toBeChecked();
  });

  it('saves a species from the list by its key', async () => {
    const { listCatches } = await openCatchEntry();

    await pressButton('All species');
    await typeText(/^Search/, 'WELS');
    await pressRadio('Wels catfish');
    await saveWeight('20');

    expect(await listCatches()).toMatchObject([{ species: 'wels_catfish' }]);
  });

  it('saves free text as typed', async () => {
    const { listCatches } = await openCatchEntry();

    await pressButton('All species');
    await typeText(/^Search/, 'Ghost carp');
    await pressButton('Use “Ghost carp”');
    await saveWeight('8');

    expect(await listCatches()).toMatchObject([{ species: 'Ghost carp' }]);
  });

  it('selects the listed species whose name is submitted', async () => {
    await openCatchEntry();

    await pressButton('All species');
    await typeText(/^Search/, 'zander');
    fireEvent(screen.getByLabelText(/^Search/), 'submitEditing');
    await advanceTime(0);

    expect(screen.getByRole('radio', { name: 'Zander' })).toBeChecked();
  });

  it('does not offer the name of a listed species as free text', async () => {
    await openCatchEntry();

    await pressButton('All species');
    await typeText(/^Search/, 'tench ');

    expect(screen.queryByText(/^Use/)).not.toBeOnTheScreen();
  });
});

describe('time', () => {
  async function openAfterBite() {
    const app = await createCatchEntryApp();
    const bite = await insertBite(app.context, { rodId: app.rod.id, at: NOW + 45 * MINUTE_MS });
    await app.openForm();
    return { ...app, bite };
  }

  it('selects the time of a recent bite', async () => {
    await openAfterBite();

    expect(screen.getByRole('radio', { name: 'At the bite, 06:45' })).toBeChecked();
  });

  it('attaches the catch to a recent bite', async () => {
    const { bite, listCatches } = await openAfterBite();

    await saveWeight('8');

    expect(await listCatches()).toMatchObject([{ biteId: bite.id, at: bite.at }]);
  });

  it('creates a second bite when Now is chosen', async () => {
    const { listBites } = await openAfterBite();

    await pressRadio('Now');
    await saveWeight('8');

    expect(await listBites()).toMatchObject([{ outcome: null }, { outcome: 'landed' }]);
  });

  it('moves the recent bite when its time is changed in the picker', async () => {
    const { services, bite, listBites } = await openAfterBite();

    await pressButton('Change the time');
    await confirmPicker(services, '2026-10-10T06:40');
    await saveWeight('8');

    expect(await listBites()).toMatchObject([{ id: bite.id, at: NOW + 40 * MINUTE_MS }]);
  });

  it('sets the time back with a chip', async () => {
    await openCatchEntry();

    await pressRadio('−20 min');

    expect(screen.getByText('Sat 10 Oct 06:40')).toBeOnTheScreen();
  });

  it('saves the time from the picker', async () => {
    const { services, listCatches } = await openCatchEntry();

    await pressButton('Change the time');
    await confirmPicker(services, '2026-10-10T06:15');
    await saveWeight('8');

    expect(await listCatches()).toMatchObject([{ at: NOW + 15 * MINUTE_MS }]);
  });

  it('refuses a picked time in the future', async () => {
    const { services } = await openCatchEntry();

    await pressButton('Change the time');
    await confirmPicker(services, '2026-10-10T09:00');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Pick a time from Sat 10 Oct 06:00 to Sat 10 Oct 07:00.',
    );
  });
});

describe('Save', () => {
  it.each([
    ['a length of 301 cm', 'Length', '301', 'Enter a length from 1 to 300 cm.'],
    ['a length that is not a number', 'Length', 'long', 'Enter a length from 1 to 300 cm.'],
    ['a note of 2,001 characters', 'Note', 'x'.repeat(2001), 'Use at most 2000 characters.'],
  ])('is blocked by %s', async (_description, label, text, expectedError) => {
    await openCatchEntry();

    await typeText(label, text);
    await saveWeight('8');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
  });

  it('closes the form without a confirmation', async () => {
    const { services } = await openCatchEntry();

    await saveWeight('8');

    expect(screen).toHavePathname('/');
    expect(services.dialogs.confirmations).toEqual([]);
  });

  it('writes once for a double tap', async () => {
    const { listCatches } = await openCatchEntry();
    await typeText('Weight in kg', '8');

    await pressButtonsAtOnce('Save catch', 'Save catch');

    expect(await listCatches()).toHaveLength(1);
  });

  it('shows an error and keeps the form when the write fails', async () => {
    const { context, services } = await openCatchEntry();
    await context.database.runScript('PRAGMA query_only = ON');

    await saveWeight('8');

    expect(services.dialogs.alerts).toMatchObject([{ title: 'That didn’t work' }]);
    expect(screen.getByLabelText('Weight in kg')).toHaveDisplayValue('8');
  });
});
