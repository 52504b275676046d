import type {
  Bite,
  Cast,
  Marker,
  Photo,
  Rod,
  Session,
  WeatherSnapshot,
} from '../../src/domain/records';
import type { FishingStyle } from './fishingStyles';
import { generateCatch, generatePhotos, type SampleCatch } from './generateCatch';
import { generateRodActivity } from './generateRodActivity';
import { generateSchedule } from './generateSchedule';
import { generateWeatherSnapshots } from './generateWeather';
import type { Random } from './random';
import type { Venue } from './venues';

/** Each sector's bite rate, relative to the sector before it. */
const SECTOR_RATE_RATIO = 0.65;
/** On some days the fish barely feed, whatever the setup. */
const DAY_RATE_FACTORS = [0.15, 0.6, 0.8, 1, 1.4];
const TITLES = ['New wind', 'With Dad', 'After the rain', 'Full moon', 'Trying a new mix'];

export interface SampleSession {
  session: Session;
  markers: Marker[];
  rods: Rod[];
  casts: Cast[];
  bites: Bite[];
  catches: SampleCatch[];
  photos: Photo[];
  weatherSnapshots: WeatherSnapshot[];
}

function generateRating(catchCount: number, style: FishingStyle, random: Random): number | null {
  if (catchCount === 0) return random.pickItem([null, 1, 2, 2, 3]);
  return catchCount >= style.excellentCatchCount ? 5 : random.getInteger(3, 4);
}

export function generateSession(
  venue: Venue,
  spotId: string,
  endDay: number,
  random: Random,
): SampleSession {
  const { style, spot } = venue;
  const sessionId = random.createId();
  const schedule = generateSchedule(endDay, style, random);
  const sector = random.pickItem(spot.sectors);
  const sectorFactor = SECTOR_RATE_RATIO ** spot.sectors.indexOf(sector);
  const biteRateFactor = venue.biteRateFactor * sectorFactor * random.pickItem(DAY_RATE_FACTORS);

  const markers = venue.markers.map((marker) => ({ ...marker, id: random.createId(), sessionId }));
  const activities = markers.map((marker, slotIndex) =>
    generateRodActivity({ marker, slotIndex, schedule, style, biteRateFactor }, random),
  );
  const bites = activities.flatMap((activity) => activity.bites);
  const catches = bites
    .filter((bite) => bite.outcome === 'landed')
    .map((bite) => generateCatch(bite, venue, random));

  return {
    session: {
      ...schedule,
      id: sessionId,
      spotId,
      sector,
      fishingType: style.fishingType,
      title: random.getBoolean(0.15) ? random.pickItem(TITLES) : null,
      state: 'ended',
      rating: generateRating(catches.length, style, random),
      clonedFromId: null,
    },
    markers,
    rods: activities.map((activity) => activity.rod),
    casts: activities.flatMap((activity) => activity.casts),
    bites,
    catches,
    photos: generatePhotos(catches, random),
    weatherSnapshots: generateWeatherSnapshots(catches, random),
  };
}
