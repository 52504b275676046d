import type { Bite, Cast, Catch, Photo, Rod, RodEvent, Spot, WeatherSnapshot } from '../records';
import { DAY_MS, MINUTE_MS } from '../time';
import { describeCatchWeather, type CatchWeather } from '../weather/catchWeather';

interface SessionEvents {
  rods: readonly Rod[];
  casts: readonly Cast[];
  bites: readonly Bite[];
  catches: readonly Catch[];
  photos: readonly Photo[];
  weatherSnapshots: readonly WeatherSnapshot[];
  spot: Spot | null;
}

/** `rod` is undefined until sync has delivered it. */
type EventOrigin = { rod: Rod | undefined; cast: Cast | undefined };

export type BiteItem = EventOrigin & { type: 'bite'; event: Bite };
export type CatchItem = EventOrigin & {
  type: 'catch';
  event: Catch;
  photo: Photo | undefined;
  weather: CatchWeather;
};

/** A day's heading holds the first event of that day. */
export type TimelineItem = BiteItem | CatchItem | { type: 'day'; event: RodEvent };

export interface CatchPhoto {
  photoId: string;
  catchRecord: Catch;
}

/** Returns catches and the bites that have none, in time order, with a heading for each local day. */
export function buildTimeline({
  rods,
  casts,
  bites,
  catches,
  photos,
  weatherSnapshots,
  spot,
}: SessionEvents): TimelineItem[] {
  const findOrigin = ({ rodId, castId }: RodEvent): EventOrigin => ({
    rod: rods.find(({ id }) => id === rodId),
    cast: casts.find(({ id }) => id === castId),
  });
  const landedBiteIds = new Set(catches.map(({ biteId }) => biteId));
  const biteItems = bites
    .filter(({ id }) => !landedBiteIds.has(id))
    .map((event): BiteItem => ({ type: 'bite', event, ...findOrigin(event) }));
  const catchItems = catches.map((event): CatchItem => {
    const photo = photos.find(({ catchId }) => catchId === event.id);
    const snapshot = weatherSnapshots.find(({ id }) => id === event.weatherSnapshotId);
    const weather = describeCatchWeather(snapshot ?? null, spot);
    return { type: 'catch', event, photo, weather, ...findOrigin(event) };
  });

  return insertDayHeadings(
    [...biteItems, ...catchItems].sort((first, second) => first.event.at - second.event.at),
  );
}

/** Returns `photos` with their catches, in the order of `catches`. */
export function pairPhotosWithCatches(
  photos: readonly Photo[],
  catches: readonly Catch[],
): CatchPhoto[] {
  return catches.flatMap((catchRecord) =>
    photos
      .filter(({ catchId }) => catchId === catchRecord.id)
      .map(({ id }) => ({ photoId: id, catchRecord })),
  );
}

function insertDayHeadings(eventItems: readonly TimelineItem[]): TimelineItem[] {
  const items: TimelineItem[] = [];
  let previousDayIndex: number | undefined;
  for (const item of eventItems) {
    const { at, utcOffsetMinutes } = item.event;
    const dayIndex = Math.floor((at + utcOffsetMinutes * MINUTE_MS) / DAY_MS);
    if (dayIndex !== previousDayIndex) items.push({ type: 'day', event: item.event });
    items.push(item);
    previousDayIndex = dayIndex;
  }
  return items;
}
