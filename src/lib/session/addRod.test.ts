import { buildRodPlan } from '../../../test/builders';
import { createRunningSession } from '../../../test/createRunningSession';
import { ROD_COLOURS } from '../../constants/rodColours';
import { listSessionRods } from '../../db/tables/rods';
import { addRod } from './addRod';
import { endSession } from './endSession';

const plan = buildRodPlan({ colour: ROD_COLOURS.blue });

it('casts the new rod in the next slot', async () => {
  const { context, session } = await createRunningSession();

  await addRod(context, { sessionId: session.id, plan });

  const rods = await listSessionRods(context.database, session.id);
  expect(rods[1]).toMatchObject({ slotIndex: 1, timerState: 'running' });
});

it('refuses a rod for an ended session', async () => {
  const { context, session } = await createRunningSession();
  await endSession(context, { sessionId: session.id, rating: null });

  await expect(addRod(context, { sessionId: session.id, plan })).rejects.toMatchObject({
    code: 'sessionEnded',
  });
});
