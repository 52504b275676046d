import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { DEFAULT_SHARE_OPTIONS, type ShareOptions } from '../../domain/shareOptions';
import { useFormatter } from '../../hooks/common/useFormatter';
import { useShareCard, useShareOptions } from '../../hooks/sharing/useSharing';
import type { Formatter } from '../../i18n/formatter';
import { redactCard, type ShareCard } from '../../lib/sharing/shareCard';
import { IconButton } from '../common/IconButton';
import { OffscreenCard } from './OffscreenCard';
import { SharePreviewSheet } from './SharePreviewSheet';

interface ShareButtonsProps<Subject> {
  subject: Subject;
  buildCard: (subject: Subject, formatter: Formatter) => ShareCard;
}

/**
 * One-tap Share and its preview, for a header. One-tap Share ignores the preview's remembered
 * options, so a spot is never revealed on an image that the angler has not seen.
 */
export function ShareButtons<Subject>({
  subject,
  buildCard,
}: ShareButtonsProps<Subject>): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { mutate: shareCard } = useShareCard();
  const optionsQuery = useShareOptions();
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);
  const [pendingCard, setPendingCard] = useState<ShareCard | null>(null);
  const isSharing = pendingCard !== null;

  function startSharing(options: ShareOptions): void {
    setPendingCard(redactCard(buildCard(subject, formatter), options));
  }

  function finishSharing(card: ShareCard, view: View): void {
    shareCard({ card, view }, { onSettled: () => setPendingCard(null) });
  }

  return (
    <>
      <IconButton
        icon="share-outline"
        label={t(isSharing ? 'sharing.preparing' : 'common.share')}
        isDisabled={isSharing}
        onPress={() => startSharing(DEFAULT_SHARE_OPTIONS)}
      />
      <IconButton
        icon="eye-outline"
        label={t('sharing.preview')}
        isDisabled={isSharing}
        onPress={() => setIsPreviewOpen(true)}
      />
      {isPreviewOpen && !optionsQuery.isPending && (
        <SharePreviewSheet
          card={buildCard(subject, formatter)}
          initialOptions={optionsQuery.data ?? DEFAULT_SHARE_OPTIONS}
          isSharing={isSharing}
          onShare={startSharing}
          onClose={() => setIsPreviewOpen(false)}
        />
      )}
      {pendingCard && (
        <OffscreenCard card={pendingCard} onDrawn={(view) => finishSharing(pendingCard, view)} />
      )}
    </>
  );
}
