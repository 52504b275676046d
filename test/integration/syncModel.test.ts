import fc from 'fast-check';
import { hasUnsyncedData } from '../../src/db/sync/unsyncedCounts';
import type { AccountContext } from '../../src/lib/account/accountContext';
import { loadPhotoFile } from '../../src/lib/photos/loadPhotoFile';
import { listSurvivingIds } from '../sync/model/logModel';
import {
  completeSimulation,
  createSimulation,
  runStep,
  type Simulation,
} from '../sync/model/simulation';
import { stepArbitrary } from '../sync/model/steps';
import { readSyncedTables } from '../sync/readSyncedTables';
import { setUpTestServer } from '../sync/setUpTestServer';
import { createDevice, listServerPhotoIds, syncDevices } from '../sync/syncFixtures';

const STEP_COUNT = Number(process.env.SYNC_MODEL_STEP_COUNT ?? 1000);
const SEED = Number(process.env.SYNC_MODEL_SEED ?? 1);
const STEPS_PER_RUN = 200;

const PARENT_REFERENCES = [
  ...['rods', 'casts', 'bites', 'catches', 'photos'].map((table) => ({
    table,
    column: 'session_id',
    parentTable: 'sessions',
  })),
  { table: 'catches', column: 'rod_id', parentTable: 'rods' },
  { table: 'photos', column: 'catch_id', parentTable: 'catches' },
];

const getServer = setUpTestServer();

async function listIds({ database }: AccountContext, table: string): Promise<string[]> {
  const rows = await database.getAll<{ id: string }>(`SELECT id FROM ${table} ORDER BY id`);
  return rows.map(({ id }) => id);
}

/** A newly signed-in device holds exactly what the server holds. */
async function expectConvergence({ credentials, devices }: Simulation) {
  const newDevice = await createDevice(getServer(), credentials);
  await syncDevices(newDevice);
  const expectedTables = await readSyncedTables(newDevice);
  for (const device of Object.values(devices)) {
    expect(await hasUnsyncedData(device.database)).toBe(false);
    expect(await readSyncedTables(device)).toEqual(expectedTables);
  }
}

async function expectSurvivingCatches({ devices, model }: Simulation) {
  const expectedIds = listSurvivingIds(model.catches, model.deletedIds);
  expect(await listIds(devices.phone, 'catches')).toEqual(expectedIds);
}

async function expectSurvivingPhotos({ credentials, devices, model }: Simulation) {
  const expectedIds = listSurvivingIds(model.photos, model.deletedIds);
  expect(listServerPhotoIds(getServer(), credentials)).toEqual(expectedIds);
  for (const device of Object.values(devices)) {
    for (const photoId of expectedIds) {
      expect(await loadPhotoFile(device, photoId)).toMatchObject({ status: 'available' });
    }
    expect(device.services.photoFiles.size).toBe(expectedIds.length);
  }
}

async function expectNoOrphans({ devices }: Simulation) {
  for (const { table, column, parentTable } of PARENT_REFERENCES) {
    const orphans = await devices.phone.database.getAll(
      `SELECT * FROM ${table} WHERE ${column} NOT IN (SELECT id FROM ${parentTable})`,
    );
    expect(orphans).toEqual([]);
  }
}

it(`keeps three devices consistent through ${STEP_COUNT} random steps`, async () => {
  const stepsArbitrary = fc.array(stepArbitrary, {
    minLength: STEPS_PER_RUN,
    maxLength: STEPS_PER_RUN,
  });
  const property = fc.asyncProperty(fc.nat(), stepsArbitrary, async (seed, steps) => {
    const simulation = await createSimulation(getServer(), seed);

    for (const step of steps) await runStep(simulation, step);
    await completeSimulation(simulation);

    await expectConvergence(simulation);
    await expectSurvivingCatches(simulation);
    await expectSurvivingPhotos(simulation);
    await expectNoOrphans(simulation);
  });

  // Shrinking replays thousands of runs against the server, and would exceed the test timeout.
  await fc.assert(property, {
    seed: SEED,
    numRuns: Math.ceil(STEP_COUNT / STEPS_PER_RUN),
    endOnFailure: true,
    includeErrorInReport: true,
  });
});
