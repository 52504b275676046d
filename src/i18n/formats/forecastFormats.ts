import type { Activity, ActivityFactor } from '../../domain/forecast/activityScore';
import type { DaySummary } from '../../domain/forecast/daySummaries';
import type { SpotTime } from '../../domain/forecast/forecast';
import type { Outlook } from '../../domain/forecast/outlook';
import type { ScoredHour } from '../../domain/forecast/scoredHours';
import type { Formatter } from '../formatter';
import { joinParts } from './joinParts';

export interface ForecastFormats {
  /** "06:00", on the clock at the spot */
  formatSpotTime: (time: SpotTime) => string;
  /** "+15", "−10" */
  formatPoints: (points: number) => string;
  /** "Good 95" */
  formatActivity: (activity: Activity | null) => string;
  /** "Breeze +15 · Mild +10 · Dawn +10" */
  formatFactors: (hour: ScoredHour) => string;
  /** "Good until 10:00" */
  formatOutlook: (outlook: Outlook) => string;
  /** The conclusion of a day's activity chart, for screen readers. */
  formatChartSummary: (day: DaySummary) => string;
}

export function createForecastFormats({ t, formatNumber, formatTime }: Formatter): ForecastFormats {
  function formatSpotTime({ at, utcOffsetMinutes }: SpotTime): string {
    return formatTime(at, utcOffsetMinutes);
  }

  function formatPoints(points: number): string {
    return `${points < 0 ? '−' : '+'}${formatNumber(Math.abs(points))}`;
  }

  function formatActivity(activity: Activity | null): string {
    if (activity === null) return t('weather.noData');
    const label = t(`forecast.label.${activity.label}`);
    return t('forecast.labelledScore', { label, score: formatNumber(activity.score) });
  }

  function formatFactor({ type, points }: ActivityFactor, { dayPart }: ScoredHour): string {
    const factor =
      type === 'dawnOrDusk' ? t(`forecast.dayPart.${dayPart}`) : t(`forecast.factor.${type}`);
    return t('forecast.factorPoints', { factor, points: formatPoints(points) });
  }

  function formatFactors(hour: ScoredHour): string {
    if (hour.activity === null) return t('weather.noData');
    const factorTexts = hour.activity.factors.map((factor) => formatFactor(factor, hour));
    return factorTexts.length > 0 ? joinParts(...factorTexts) : t('forecast.noFactors');
  }

  function formatOutlook(outlook: Outlook): string {
    return 'time' in outlook
      ? t(`forecast.strip.${outlook.type}`, { time: formatSpotTime(outlook.time) })
      : t(`forecast.strip.${outlook.type}`);
  }

  function formatChartSummary({ bestHour }: DaySummary): string {
    if (bestHour.activity === null) return t('forecast.windows.noReadings');
    const score = formatNumber(bestHour.activity.score);
    return t('forecast.chartSummary', { time: formatSpotTime(bestHour), score });
  }

  return {
    formatSpotTime,
    formatPoints,
    formatActivity,
    formatFactors,
    formatOutlook,
    formatChartSummary,
  };
}
