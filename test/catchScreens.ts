import { listSessionBites } from '../src/db/tables/bites';
import { listSessionCatches } from '../src/db/tables/catches';
import type { Session } from '../src/domain/records';
import { HOUR_MS } from '../src/domain/time';
import { NOW } from './builders';
import { insertEndedSession } from './catchFixtures';
import { createTestApp } from './createTestApp';
import { startTestSession } from './logFixtures';

/** 07:00 UTC. */
const FORM_OPENED_AT = NOW + HOUR_MS;

/** A device whose one-rod session has been running for an hour. */
export async function createCatchEntryApp() {
  const app = await createTestApp();
  const { database } = app.context;
  const { session, rod } = await startTestSession(app.context);
  jest.setSystemTime(FORM_OPENED_AT);
  return {
    ...app,
    rod,
    openForm: () => app.launchApp(`/catch/new?rodId=${rod.id}`),
    listBites: () => listSessionBites(database, session.id),
    listCatches: () => listSessionCatches(database, session.id),
  };
}

/** A device that holds the session of `insertEndedSession`. */
export async function createEndedSessionApp(overrides: Partial<Session> = {}) {
  const app = await createTestApp();
  const records = await insertEndedSession(app.context, overrides);
  return {
    ...app,
    ...records,
    rodId: records.leftRod.id,
    openSession: () => app.launchApp(`/session/${records.session.id}`),
    listCatches: () => listSessionCatches(app.context.database, records.session.id),
  };
}
