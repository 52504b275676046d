import { sum } from 'd3-array';
import type { BiteDelay } from './report';

/** Round timer lengths, up to the longest that a rod accepts. */
const TIMER_STEP_MINUTES = [1, 2, 3, 5, 10, 15, 20, 30, 45, 60, 90, 120, 180, 240, 360, 480, 600];
const TARGET_BITE_FRACTION = 0.8;
const MIN_BITE_COUNT_FOR_TIMER = 5;
const CHART_STEP_COUNT = 6;

export interface TimerStep {
  minutes: number;
  /** The fraction of bites that came within `minutes` of their cast. */
  biteFraction: number;
}

export interface BiteDelaySummary {
  biteCount: number;
  medianMinutes: number;
  /** The shortest step that covers 80% of the bites, or the longest step if none does. */
  coveringStep: TimerStep;
  /** Consecutive steps around `coveringStep`. */
  chartSteps: TimerStep[];
  canSuggestTimer: boolean;
}

/** `delays` must be sorted, shortest first. Returns null if it is empty. */
export function summarizeBiteDelays(delays: readonly BiteDelay[]): BiteDelaySummary | null {
  const biteCount = countBitesWithin(delays, Infinity);
  const steps = TIMER_STEP_MINUTES.map((minutes) => ({
    minutes,
    biteFraction: countBitesWithin(delays, minutes) / biteCount,
  }));
  const coveringStep =
    steps.find(({ biteFraction }) => biteFraction >= TARGET_BITE_FRACTION) ?? steps.at(-1);
  const medianMinutes = findMedianMinutes(delays, biteCount);
  if (medianMinutes === null || coveringStep === undefined) return null;

  const endIndex = Math.max(steps.indexOf(coveringStep) + 2, CHART_STEP_COUNT);
  return {
    biteCount,
    medianMinutes,
    coveringStep,
    chartSteps: steps.slice(0, endIndex).slice(-CHART_STEP_COUNT),
    canSuggestTimer: biteCount >= MIN_BITE_COUNT_FOR_TIMER,
  };
}

function countBitesWithin(delays: readonly BiteDelay[], maxMinutes: number): number {
  return sum(delays, ({ minutes, biteCount }) => (minutes <= maxMinutes ? biteCount : 0));
}

function findMedianMinutes(delays: readonly BiteDelay[], totalBiteCount: number): number | null {
  let cumulativeCount = 0;
  for (const { minutes, biteCount } of delays) {
    cumulativeCount += biteCount;
    if (cumulativeCount >= totalBiteCount / 2) return minutes;
  }
  return null;
}
