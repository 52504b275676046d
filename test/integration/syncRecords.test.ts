import { randomUUID } from 'node:crypto';
import { generateSampleLog } from '../../dev/sampleData/generateSampleLog';
import { writeSampleLog } from '../../dev/sampleData/writeSampleLog';
import { findRecord } from '../../src/db/records';
import { hasUnsyncedData } from '../../src/db/sync/unsyncedCounts';
import type { Catch } from '../../src/domain/records';
import { HOUR_MS } from '../../src/domain/time';
import type { AccountContext } from '../../src/lib/account/accountContext';
import { deleteSession } from '../../src/lib/session/sessionChanges';
import { updateSettings } from '../../src/lib/settings/updateSettings';
import { findDefaultSetup, saveDefaultSetup } from '../../src/lib/setup/defaultSetup';
import { buildCatch, buildRodPlan } from '../builders';
import { insertCatchWithParents, insertRecords } from '../logFixtures';
import { dropResponse, interceptNextRequest, sendRequest } from '../sync/interceptRequests';
import { readSyncedTables } from '../sync/readSyncedTables';
import { setUpTestServer } from '../sync/setUpTestServer';
import { createDevicePair, syncDevices } from '../sync/syncFixtures';

const getServer = setUpTestServer();

/** Two devices that both hold the same catch. */
async function createSharedCatch() {
  const { phone, tablet } = await createDevicePair(getServer());
  const records = await insertCatchWithParents(phone);
  await syncDevices(phone, tablet);
  return { phone, tablet, ...records };
}

function saveNote(device: AccountContext, catchRecord: Catch, note: string) {
  return insertRecords(device, { catch: [{ ...catchRecord, note }] });
}

/** Returns the catch's note on each device, or undefined where the catch does not exist. */
function readNotes(devices: AccountContext[], { id }: Catch) {
  return Promise.all(
    devices.map(async ({ database }) => (await findRecord(database, 'catch', id))?.note),
  );
}

it('copies a log of several pages unchanged', async () => {
  const { phone, tablet } = await createDevicePair(getServer());
  await writeSampleLog(phone.database, generateSampleLog());
  await updateSettings(phone, { unitWeight: 'lb' });

  await syncDevices(phone, tablet);

  expect(await readSyncedTables(tablet)).toEqual(await readSyncedTables(phone));
});

it('copies the nested rods of a setup template', async () => {
  const { phone, tablet } = await createDevicePair(getServer());
  const template = { id: randomUUID(), name: 'Default', rods: [buildRodPlan()], markers: [] };
  await insertRecords(phone, { setupTemplate: [template] });

  await syncDevices(phone, tablet);

  expect(await findRecord(tablet.database, 'setupTemplate', template.id)).toEqual(template);
});

describe('conflicts', () => {
  it('keeps the default setup when the settings of another device win', async () => {
    const { phone, tablet } = await createDevicePair(getServer());
    await saveDefaultSetup(phone, { rods: [buildRodPlan()], markers: [] });
    tablet.clock.now += HOUR_MS;
    await updateSettings(tablet, { unitWeight: 'lb' });

    await syncDevices(tablet, phone);

    expect(await findDefaultSetup(phone.database)).not.toBeNull();
  });

  it('keeps the higher version, although the other edit is later', async () => {
    const { phone, tablet, catchRecord } = await createSharedCatch();
    await saveNote(phone, catchRecord, 'version 2');
    await saveNote(phone, catchRecord, 'version 3');
    tablet.clock.now += HOUR_MS;
    await saveNote(tablet, catchRecord, 'later');

    await syncDevices(tablet, phone, tablet);

    expect(await readNotes([phone, tablet], catchRecord)).toEqual(['version 3', 'version 3']);
  });

  it('keeps the later edit when the versions are equal', async () => {
    const { phone, tablet, catchRecord } = await createSharedCatch();
    await saveNote(phone, catchRecord, 'earlier');
    tablet.clock.now += HOUR_MS;
    await saveNote(tablet, catchRecord, 'later');

    await syncDevices(phone, tablet, phone);

    expect(await readNotes([phone, tablet], catchRecord)).toEqual(['later', 'later']);
  });

  it('keeps the stored record on a full tie', async () => {
    const { phone, tablet, catchRecord } = await createSharedCatch();
    await saveNote(phone, catchRecord, 'first');
    await saveNote(tablet, catchRecord, 'second');

    await syncDevices(phone, tablet, phone);

    expect(await readNotes([phone, tablet], catchRecord)).toEqual(['first', 'first']);
  });

  it('applies the winner that a superseded push returns', async () => {
    const { phone, tablet, catchRecord } = await createSharedCatch();
    await saveNote(phone, catchRecord, 'earlier');
    tablet.clock.now += HOUR_MS;
    await saveNote(tablet, catchRecord, 'later');
    interceptNextRequest(phone, '/sync/push', async (request) => {
      await syncDevices(tablet);
      return sendRequest(request);
    });

    await syncDevices(phone);

    expect(await readNotes([phone], catchRecord)).toEqual(['later']);
  });
});

describe('deletions', () => {
  it('deletes a catch that another device edited later', async () => {
    const { phone, tablet, session, catchRecord } = await createSharedCatch();
    await deleteSession(phone, session.id);
    tablet.clock.now += HOUR_MS;
    await saveNote(tablet, catchRecord, 'later');

    await syncDevices(tablet, phone, tablet);

    expect(await readNotes([phone, tablet], catchRecord)).toEqual([undefined, undefined]);
  });

  it('deletes a catch that was added offline to a deleted session', async () => {
    const { phone, tablet, session } = await createSharedCatch();
    const lateCatch = buildCatch({ sessionId: session.id });
    await deleteSession(phone, session.id);
    await insertRecords(tablet, { catch: [lateCatch] });

    await syncDevices(phone, tablet, phone);

    expect(await readNotes([phone, tablet], lateCatch)).toEqual([undefined, undefined]);
  });
});

describe('an interrupted push', () => {
  it('also sends an edit that is made while it is in flight', async () => {
    const { phone, tablet } = await createDevicePair(getServer());
    const { catchRecord } = await insertCatchWithParents(phone);
    interceptNextRequest(phone, '/sync/push', async (request) => {
      await saveNote(phone, catchRecord, 'in flight');
      return sendRequest(request);
    });

    await syncDevices(phone, tablet);

    expect(await readNotes([tablet], catchRecord)).toEqual(['in flight']);
  });

  it('leaves its records dirty when the response is lost', async () => {
    const { phone } = await createDevicePair(getServer());
    await insertCatchWithParents(phone);
    interceptNextRequest(phone, '/sync/push', dropResponse);

    await expect(syncDevices(phone)).rejects.toThrow('Network Error');

    expect(await hasUnsyncedData(phone.database)).toBe(true);
  });
});
