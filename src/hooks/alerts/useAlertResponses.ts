import { router } from 'expo-router';
import { useEffect } from 'react';
import { applyRodCommand } from '../../lib/session/applyRodCommand';
import { useServices } from '../../services/ServicesContext';
import { useLogMutation } from '../log/useLogMutation';

/** Opens Live Session when the angler taps a timer notification, and applies its Recast action. */
export function useAlertResponses(): void {
  const { notifier, getCurrentTime } = useServices();
  const { mutate: sendCommand } = useLogMutation(applyRodCommand);

  useEffect(
    () =>
      notifier.subscribeToResponses(({ responseId, rodId, action }) => {
        if (action === 'recast') {
          const delivery = { commandId: responseId, sentAt: getCurrentTime() };
          sendCommand({ type: 'recast', rodId, delivery });
        }
        router.navigate('/session/live');
      }),
    [notifier, getCurrentTime, sendCommand],
  );
}
