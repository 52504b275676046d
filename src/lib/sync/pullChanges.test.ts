import {
  buildCatch,
  buildPhoto,
  buildRodPlan,
  buildSession,
  buildSpot,
  NOW,
} from '../../../test/builders';
import { createTestContext } from '../../../test/createTestContext';
import { insertRecords } from '../../../test/logFixtures';
import { interceptRequests, respondWithPage } from '../../../test/sync/interceptRequests';
import { findRecord } from '../../db/records';
import { INITIAL_CURSOR, readSyncCursor } from '../../db/sync/syncProgress';
import { TOMBSTONE_VERSION, type RecordType } from '../../domain/records';
import type { AccountContext } from '../account/accountContext';
import { writeLog } from '../log/writeLog';
import { pullChanges } from './pullChanges';
import { encodeRecord, encodeTombstone, UnsupportedRecordError } from './wireRecords';

const FIRST_VERSION = { version: 1, updatedAt: NOW };

function pullPage(context: AccountContext, records: object[]) {
  interceptRequests(context, respondWithPage(records));
  return pullChanges(context);
}

function buildTombstone(type: RecordType, id: string) {
  return encodeTombstone({ type, id, version: TOMBSTONE_VERSION, updatedAt: NOW });
}

describe('a page from a newer app version', () => {
  const session = encodeRecord('session', buildSession(), FIRST_VERSION);
  const template = { name: 'Default', rods: [{ ...buildRodPlan(), hookSize: 4 }], markers: [] };

  it.each([
    ['type', { ...session, type: 'baitBoat' }],
    ['field', { ...session, data: { ...session.data, ticketPrice: 20 } }],
    ['nested field', { ...session, type: 'setupTemplate', data: template }],
    ['enum value', { ...session, data: { ...session.data, fishingType: 'fly' } }],
  ])(
    'is neither applied nor skipped if it has an unknown %s',
    async (_description, unsupportedRecord) => {
      const context = await createTestContext();
      const spot = encodeRecord('spot', buildSpot(), FIRST_VERSION);

      const pull = pullPage(context, [spot, unsupportedRecord]);

      await expect(pull).rejects.toThrow(UnsupportedRecordError);
      expect(await findRecord(context.database, 'spot', spot.id)).toBeNull();
      expect(await readSyncCursor(context.database)).toBe(INITIAL_CURSOR);
    },
  );
});

it('keeps the cursor when a page cannot be written', async () => {
  const context = await createTestContext();
  await context.database.runScript(
    `CREATE TRIGGER fail_insert BEFORE INSERT ON spots BEGIN SELECT RAISE(ABORT, 'disk full'); END`,
  );

  const pull = pullPage(context, [encodeRecord('spot', buildSpot(), FIRST_VERSION)]);

  await expect(pull).rejects.toMatchObject({ message: 'disk full' });
  expect(await readSyncCursor(context.database)).toBe(INITIAL_CURSOR);
});

it('emits no event for a page that the device already holds', async () => {
  const context = await createTestContext();
  const page = [encodeRecord('spot', buildSpot(), FIRST_VERSION)];
  await pullPage(context, page);
  const handleRecordsPulled = jest.fn();
  context.events.on('recordsPulled', handleRecordsPulled);

  await pullPage(context, page);

  expect(handleRecordsPulled).not.toHaveBeenCalled();
});

describe('cascades', () => {
  it('keeps a catch that arrives before its session', async () => {
    const context = await createTestContext();
    const catchRecord = buildCatch();

    await pullPage(context, [encodeRecord('catch', catchRecord, FIRST_VERSION)]);

    expect(await findRecord(context.database, 'catch', catchRecord.id)).toEqual(catchRecord);
  });

  it('deletes a catch that arrives after this device deleted its session', async () => {
    const context = await createTestContext();
    const catchRecord = buildCatch();
    await writeLog(context, (writer) => writer.deleteRecords('session', [catchRecord.sessionId]));

    await pullPage(context, [encodeRecord('catch', catchRecord, FIRST_VERSION)]);

    expect(await findRecord(context.database, 'catch', catchRecord.id)).toBeNull();
  });

  it('deletes a local photo when the tombstone of its catch arrives', async () => {
    const context = await createTestContext();
    const photo = buildPhoto();
    await insertRecords(context, { photo: [photo] });

    await pullPage(context, [buildTombstone('catch', photo.catchId)]);

    expect(await findRecord(context.database, 'photo', photo.id)).toBeNull();
  });

  it('keeps a catch when the tombstone of its bite arrives', async () => {
    const context = await createTestContext();
    const biteId = context.services.createId();
    const catchRecord = buildCatch({ biteId });
    await insertRecords(context, { catch: [catchRecord] });

    await pullPage(context, [buildTombstone('bite', biteId)]);

    expect(await findRecord(context.database, 'catch', catchRecord.id)).toEqual(catchRecord);
  });
});
