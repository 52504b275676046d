import { hasUnsyncedData } from '../../src/db/sync/unsyncedCounts';
import { resolveSpecies } from '../../src/domain/catches/speciesSearch';
import {
  DEPTH_METRES_RANGE,
  DISTANCE_METRES_RANGE,
  LENGTH_CM_RANGE,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_SETUP_TEXT_LENGTH,
  TIMER_MINUTES_RANGE,
  WEIGHT_KG_RANGE,
} from '../../src/domain/limits';
import { createCatchSchema } from '../../src/lib/catches/catchSchema';
import { loadFormatter } from '../../src/lib/settings/loadFormatter';
import { createMarkerSchema, createRodSchema } from '../../src/lib/setup/setupSchemas';
import { createSpot } from '../../src/lib/spots/spotChanges';
import { createSpotSchema } from '../../src/lib/spots/spotSchema';
import { buildMarker, buildRodPlan } from '../builders';
import { insertCatch } from '../catchFixtures';
import { startTestSession } from '../logFixtures';
import { setUpTestServer } from '../sync/setUpTestServer';
import { createDevicePair, syncDevices } from '../sync/syncFixtures';

const getServer = setUpTestServer();

/** Returns `length` valid characters among a line break, a NUL and an unpaired surrogate. */
function createPastedText(length: number) {
  return `\n${'ż'.repeat(length)}\0\ud83d`;
}

async function createPhone() {
  const { phone } = await createDevicePair(getServer());
  return { phone, formatter: await loadFormatter(phone) };
}

describe.each(['min', 'max'] as const)('with pasted text and each number at its %s', (limit) => {
  const name = createPastedText(MAX_NAME_LENGTH);
  const setupText = createPastedText(MAX_SETUP_TEXT_LENGTH);
  const distanceFields = { distance: String(DISTANCE_METRES_RANGE[limit]), distanceUnit: 'm' };

  it('the server accepts the output of the spot form', async () => {
    const { phone, formatter } = await createPhone();
    const input = createSpotSchema(formatter.t).parse({
      name,
      coordinates: { min: '-90, -180', max: '90, 180' }[limit],
      sectors: [{ originalName: null, name }],
    });
    await createSpot(phone, input);

    await syncDevices(phone);

    expect(await hasUnsyncedData(phone.database)).toBe(false);
  });

  it('the server accepts the output of the rod form', async () => {
    const { phone, formatter } = await createPhone();
    const plan = createRodSchema(formatter.t).parse({
      ...buildRodPlan({
        name,
        rig: setupText,
        hookBait: setupText,
        stickMix: setupText,
        groundbait: setupText,
      }),
      ...distanceFields,
      timerMinutes: String(TIMER_MINUTES_RANGE[limit]),
    });
    await startTestSession(phone, { rods: [plan] });

    await syncDevices(phone);

    expect(await hasUnsyncedData(phone.database)).toBe(false);
  });

  it('the server accepts the output of the marker form', async () => {
    const { phone, formatter } = await createPhone();
    const fields = createMarkerSchema(formatter.t).parse({
      ...distanceFields,
      label: name,
      depthM: String(DEPTH_METRES_RANGE[limit]),
      feature: setupText,
    });
    await startTestSession(phone, { markers: [buildMarker(fields)] });

    await syncDevices(phone);

    expect(await hasUnsyncedData(phone.database)).toBe(false);
  });

  it('the server accepts the output of the catch form', async () => {
    const { phone, formatter } = await createPhone();
    const { session, rod } = await startTestSession(phone);
    const input = createCatchSchema(formatter).parse({
      rodId: rod.id,
      weight: { unit: 'kg', kilograms: String(WEIGHT_KG_RANGE[limit]) },
      species: resolveSpecies([], name),
      time: { at: session.startedAt, biteId: null },
      photoIds: [],
      lengthCm: String(LENGTH_CM_RANGE[limit]),
      note: createPastedText(MAX_NOTE_LENGTH),
    });
    await insertCatch(phone, input);

    await syncDevices(phone);

    expect(await hasUnsyncedData(phone.database)).toBe(false);
  });
});
