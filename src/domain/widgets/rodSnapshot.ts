import type { Rod, WeightUnit } from '../records';
import type { TimerStatus } from '../session/timer';

export type SnapshotRod = Pick<
  Rod,
  | 'id'
  | 'name'
  | 'colour'
  | 'timerMinutes'
  | 'timerState'
  | 'timerEndsAt'
  | 'remainingSec'
  | 'timerChangedAt'
> & {
  /** `remainingSec` as a clock, for a timer that is not ticking. */
  remainingText: string;
  /** Native code schedules this alert when the watch starts the timer while no JavaScript runs. */
  alert: { title: string; body: string };
};

export interface SnapshotLabels {
  status: Record<TimerStatus, string>;
  start: string;
  pause: string;
  logBite: string;
  logCatch: string;
  biteLogged: string;
  catchLogged: string;
  species: string;
  weight: string;
  save: string;
  waitingForPhone: string;
}

/** Everything that the lock screen, the widgets and the watch show, already translated. */
export interface RodSnapshot {
  title: string;
  summary: string;
  /** In slot order. Empty while no session is running. */
  rods: SnapshotRod[];
  /** The most recently caught first. `value` is what a catch stores. */
  speciesOptions: { value: string; label: string }[];
  weightUnit: WeightUnit;
  locale: string;
  labels: SnapshotLabels;
}
