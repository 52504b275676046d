import type { ReactElement } from 'react';
import { useAlertResponses } from '../../hooks/alerts/useAlertResponses';
import { useAreNotificationsOff } from '../../hooks/alerts/useAreNotificationsOff';
import { InAppAlertBanner } from './InAppAlertBanner';

/** Handles timer alerts on whichever screen is open. */
export function AlertHost(): ReactElement | null {
  useAlertResponses();
  return useAreNotificationsOff() ? <InAppAlertBanner /> : null;
}
