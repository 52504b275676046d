import type { UseMutationResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import type { Session } from '../../domain/records';
import type { SessionDraft } from '../../domain/setup/sessionDraft';
import { requestAlertPermission } from '../../lib/alerts/alertPermission';
import { startSession } from '../../lib/session/startSession';
import { useToast } from '../common/useToast';
import { useLogMutation } from '../log/useLogMutation';

/** Starts the draft's session, opens Live Session above Home, and asks to send alerts. */
export function useStartSession(): UseMutationResult<Session, Error, SessionDraft> {
  const { t } = useTranslation();
  const showToast = useToast();

  return useLogMutation(async (context, draft: SessionDraft) => {
    const session = await startSession(context, draft);
    context.services.playHaptic('success');
    if (router.canDismiss()) router.dismissAll();
    router.push('/session/live');
    requestAlertPermission(context).catch(context.services.reportError);
    // Android plays alerts on the alarm stream, which silent mode does not mute.
    if (session.overnight && Platform.OS === 'ios') showToast(t('alerts.silentMode'));
    return session;
  });
}
