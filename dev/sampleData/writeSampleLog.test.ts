import { createTestContext } from '../../test/createTestContext';
import { generateSampleLog } from './generateSampleLog';
import { writeSampleLog } from './writeSampleLog';

describe('writeSampleLog', () => {
  it('writes every session to the device database', async () => {
    const { database } = await createTestContext();

    await writeSampleLog(database, generateSampleLog({ sessionCount: 5 }));

    expect(await database.getAll('SELECT id FROM sessions')).toHaveLength(5);
  });
});
