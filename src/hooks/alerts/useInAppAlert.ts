import { max } from 'd3-array';
import { useEffect, useRef, useState } from 'react';
import { listTimerAlerts } from '../../lib/alerts/timerAlerts';
import type { TimerAlert } from '../../services/notifier';
import { useServices } from '../../services/ServicesContext';
import { useClockValue } from '../common/useClockValue';
import { useLogQuery } from '../log/useLogQuery';

interface InAppAlert {
  /** The alert of the timer that expired last, until it is dismissed or its rod is recast. */
  alert: TimerAlert | undefined;
  dismissAlert: () => void;
}

/** Plays the alarm once for each timer that expires. */
export function useInAppAlert(): InAppAlert {
  const { playAlarm, playHaptic, reportError } = useServices();
  const { data: alerts = [] } = useLogQuery(['timerAlerts'], listTimerAlerts);
  const lastFiredAt = useClockValue(
    (now) => max(alerts, ({ firesAt }) => (firesAt <= now ? firesAt : 0)) ?? 0,
  );
  const [dismissedUntil, setDismissedUntil] = useState(0);
  const soundedUntil = useRef(0);

  useEffect(() => {
    if (lastFiredAt <= soundedUntil.current) return;
    soundedUntil.current = lastFiredAt;
    playHaptic('warning');
    playAlarm().catch(reportError);
  }, [lastFiredAt, playAlarm, playHaptic, reportError]);

  return {
    alert: alerts.find(({ firesAt }) => firesAt === lastFiredAt && firesAt > dismissedUntil),
    dismissAlert: () => setDismissedUntil(lastFiredAt),
  };
}
