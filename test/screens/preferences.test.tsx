import { getSettings } from '../../src/db/tables/settings';
import { updateSettings } from '../../src/lib/settings/updateSettings';
import { createTestApp } from '../createTestApp';
import { pressButton, pressRadio } from '../screenActions';

it.each([
  { row: /Weight/, option: /Pounds and ounces/, expected: { unitWeight: 'lb' } },
  { row: /Distance/, option: /Wraps/, expected: { unitDistance: 'wraps' } },
  { row: /Language/, option: /Polski/, expected: { locale: 'pl' } },
])('saves $expected when its option is picked', async ({ row, option, expected }) => {
  const { context, launchApp } = await createTestApp();
  await launchApp('/settings');

  await pressButton(row);
  await pressRadio(option);

  expect(await getSettings(context.database)).toMatchObject(expected);
});

it('returns to the device’s language', async () => {
  const { context, launchApp } = await createTestApp();
  await updateSettings(context, { locale: 'en' });
  await launchApp('/settings');

  await pressButton(/Language/);
  await pressRadio('Same as this phone');

  expect(await getSettings(context.database)).toMatchObject({ locale: null });
});
