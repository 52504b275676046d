import { groups, max, sum } from 'd3-array';
import { getCatchRate, isSmallSample, rankSetups, type SetupSample } from '../setup/setupRanking';
import { createGroupingKey } from '../text';
import type { SetupTotals } from './report';

/** A null `stickMix` is the baseline: every cast with no stick. */
export type StickMixTotals = SetupSample & { stickMix: string | null };

export type StickMixComparison =
  | { result: 'ahead' | 'level'; stickMix: string; rateRatio: number }
  | { result: 'best'; stickMix: string }
  | { result: 'behind' | 'inconclusive' };

/** Two rates are level while their ratio is within this distance of 1. */
const LEVEL_TOLERANCE = 0.1;

export function rankStickMixes(setups: readonly SetupTotals[]): StickMixTotals[] {
  const setupGroups = groups(setups, ({ stickMix }) => createGroupingKey(stickMix));
  return rankSetups(
    setupGroups.map(([, group]) => ({
      stickMix: group[0]?.stickMix ?? null,
      catchCount: sum(group, ({ catchCount }) => catchCount),
      rodHours: sum(group, ({ rodHours }) => rodHours),
      lastUsedAt: max(group, ({ lastUsedAt }) => lastUsedAt) ?? 0,
    })),
  );
}

/** Compares the best mix of `ranking` with no stick. Small samples are excluded. */
export function compareWithNoStick(ranking: readonly StickMixTotals[]): StickMixComparison {
  const rates = ranking
    .filter(({ rodHours }) => !isSmallSample(rodHours))
    .map((totals) => ({ stickMix: totals.stickMix, rate: getCatchRate(totals) }));
  const bestMix = rates.find(({ stickMix }) => stickMix !== null);
  const baselineRate = rates.find(({ stickMix }) => stickMix === null)?.rate ?? 0;
  if (!bestMix?.stickMix || rates.length < 2) return { result: 'inconclusive' };

  const { stickMix, rate } = bestMix;
  if (baselineRate === 0)
    return rate > 0 ? { result: 'best', stickMix } : { result: 'inconclusive' };

  const rateRatio = rate / baselineRate;
  if (rateRatio < 1 - LEVEL_TOLERANCE) return { result: 'behind' };
  return { result: rateRatio > 1 + LEVEL_TOLERANCE ? 'ahead' : 'level', stickMix, rateRatio };
}
