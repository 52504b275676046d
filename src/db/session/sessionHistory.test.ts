import moment from 'moment';
import { buildCatch, buildSession, NOW } from '../../../test/builders';
import { createTestContext, type TestContext } from '../../../test/createTestContext';
import { insertRecords } from '../../../test/logFixtures';
import type { HistoryFilter } from '../../domain/history/historyFilter';
import { createHistoryRows } from '../../domain/history/historyRows';
import type { Session } from '../../domain/records';
import {
  getHistoryPage,
  getNextCursor,
  HISTORY_PAGE_SIZE,
  type HistoryCursor,
} from './sessionHistory';

const SEPTEMBER = { firstDay: '2026-09-01', lastDay: '2026-09-30' };

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

/** Inserts a session with one catch of 10 kg. Its UTC offset is the one in `start`. */
async function insertSession(start: string, end = start, overrides: Partial<Session> = {}) {
  const session = buildSession({
    startedAt: Date.parse(start),
    endedAt: Date.parse(end),
    utcOffsetMinutes: moment.parseZone(start).utcOffset(),
    ...overrides,
  });
  await insertRecords(context, {
    session: [session],
    catch: [buildCatch({ sessionId: session.id, weightKg: 10 })],
  });
  return session;
}

function getPage(filter: Partial<HistoryFilter> = {}, cursor: HistoryCursor | null = null) {
  return getHistoryPage(context.database, { spotId: null, range: null, ...filter }, cursor, NOW);
}

async function listSessionIds(filter: Partial<HistoryFilter> = {}) {
  return (await getPage(filter)).sessions.map(({ id }) => id);
}

it('lists sessions newest first', async () => {
  const older = await insertSession('2026-09-05T06:00Z');
  const newer = await insertSession('2026-09-12T06:00Z');

  expect(await listSessionIds()).toEqual([newer.id, older.id]);
});

it('lists only the sessions at the selected spot', async () => {
  const session = await insertSession('2026-09-05T06:00Z');
  await insertSession('2026-09-12T06:00Z');

  expect(await listSessionIds({ spotId: session.spotId })).toEqual([session.id]);
});

describe('a date range', () => {
  it.each([
    ['starts in its last local minute', '2026-09-30T23:59-07:00', '2026-10-01T08:00-07:00'],
    ['ends in its first local minute', '2026-08-31T18:00+02:00', '2026-09-01T00:00+02:00'],
    ['started weeks before it', '2026-08-10T06:00Z', '2026-09-02T06:00Z'],
    ['spans all of it', '2026-08-30T06:00Z', '2026-10-02T06:00Z'],
  ])('matches a session that %s', async (_description, start, end) => {
    const session = await insertSession(start, end);

    expect(await listSessionIds({ range: SEPTEMBER })).toEqual([session.id]);
  });

  it.each([
    ['starts at local midnight after it', '2026-10-01T00:00+02:00', '2026-10-01T08:00+02:00'],
    ['ends in the local minute before it', '2026-08-31T18:00-07:00', '2026-08-31T23:59-07:00'],
  ])('excludes a session that %s', async (_description, start, end) => {
    await insertSession(start, end);

    expect(await listSessionIds({ range: SEPTEMBER })).toEqual([]);
  });

  it('matches a session that started before it and is still running', async () => {
    const session = buildSession({
      startedAt: Date.parse('2026-08-20T06:00Z'),
      endedAt: null,
      state: 'running',
    });
    await insertRecords(context, { session: [session] });

    expect(await listSessionIds({ range: SEPTEMBER })).toEqual([session.id]);
  });
});

describe('month totals', () => {
  it('assign a session to the month in which it started by local time', async () => {
    await insertSession('2026-10-01T00:30+02:00');
    await insertSession('2026-09-30T20:00+02:00');

    expect((await getPage()).monthTotals).toEqual([
      { month: '2026-10', catchCount: 1, totalWeightKg: 10 },
      { month: '2026-09', catchCount: 1, totalWeightKg: 10 },
    ]);
  });

  it('count only the sessions that match the filter', async () => {
    const { spotId } = await insertSession('2026-09-05T06:00Z');
    await insertSession('2026-09-12T06:00Z');

    expect((await getPage({ spotId })).monthTotals).toMatchObject([{ catchCount: 1 }]);
  });

  it('are zero for a month of blank sessions', async () => {
    await insertRecords(context, { session: [buildSession()] });

    expect((await getPage()).monthTotals).toMatchObject([{ catchCount: 0, totalWeightKg: 0 }]);
  });
});

describe('with more than a page of sessions that have the same start', () => {
  const SESSION_COUNT = HISTORY_PAGE_SIZE + 5;

  beforeEach(async () => {
    for (let sessionIndex = 0; sessionIndex < SESSION_COUNT; sessionIndex++) {
      await insertSession('2026-09-05T06:00Z');
    }
  });

  async function getBothPages() {
    const firstPage = await getPage();
    return [firstPage, await getPage({}, getNextCursor(firstPage.sessions))] as const;
  }

  it('returns each session exactly once', async () => {
    const ids = (await getBothPages()).flatMap((page) => page.sessions.map(({ id }) => id));

    expect(ids).toHaveLength(SESSION_COUNT);
    expect(new Set(ids).size).toBe(SESSION_COUNT);
  });

  it('has no cursor after the last page', async () => {
    const [, lastPage] = await getBothPages();

    expect(getNextCursor(lastPage.sessions)).toBeNull();
  });

  it('totals the whole month on the first page', async () => {
    expect((await getPage()).monthTotals).toMatchObject([{ catchCount: SESSION_COUNT }]);
  });

  it('creates one header row for the month', async () => {
    const rows = createHistoryRows(await getBothPages());

    expect(rows.filter(({ type }) => type === 'month')).toHaveLength(1);
  });
});
