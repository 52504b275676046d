import { formatTackle } from '../../i18n/formats/setupFormats';
import type { Stat } from '../../i18n/formats/statFormats';
import type { Formatter } from '../../i18n/formatter';
import type { CatchDetail } from '../catches/findCatchDetail';
import { createImageFileName } from './fileNames';
import type { ShareCard } from './shareCard';

/** The note is free text that can identify the spot, so no option shares it. */
export function buildCatchCard(detail: CatchDetail, formatter: Formatter): ShareCard {
  const { t, formatDate, formatSpecies, formatSpotLabel, formatWeight } = formatter;
  const { at, utcOffsetMinutes, species, weightKg } = detail.catchRecord;

  return {
    fileName: createImageFileName('catch', at, utcOffsetMinutes),
    date: formatDate(at, 'dayWithYear', utcOffsetMinutes),
    kicker: t('sharing.catch.kicker'),
    headline: formatWeight(weightKg),
    subtitle: formatSpecies(species),
    badge: detail.isPersonalBest ? t('catches.personalBest') : null,
    stats: listStats(detail, formatter),
    spot: formatSpotLabel(detail.sessionSummary),
    setup: detail.cast && formatTackle(detail.cast),
    photoId: detail.photos[0]?.id ?? null,
    graphic: { type: 'emblem', hasFish: true },
  };
}

function listStats(
  { catchRecord, cast }: CatchDetail,
  { t, formatDuration, formatLength, formatTime }: Formatter,
): Stat[] {
  const { at, utcOffsetMinutes, lengthCm } = catchRecord;
  const stats: Stat[] = [
    { value: formatTime(at, utcOffsetMinutes), label: t('sharing.catch.time') },
  ];
  if (cast !== null) {
    stats.push({ value: formatDuration(at - cast.startedAt), label: t('sharing.catch.afterCast') });
  }
  if (lengthCm !== null) {
    stats.push({ value: formatLength(lengthCm), label: t('sharing.catch.length') });
  }
  return stats;
}
