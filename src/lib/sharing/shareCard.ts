import type { TFunction } from 'i18next';
import type { BiteSample } from '../../domain/analytics/report';
import type { ShareOptions } from '../../domain/shareOptions';
import { joinParts } from '../../i18n/formats/joinParts';
import type { Stat } from '../../i18n/formats/statFormats';

/** `fraction` is the length of the bar, relative to the longest. */
export type CardBar = Stat & { fraction: number };

/** What a card draws when it has no photo. */
export type CardGraphic =
  | { type: 'emblem'; hasFish: boolean }
  | { type: 'ranking'; title: string; bars: CardBar[] }
  | { type: 'hours'; title: string; conclusion: string; hours: BiteSample[] };

/**
 * Everything that a shared image and its caption show, as finished text. A spot name, sector or
 * session title belongs only in `spot`, and tackle only in `setup`, where `redactCard` removes them.
 */
export interface ShareCard {
  fileName: string;
  date: string;
  kicker: string;
  headline: string;
  subtitle: string;
  badge: string | null;
  stats: Stat[];
  spot: string | null;
  setup: string | null;
  photoId: string | null;
  graphic: CardGraphic;
}

export function redactCard(card: ShareCard, options: ShareOptions): ShareCard {
  return {
    ...card,
    spot: options.showsSpotName ? card.spot : null,
    setup: options.showsSetup ? card.setup : null,
  };
}

export function formatCaption(card: ShareCard, t: TFunction): string {
  const lines = [
    joinParts(card.headline, card.subtitle, card.badge),
    joinParts(card.spot, card.date),
    card.setup,
    t('sharing.signature'),
  ];
  return lines.filter(Boolean).join('\n');
}
