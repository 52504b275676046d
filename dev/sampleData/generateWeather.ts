import type { Catch, WeatherSnapshot } from '../../src/domain/records';
import { DAY_MS } from '../../src/domain/time';
import { getLocalHour } from './localTime';
import type { Random } from './random';

const DAYS_PER_YEAR = 365.25;
const WARMEST_DAY_OF_YEAR = 205;
const WARMEST_HOUR = 15;
const MIN_RAIN_CLOUD_PCT = 80;

function getTypicalTemperatureC({ at, utcOffsetMinutes }: Catch): number {
  const yearAngle = (2 * Math.PI * (at / DAY_MS - WARMEST_DAY_OF_YEAR)) / DAYS_PER_YEAR;
  const dayAngle = (2 * Math.PI * (getLocalHour(at, utcOffsetMinutes) - WARMEST_HOUR)) / 24;
  return 13 + 6 * Math.cos(yearAngle) + 3 * Math.cos(dayAngle);
}

/** Returns a snapshot for each of one session's `catches`, varying around shared conditions. */
export function generateWeatherSnapshots(catches: Catch[], random: Random): WeatherSnapshot[] {
  const temperatureAnomalyC = random.getFloat(-2, 3);
  const windKph = random.getInteger(6, 24);
  const windDirDeg = random.pickItem([45, 160, 200, 225, 225, 250, 290]);
  const cloudPct = random.getInteger(10, 90);
  const pressureHpa = random.getInteger(998, 1024);

  return catches.map((catchRecord) => ({
    id: catchRecord.weatherSnapshotId,
    sessionId: catchRecord.sessionId,
    catchId: catchRecord.id,
    at: catchRecord.at,
    tempC: Math.round(getTypicalTemperatureC(catchRecord) + temperatureAnomalyC),
    windKph: windKph + random.getInteger(-4, 4),
    windDirDeg: windDirDeg + random.getInteger(-20, 20),
    cloudPct: cloudPct + random.getInteger(-10, 10),
    precipMm: cloudPct >= MIN_RAIN_CLOUD_PCT ? random.getInteger(0, 15) / 10 : 0,
    pressureHpa: pressureHpa + random.getInteger(-1, 1),
    credit: null,
  }));
}
