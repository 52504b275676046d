import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/common/useAnnouncement';
import type { StoreOutcome } from '../../lib/billing/purchases';
import { Notice } from '../common/Notice';

const OUTCOME_STYLES = {
  cancelled: { tone: 'info', icon: 'close-circle-outline' },
  pending: { tone: 'accent', icon: 'hourglass-outline' },
  nothingToRestore: { tone: 'info', icon: 'information-circle-outline' },
  timedOut: { tone: 'error', icon: 'time-outline' },
  unavailable: { tone: 'error', icon: 'storefront-outline' },
  failed: { tone: 'error', icon: 'alert-circle-outline' },
} as const;

interface OutcomeNoticeProps {
  outcome: Exclude<StoreOutcome, 'subscribed'>;
}

export function OutcomeNotice({ outcome }: OutcomeNoticeProps): ReactElement {
  const { t } = useTranslation();
  const { tone, icon } = OUTCOME_STYLES[outcome];
  const message = t(`billing.outcomes.${outcome}`);
  // Notice announces only errors.
  useAnnouncement(tone === 'error' ? undefined : message);

  return <Notice tone={tone} icon={icon} message={message} />;
}
