import type { Rod } from '../../src/domain/records';
import { MINUTE_MS } from '../../src/domain/time';
import type { RodSnapshot } from '../../src/domain/widgets/rodSnapshot';
import { buildWidgetTimeline, type WidgetTimeline } from '../../src/domain/widgets/widgetTimeline';
import { type DisplaySettings } from '../../src/i18n/formatter';
import { buildRodSnapshot, type SnapshotSource } from '../../src/lib/rodSnapshot/buildRodSnapshot';
import { buildRod, NOW } from '../builders';
import { createTestFormatter } from '../createTestFormatter';

/** A rod with a 20-minute timer that expires `minutesLeft` after `NOW`. */
export function buildRunningRod(name: string, minutesLeft: number): Rod {
  return buildRod({ name, timerState: 'running', timerEndsAt: NOW + minutesLeft * MINUTE_MS });
}

/** "Rod 1" expires after one minute, "Rod 2" after two, and so on. */
export function buildRunningRods(rodCount: number): Rod[] {
  return Array.from({ length: rodCount }, (_, index) =>
    buildRunningRod(`Rod ${index + 1}`, index + 1),
  );
}

export function buildTestSnapshot(
  source: Partial<SnapshotSource>,
  settings: Partial<DisplaySettings> = {},
): RodSnapshot {
  const summary = { spotName: 'North Bank', sector: 'Peg 4', catchCount: 2 };
  return buildRodSnapshot(
    { summary, rods: [], recentSpecies: [], ...source },
    createTestFormatter(settings),
  );
}

export function buildTestTimeline(rods: Rod[], now = NOW): WidgetTimeline {
  return buildWidgetTimeline(buildTestSnapshot({ rods }), now);
}
