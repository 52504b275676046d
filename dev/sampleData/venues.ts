import type { NumberRange } from '../../src/domain/limits';
import type { MarkerPlan, Spot } from '../../src/domain/records';
import type { IllustratedSpecies } from './illustration/fishDesigns';
import { CARP_STYLE, FEEDER_STYLE, type FishingStyle } from './fishingStyles';

interface FishStock {
  species: IllustratedSpecies;
  weightKg: NumberRange;
}

export interface Venue {
  spot: Pick<Spot, 'name' | 'lat' | 'lon' | 'sectors'>;
  style: FishingStyle;
  /** Multiplies the bite rate in the first sector. Each later sector is less productive. */
  biteRateFactor: number;
  /** The relative frequency of sessions here. */
  visitWeight: number;
  /** The rod in each slot is cast to the marker with the same index. */
  markers: Omit<MarkerPlan, 'id'>[];
  stocks: FishStock[];
}

/** Fictional waters around Lechlade, in the upper Thames valley. */
export const VENUES: Venue[] = [
  {
    spot: {
      name: 'North Bank',
      lat: 51.7094,
      lon: -1.6812,
      sectors: ['Peg 4', 'The Point', 'Shallows'],
    },
    style: CARP_STYLE,
    biteRateFactor: 1.2,
    visitWeight: 4,
    markers: [
      {
        label: 'Gravel bar',
        distance: 18,
        distanceUnit: 'wraps',
        depthM: 2.1,
        feature: 'Clean gravel',
      },
      {
        label: 'Silt gully',
        distance: 14.5,
        distanceUnit: 'wraps',
        depthM: 3.6,
        feature: 'Firm silt',
      },
      { label: 'Reed line', distance: 8.25, distanceUnit: 'wraps', depthM: 1.2, feature: null },
    ],
    stocks: [
      { species: 'common_carp', weightKg: { min: 5, max: 17 } },
      { species: 'common_carp', weightKg: { min: 4, max: 12 } },
      { species: 'mirror_carp', weightKg: { min: 6, max: 18 } },
      { species: 'tench', weightKg: { min: 2, max: 4 } },
    ],
  },
  {
    spot: { name: 'Mill Pool', lat: 51.6981, lon: -1.7623, sectors: ['Dam wall', 'Lily bay'] },
    style: CARP_STYLE,
    biteRateFactor: 1,
    visitWeight: 3,
    markers: [
      {
        label: 'Lily pads',
        distance: 9,
        distanceUnit: 'wraps',
        depthM: 1.4,
        feature: 'Light weed',
      },
      { label: 'Stream bed', distance: 16.75, distanceUnit: 'wraps', depthM: 3.2, feature: 'Silt' },
      { label: 'Fallen willow', distance: 12, distanceUnit: 'wraps', depthM: 1.8, feature: 'Snag' },
    ],
    stocks: [
      { species: 'common_carp', weightKg: { min: 5, max: 14 } },
      { species: 'mirror_carp', weightKg: { min: 6, max: 16 } },
    ],
  },
  {
    spot: { name: 'Heron Pit', lat: 51.6612, lon: -1.9046, sectors: ['Island', 'Road bank'] },
    style: CARP_STYLE,
    biteRateFactor: 0.3,
    visitWeight: 2,
    markers: [
      { label: 'Plateau', distance: 26, distanceUnit: 'wraps', depthM: 2.7, feature: 'Gravel' },
      {
        label: 'Island shelf',
        distance: 22.5,
        distanceUnit: 'wraps',
        depthM: 1.5,
        feature: 'Clay',
      },
      {
        label: 'Clear spot',
        distance: 17,
        distanceUnit: 'wraps',
        depthM: 4.3,
        feature: 'Weed all round',
      },
    ],
    stocks: [{ species: 'mirror_carp', weightKg: { min: 12, max: 22 } }],
  },
  {
    spot: {
      name: 'Weir Meadow',
      lat: 51.6853,
      lon: -1.6561,
      sectors: ['Upper glide', 'Willow swim'],
    },
    style: FEEDER_STYLE,
    biteRateFactor: 1.1,
    visitWeight: 2,
    markers: [
      { label: 'Crease', distance: 14, distanceUnit: 'm', depthM: 2.4, feature: 'Gravel' },
      { label: 'Far shelf', distance: 24, distanceUnit: 'm', depthM: 1.6, feature: null },
    ],
    stocks: [
      { species: 'roach', weightKg: { min: 0.1, max: 0.9 } },
      { species: 'bream', weightKg: { min: 0.6, max: 3.2 } },
    ],
  },
  {
    spot: { name: 'Abbey Mere', lat: 51.7368, lon: -1.5794, sectors: ['Boathouse', 'Peg 11'] },
    style: FEEDER_STYLE,
    biteRateFactor: 0.6,
    visitWeight: 2,
    markers: [
      { label: 'Drop-off', distance: 32, distanceUnit: 'm', depthM: 2.8, feature: 'Silt' },
      { label: 'Weed edge', distance: 45, distanceUnit: 'm', depthM: 2, feature: null },
    ],
    stocks: [
      { species: 'tench', weightKg: { min: 1.2, max: 3.8 } },
      { species: 'bream', weightKg: { min: 1, max: 4.4 } },
    ],
  },
];
