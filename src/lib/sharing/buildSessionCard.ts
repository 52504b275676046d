import { sort } from 'd3-array';
import type { Catch } from '../../domain/records';
import type { SessionDetail } from '../../domain/session/sessionDetail';
import { joinParts } from '../../i18n/formats/joinParts';
import { formatTackle } from '../../i18n/formats/setupFormats';
import { formatCountStat, formatDurationStat, type Stat } from '../../i18n/formats/statFormats';
import type { Formatter } from '../../i18n/formatter';
import { createImageFileName } from './fileNames';
import type { CardGraphic, ShareCard } from './shareCard';

const RANKED_CATCH_COUNT = 3;

/** The setup is the one that caught the best fish, or that of a blank's last cast. */
export function buildSessionCard(detail: SessionDetail, formatter: Formatter): ShareCard {
  const { t, formatDate, formatSpotLabel } = formatter;
  const { session, summary, casts } = detail;
  const catches = sort(detail.catches, ({ weightKg }) => -weightKg);
  const [bestCatch] = catches;
  const cast = bestCatch ? casts.find(({ id }) => id === bestCatch.castId) : casts.at(-1);

  return {
    fileName: createImageFileName('session', session.startedAt, session.utcOffsetMinutes),
    date: formatDate(session.startedAt, 'dayWithYear', session.utcOffsetMinutes),
    kicker: joinParts(
      t(`fishingTypes.${session.fishingType}`),
      session.overnight && t('setup.newSession.overnight'),
    ),
    ...describeResult(detail, bestCatch, formatter),
    badge: null,
    stats: listStats(detail, formatter),
    spot: joinParts(formatSpotLabel(summary), session.title),
    setup: cast ? formatTackle(cast) : null,
    photoId: summary.coverPhotoId,
    graphic: buildGraphic(catches, formatter),
  };
}

function describeResult(
  { session, summary }: SessionDetail,
  bestCatch: Catch | undefined,
  { t, formatSpecies, formatWeight }: Formatter,
): Pick<ShareCard, 'headline' | 'subtitle'> {
  if (bestCatch === undefined) {
    const state = session.state === 'running' ? 'waiting' : 'blank';
    return {
      headline: t(`sharing.session.${state}`),
      subtitle: t(`sharing.session.${state}Message`),
    };
  }
  return {
    headline: t('common.fishCount', { count: summary.catchCount }),
    subtitle: t('sharing.bestFish', {
      weight: formatWeight(bestCatch.weightKg),
      species: formatSpecies(bestCatch.species),
    }),
  };
}

function listStats(detail: SessionDetail, formatter: Formatter): Stat[] {
  const { t, formatTotalWeight } = formatter;
  const { catchCount, totalWeightKg, biteCount } = detail.summary;
  return [
    catchCount > 0
      ? { value: formatTotalWeight(totalWeightKg), label: t('sharing.totalWeight') }
      : formatCountStat('casts', detail.casts.length, formatter),
    formatCountStat('bites', biteCount, formatter),
    formatDurationStat(detail, formatter),
  ];
}

/** `catches` must be sorted, heaviest first. */
function buildGraphic(
  catches: readonly Catch[],
  { t, formatSpecies, formatWeight }: Formatter,
): CardGraphic {
  const [bestCatch] = catches;
  if (bestCatch === undefined) return { type: 'emblem', hasFish: false };
  if (catches.length === 1) return { type: 'emblem', hasFish: true };

  const bars = catches.slice(0, RANKED_CATCH_COUNT).map(({ species, weightKg }) => ({
    label: formatSpecies(species),
    value: formatWeight(weightKg),
    fraction: weightKg / bestCatch.weightKg,
  }));
  return { type: 'ranking', title: t('sharing.session.heaviest'), bars };
}
