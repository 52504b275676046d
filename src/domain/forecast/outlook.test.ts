import {
  buildForecast,
  buildForecastDay,
  buildHours,
  MIDNIGHT,
} from '../../../test/weather/weatherBuilders';
import { HOUR_MS } from '../time';
import { summarizeDays } from './daySummaries';
import { getOutlook } from './outlook';

const GOOD_READINGS = { windKph: 12, tempC: 14 };

/** Both parameters are in hours since midnight today. */
function getOutlookAt(currentHour: number, goodHours: number[]) {
  const forecast = buildForecast({
    hours: buildHours(48, (hourIndex) => (goodHours.includes(hourIndex) ? GOOD_READINGS : {})),
    days: [buildForecastDay(), buildForecastDay({ date: '2026-10-11' })],
  });
  return getOutlook(summarizeDays(forecast), MIDNIGHT + currentHour * HOUR_MS);
}

it.each([
  { type: 'goodUntil', goodHours: [5, 6, 7, 18], expectedHour: 8 },
  { type: 'goodLater', goodHours: [5, 18], expectedHour: 18 },
  { type: 'goodTomorrow', goodHours: [5, 29], expectedHour: 29 },
])('is $type at 06:30 when the Good hours are $goodHours', ({ type, goodHours, expectedHour }) => {
  expect(getOutlookAt(6.5, goodHours)).toMatchObject({
    type,
    time: { at: MIDNIGHT + expectedHour * HOUR_MS },
  });
});

it('is goodAllDay when the Good hours last until midnight', () => {
  expect(getOutlookAt(22, [22, 23])).toEqual({ type: 'goodAllDay' });
});

it('is noGoodHours when neither today nor tomorrow has a Good hour left', () => {
  expect(getOutlookAt(6, [5])).toEqual({ type: 'noGoodHours' });
});
