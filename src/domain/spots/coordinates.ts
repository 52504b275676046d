import { getDistance } from 'geolib';
import type { Coordinates } from '../records';

interface Angle {
  degrees: number;
  /** Null when the text has no hemisphere letter. */
  axis: keyof Coordinates | null;
  /** 1 for degrees only, 2 with minutes, 3 with seconds. */
  componentCount: number;
}

/** Five decimals resolve about one metre. */
const DECIMAL_COUNT = 5;

const NUMBER = String.raw`(\d+(?:[.,]\d+)?)`;
const ANGLE_PATTERN = new RegExp(
  `^([NSEW+-])? ?${NUMBER}(?:[° ]+${NUMBER}(?:[' ]+${NUMBER})?)?[°'" ]*([NSEW])?$`,
);
const SINGLE_NUMBER_PATTERN = new RegExp(`^-?${NUMBER}$`);
const SEPARATOR_PATTERN = /[,;/ ]+/g;

const LINK_NUMBER = String.raw`(-?\d+\.\d+)`;
const LINK_PAIR = `${LINK_NUMBER}(?:,|%2C)(?:[+ ]|%20)*${LINK_NUMBER}`;

/** A link can hold both a pin and the centre of the view, so the patterns for pins come first. */
const LINK_PATTERNS = [
  `!3d${LINK_NUMBER}!4d${LINK_NUMBER}`,
  `mlat=${LINK_NUMBER}&mlon=${LINK_NUMBER}`,
  `[?&](?:q|query|ll|coordinate|destination|daddr)=${LINK_PAIR}`,
  `(?:geo:|/|@)${LINK_PAIR}`,
  `#map=[0-9.]+/${LINK_NUMBER}/${LINK_NUMBER}`,
].map((source) => new RegExp(source, 'i'));

const AXIS_BY_HEMISPHERE: Partial<Record<string, keyof Coordinates>> = {
  N: 'lat',
  S: 'lat',
  E: 'lon',
  W: 'lon',
};

export function containsLink(text: string): boolean {
  return /https?:\/\/|geo:/i.test(text);
}

/**
 * Parses decimal degrees (with points or commas), degrees with minutes and seconds, either with
 * N/S/E/W, or a link from a maps app. Returns null if `text` is invalid or ambiguous.
 */
export function parseCoordinates(text: string): Coordinates | null {
  const coordinates = containsLink(text) ? parseLink(text) : parseAnglePair(normalizeText(text));
  if (coordinates === null) return null;
  return Math.abs(coordinates.lat) <= 90 && Math.abs(coordinates.lon) <= 180 ? coordinates : null;
}

/** Uses decimal points in every language, because maps apps accept nothing else. */
export function formatCoordinates({ lat, lon }: Coordinates): string {
  return `${lat.toFixed(DECIMAL_COUNT)}, ${lon.toFixed(DECIMAL_COUNT)}`;
}

export function getMetresBetween(from: Coordinates, to: Coordinates): number {
  return getDistance(from, to);
}

function parseLink(text: string): Coordinates | null {
  const match = LINK_PATTERNS.map((pattern) => pattern.exec(text)).find(Boolean);
  return match ? { lat: Number(match[1]), lon: Number(match[2]) } : null;
}

function normalizeText(text: string): string {
  return text
    .toUpperCase()
    .replace(/[º˚]/g, '°')
    .replace(/[′‘’]/g, "'")
    .replace(/[″“”]/g, '"')
    .replace(/[−–]/g, '-')
    .replace(/[\s()]+/g, ' ')
    .trim();
}

/** A comma or a space can also occur inside an angle, so every separator is tried as the split. */
function parseAnglePair(text: string): Coordinates | null {
  if (SINGLE_NUMBER_PATTERN.test(text)) return null;

  const pairs = [...text.matchAll(SEPARATOR_PATTERN)].flatMap((separator) => {
    const first = parseAngle(text.slice(0, separator.index));
    const second = parseAngle(text.slice(separator.index + separator[0].length));
    return first && second ? [{ first, second }] : [];
  });
  const uniformPairs = pairs.filter(
    ({ first, second }) => first.componentCount === second.componentCount,
  );
  const [pair, ...otherPairs] = uniformPairs.length > 0 ? uniformPairs : pairs;
  return pair && otherPairs.length === 0 ? assignAxes(pair.first, pair.second) : null;
}

function parseAngle(text: string): Angle | null {
  const match = ANGLE_PATTERN.exec(text);
  if (match === null) return null;
  const [, prefix, degreesText, minutesText, secondsText, suffix] = match;
  if (prefix && suffix) return null;

  const components = [degreesText, minutesText, secondsText]
    .filter((component) => component !== undefined)
    .map((component) => Number(component.replace(',', '.')));
  const [degrees = 0, minutes = 0, seconds = 0] = components;
  const hasInnerFraction = !components.slice(0, -1).every(Number.isInteger);
  if (hasInnerFraction || minutes >= 60 || seconds >= 60) return null;

  const direction = prefix ?? suffix ?? '+';
  const sign = ['S', 'W', '-'].includes(direction) ? -1 : 1;
  return {
    degrees: sign * (degrees + minutes / 60 + seconds / 3600),
    axis: AXIS_BY_HEMISPHERE[direction] ?? null,
    componentCount: components.length,
  };
}

function assignAxes(first: Angle, second: Angle): Coordinates | null {
  if (first.axis !== null && first.axis === second.axis) return null;
  const isLongitudeFirst = first.axis === 'lon' || second.axis === 'lat';
  return isLongitudeFirst
    ? { lat: second.degrees, lon: first.degrees }
    : { lat: first.degrees, lon: second.degrees };
}
