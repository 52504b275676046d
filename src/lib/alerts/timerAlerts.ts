import { listControlledSessions } from '../../db/session/controlledSessions';
import { listSessionRods } from '../../db/tables/rods';
import type { Rod } from '../../domain/records';
import type { Formatter } from '../../i18n/formatter';
import { TIMER_ALERT_ID_PREFIX, type TimerAlert } from '../../services/notifier';
import type { AccountContext } from '../account/accountContext';
import { loadFormatter } from '../settings/loadFormatter';

export function formatAlertText(
  rod: Rod,
  { t, formatSetup }: Formatter,
): Pick<TimerAlert, 'title' | 'body'> {
  return {
    title: t('alerts.title', { rodName: rod.name }),
    body: t('alerts.body', { minutes: rod.timerMinutes, setup: formatSetup(rod) }),
  };
}

function buildTimerAlert(rod: Rod, firesAt: number, formatter: Formatter): TimerAlert {
  return {
    id: TIMER_ALERT_ID_PREFIX + rod.id,
    rodId: rod.id,
    firesAt,
    ...formatAlertText(rod, formatter),
  };
}

/** Returns an alert for each running or expired timer in a session that this device controls. */
export async function listTimerAlerts(context: AccountContext): Promise<TimerAlert[]> {
  const { database } = context;
  const formatter = await loadFormatter(context);
  const sessions = await listControlledSessions(database);
  const rodLists = await Promise.all(sessions.map(({ id }) => listSessionRods(database, id)));
  return rodLists
    .flat()
    .flatMap((rod) =>
      rod.timerEndsAt === null ? [] : buildTimerAlert(rod, rod.timerEndsAt, formatter),
    );
}
