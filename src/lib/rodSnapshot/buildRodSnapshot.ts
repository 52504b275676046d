import { SPECIES_KEYS } from '../../constants/species';
import type { Rod } from '../../domain/records';
import type { SessionSummary } from '../../domain/session/sessionSummary';
import type { RodSnapshot, SnapshotLabels, SnapshotRod } from '../../domain/widgets/rodSnapshot';
import { formatClock } from '../../i18n/formats/formatClock';
import type { Formatter } from '../../i18n/formatter';
import { formatAlertText } from '../alerts/timerAlerts';

export interface SnapshotSource {
  summary: Pick<SessionSummary, 'spotName' | 'sector' | 'catchCount'>;
  /** In slot order. */
  rods: Rod[];
  /** The most recently caught first. */
  recentSpecies: string[];
}

export function buildRodSnapshot(
  { summary, rods, recentSpecies }: SnapshotSource,
  formatter: Formatter,
): RodSnapshot {
  return {
    ...buildIdleSnapshot(formatter),
    title: formatter.formatSpotLabel(summary),
    summary: formatter.t('common.fishCount', { count: summary.catchCount }),
    rods: rods.map((rod) => buildSnapshotRod(rod, formatter)),
    speciesOptions: Array.from(new Set([...recentSpecies, ...SPECIES_KEYS]), (value) => ({
      value,
      label: formatter.formatSpecies(value),
    })),
  };
}

/** Holds none of the account's records, so it can stay on the device after sign-out. */
export function buildIdleSnapshot(formatter: Formatter): RodSnapshot {
  return {
    title: formatter.t('common.appName'),
    summary: formatter.t('widgets.idle'),
    rods: [],
    speciesOptions: [],
    weightUnit: formatter.unitWeight,
    locale: formatter.locale,
    labels: buildLabels(formatter),
  };
}

function buildSnapshotRod(rod: Rod, formatter: Formatter): SnapshotRod {
  return {
    id: rod.id,
    name: rod.name,
    colour: rod.colour,
    timerMinutes: rod.timerMinutes,
    timerState: rod.timerState,
    timerEndsAt: rod.timerEndsAt,
    timerChangedAt: rod.timerChangedAt,
    remainingSec: rod.remainingSec,
    remainingText: formatClock(rod.remainingSec),
    alert: formatAlertText(rod, formatter),
  };
}

function buildLabels({ t }: Formatter): SnapshotLabels {
  return {
    ...t('widgets.watch', { returnObjects: true }),
    status: t('widgets.status', { returnObjects: true }),
    save: t('common.save'),
  };
}
