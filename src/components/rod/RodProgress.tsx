import type { ReactElement } from 'react';
import type { Rod } from '../../domain/records';
import { getRemainingFraction } from '../../domain/session/timer';
import { useClockValue } from '../../hooks/common/useClockValue';
import { ProgressBar } from '../common/ProgressBar';

export function RodProgress({ rod }: { rod: Rod }): ReactElement {
  const progress = useClockValue((now) => getRemainingFraction(rod, now));
  return <ProgressBar progress={rod.timerState === 'idle' ? 0 : progress} color={rod.colour} />;
}
