import Papa from 'papaparse';
import { buildCast, buildCatch, buildSession, buildSpot, NOW } from '../../../test/builders';
import { createTestContext } from '../../../test/createTestContext';
import { insertRecords, type RecordsByType } from '../../../test/logFixtures';
import type { Settings } from '../../domain/records';
import { loadFormatter } from '../settings/loadFormatter';
import { updateSettings } from '../settings/updateSettings';
import { CATCH_TABLE } from './catchTable';
import { createCsvFile } from './createCsvFile';
import type { CsvTable } from './csvTable';
import { SESSION_TABLE } from './sessionTable';

const SPOT = buildSpot();
const SESSION = buildSession({ spotId: SPOT.id });
const sessionId = SESSION.id;

async function exportFile<Row>(
  table: CsvTable<Row>,
  records: RecordsByType,
  settings: Partial<Settings> = {},
) {
  const context = await createTestContext();
  await insertRecords(context, { spot: [SPOT], session: [SESSION], ...records });
  await updateSettings(context, settings);
  return createCsvFile(context.database, table, await loadFormatter(context), NOW);
}

function parseRows(file: { text: string } | null) {
  return Papa.parse(file?.text ?? '', { header: true, skipEmptyLines: true }).data;
}

it('starts with a byte order mark', async () => {
  const file = await exportFile(SESSION_TABLE, {});

  expect(file?.text).toMatch(/^\uFEFFStart,End,/);
});

it('returns null when there is no row', async () => {
  expect(await exportFile(CATCH_TABLE, {})).toBeNull();
});

it('writes every session of a log that takes several batches', async () => {
  const sessions = Array.from({ length: 401 }, () => buildSession());

  const file = await exportFile(SESSION_TABLE, { session: sessions });

  expect(parseRows(file)).toHaveLength(401);
});

it('writes a catch in the local time at which it happened', async () => {
  const catchRecord = buildCatch({
    sessionId,
    at: Date.UTC(2026, 9, 9, 6, 30),
    utcOffsetMinutes: -420,
  });

  const file = await exportFile(CATCH_TABLE, { catch: [catchRecord] });

  expect(parseRows(file)).toMatchObject([
    { Date: '2026-10-08', Time: '23:30', 'UTC offset (h)': '-7' },
  ]);
});

it('writes weights and distances in the angler’s units', async () => {
  const cast = buildCast({ sessionId, distance: 53, distanceUnit: 'm' });
  const records = {
    cast: [cast],
    catch: [buildCatch({ sessionId, castId: cast.id, weightKg: 9.24 })],
  };

  const file = await exportFile(CATCH_TABLE, records, { unitWeight: 'lb', unitDistance: 'wraps' });

  expect(parseRows(file)).toMatchObject([{ 'Weight (lb)': '20.375', 'Distance (wraps)': '14.5' }]);
});

it('leaves the setup and weather of a catch empty when it has neither', async () => {
  const file = await exportFile(CATCH_TABLE, { catch: [buildCatch({ sessionId })] });

  expect(parseRows(file)).toMatchObject([
    { Species: 'Common carp', Rig: '', 'Distance (m)': '', 'Temperature (°C)': '' },
  ]);
});

it('writes the totals of a session', async () => {
  const catches = [0.1, 0.2].map((weightKg) => buildCatch({ sessionId, weightKg }));

  const file = await exportFile(SESSION_TABLE, {
    cast: [buildCast({ sessionId })],
    catch: catches,
  });

  expect(parseRows(file)).toMatchObject([
    { 'Rod-hours': '10', Fish: '2', 'Total weight (kg)': '0.3', 'Best weight (kg)': '0.2' },
  ]);
});

it('leaves the end of a running session empty', async () => {
  const file = await exportFile(SESSION_TABLE, {
    session: [{ ...SESSION, state: 'running', endedAt: null }],
  });

  expect(parseRows(file)).toMatchObject([{ Start: '2026-10-09 06:00', End: '' }]);
});
