import type { components } from '../../src/api/schema.generated';
import { findStoredForecast } from '../../src/db/weather/forecasts';
import { listPendingCatches } from '../../src/db/weather/pendingWeather';
import { summarizeDays } from '../../src/domain/forecast/daySummaries';
import { DAY_MS } from '../../src/domain/time';
import type { AccountContext } from '../../src/lib/account/accountContext';
import { findCatchDetail } from '../../src/lib/catches/findCatchDetail';
import { downloadCatchWeather } from '../../src/lib/weather/downloadCatchWeather';
import { downloadForecast } from '../../src/lib/weather/downloadForecast';
import { insertCatchWithParents } from '../logFixtures';
import { setUpTestServer } from '../sync/setUpTestServer';
import { createDevicePair, syncDevices } from '../sync/syncFixtures';
import { buildForecast, buildForecastDay, buildHours } from '../weather/weatherBuilders';

type WeatherResponse = components['schemas']['WeatherResponse'];

const TROMSO = { lat: 69.6, lon: 18.9 };
const KATHMANDU = { lat: 27.7, lon: 85.3 };

const getServer = setUpTestServer();

async function insertCatchWithWeather(context: AccountContext, at: number) {
  const { catchRecord } = await insertCatchWithParents(context, { at });
  const filter = { shouldIncludeSynced: false, limit: 1 };
  const [pendingCatch] = await listPendingCatches(context.database, filter);
  await downloadCatchWeather(context, pendingCatch, new AbortController().signal);
  return catchRecord;
}

/** Scores `date` in Tromsø with the server's sun times for that date. */
async function listTromsoFactorTypes({ api }: AccountContext, date: string) {
  const params = { ...TROMSO, at: `${date}T12:00:00.000Z` };
  const { data } = await api.get<WeatherResponse>('/weather', { params });
  const forecast = buildForecast({
    position: TROMSO,
    hours: buildHours(24, undefined, Date.parse(date)),
    days: [buildForecastDay({ date })],
    sunEventTimes: [data.sunrise, data.sunset].filter((time) => time !== null).map(Date.parse),
  });
  const factors = summarizeDays(forecast)[0].hours.flatMap((hour) => hour.activity?.factors ?? []);
  return factors.map(({ type }) => type);
}

it('gives no dawn or dusk bonus during the polar day', async () => {
  const { phone } = await createDevicePair(getServer());

  expect(await listTromsoFactorTypes(phone, '2026-06-21')).not.toContain('dawnOrDusk');
});

it('gives the dawn or dusk bonus after the polar day has ended', async () => {
  const { phone } = await createDevicePair(getServer());

  expect(await listTromsoFactorTypes(phone, '2026-09-21')).toContain('dawnOrDusk');
});

it('stores seven whole local days for a spot at UTC+05:45', async () => {
  const { phone } = await createDevicePair(getServer());

  await downloadForecast(phone, KATHMANDU);

  const forecast = await findStoredForecast(phone.database, KATHMANDU);
  const hourCounts = forecast && summarizeDays(forecast).map(({ hours }) => hours.length);
  expect(hourCounts).toEqual([24, 24, 24, 24, 24, 24, 24]);
});

it('syncs the weather of a catch to another device', async () => {
  const { phone, tablet } = await createDevicePair(getServer());
  const catchRecord = await insertCatchWithWeather(phone, Date.now());

  await syncDevices(phone, tablet);

  expect((await findCatchDetail(tablet, catchRecord.id))?.weather.status).toBe('available');
});

it('marks the weather unavailable for a catch older than the provider’s records', async () => {
  const { phone } = await createDevicePair(getServer());

  const catchRecord = await insertCatchWithWeather(phone, Date.now() - 93 * DAY_MS);

  expect((await findCatchDetail(phone, catchRecord.id))?.weather.status).toBe('unavailable');
});
