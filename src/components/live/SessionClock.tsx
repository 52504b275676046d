import { SECOND_MS } from '../../domain/time';
import { useClockValue } from '../../hooks/common/useClockValue';
import { formatClock } from '../../i18n/formats/formatClock';

/** Renders bare text, so it belongs inside an `AppText`. */
export function SessionClock({ startedAt }: { startedAt: number }): string {
  return useClockValue((now) =>
    formatClock(Math.max(0, Math.floor((now - startedAt) / SECOND_MS))),
  );
}
