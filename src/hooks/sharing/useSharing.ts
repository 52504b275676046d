import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { readShareOptions, writeShareOptions } from '../../db/shareOptions';
import type { ShareOptions } from '../../domain/shareOptions';
import { formatCaption, type ShareCard } from '../../lib/sharing/shareCard';
import { useServices } from '../../services/ServicesContext';
import type { SharedImage } from '../../services/sharing';
import { useErrorHandler } from '../common/useErrorHandler';
import { useLogMutation } from '../log/useLogMutation';
import { useLogQuery } from '../log/useLogQuery';

interface RenderedCard {
  card: ShareCard;
  view: View;
}

export function useShareOptions(): UseQueryResult<ShareOptions> {
  return useLogQuery(['shareOptions'], ({ database }) => readShareOptions(database));
}

export function useSaveShareOptions(): UseMutationResult<void, Error, ShareOptions> {
  return useLogMutation(({ database }, options: ShareOptions) =>
    writeShareOptions(database, options),
  );
}

/** Captures the view in which a card is drawn, and shares it with the card's caption. */
export function useShareCard(): UseMutationResult<void, Error, RenderedCard> {
  const { t } = useTranslation();
  const { sharing } = useServices();

  async function shareCard({ card, view }: RenderedCard): Promise<void> {
    const uri = await sharing.captureImage(view);
    const caption = { text: formatCaption(card, t), clipboardNotice: t('sharing.captionCopied') };
    await sharing.shareImage({ uri, fileName: card.fileName, caption });
  }

  return useMutation<void, Error, RenderedCard>({
    mutationFn: shareCard,
    onError: useErrorHandler(),
  });
}

export function useShareImage(): UseMutationResult<void, Error, SharedImage> {
  const { sharing } = useServices();
  return useMutation<void, Error, SharedImage>({
    mutationFn: (image) => sharing.shareImage(image),
    onError: useErrorHandler(),
  });
}
