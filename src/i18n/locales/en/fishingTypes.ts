export const fishingTypes = {
  carp: 'Carp',
  feeder: 'Feeder',
  match: 'Match',
  predator: 'Predator',
  float: 'Float',
  other: 'Other',
} as const;
