import { generateSampleLog, type SampleLogOptions } from './generateSampleLog';
import type { SampleSession } from './generateSession';

const END_DATE = Date.UTC(2026, 9, 4);

function generateSessions(options: SampleLogOptions = {}): SampleSession[] {
  return [...generateSampleLog({ endDate: END_DATE, ...options }).sessions];
}

function listWeights(sessions: SampleSession[]): number[] {
  return sessions.flatMap(({ catches }) => catches.map(({ weightKg }) => weightKg));
}

describe('generateSampleLog', () => {
  it('generates the same sessions from the same seed', () => {
    const options = { seed: 7, sessionCount: 3 };

    expect(generateSessions(options)).toEqual(generateSessions(options));
  });

  it('generates the same catches for any endDate', () => {
    const winterSessions = generateSessions({ endDate: Date.UTC(2027, 1, 1) });

    expect(listWeights(winterSessions)).toEqual(listWeights(generateSessions()));
  });

  it('ends the last session on the day of endDate', () => {
    const endTimes = generateSessions().map(({ session }) => Number(session.endedAt));

    expect(new Date(Math.max(...endTimes)).toISOString()).toMatch(/^2026-10-04/);
  });

  it('never overlaps the sessions of a long log', () => {
    const sessions = generateSessions({ sessionCount: 150 });

    const instants = sessions.flatMap(({ session }) => [
      session.startedAt,
      Number(session.endedAt),
    ]);

    expect(instants).toEqual([...instants].sort((first, second) => first - second));
  });
});
