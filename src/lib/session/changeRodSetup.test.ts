import { buildRodPlan } from '../../../test/builders';
import { createRunningSession } from '../../../test/createRunningSession';
import { changeRodSetup } from './changeRodSetup';

const plan = buildRodPlan({ hookBait: 'Tiger nut' });

it('keeps the old bait on the old cast after a recast', async () => {
  const { context, rod, listCasts } = await createRunningSession();

  await changeRodSetup(context, { rodId: rod.id, plan, mode: 'recast' });

  expect(await listCasts()).toMatchObject([{ hookBait: 'Pink pop-up' }, { hookBait: 'Tiger nut' }]);
});

it('rewrites the open cast on a correction', async () => {
  const { context, rod, listCasts } = await createRunningSession();

  await changeRodSetup(context, { rodId: rod.id, plan, mode: 'correct' });

  expect(await listCasts()).toMatchObject([{ hookBait: 'Tiger nut' }]);
});

it('leaves the closed cast unchanged when the rod is out of the water', async () => {
  const { context, rod, sendCommand, listCasts } = await createRunningSession();
  await sendCommand('reelIn');

  await changeRodSetup(context, { rodId: rod.id, plan, mode: 'correct' });

  expect(await listCasts()).toMatchObject([{ hookBait: 'Pink pop-up' }]);
});
