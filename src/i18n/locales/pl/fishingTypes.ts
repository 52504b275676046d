export const fishingTypes = {
  carp: 'Karp',
  feeder: 'Feeder',
  match: 'Zawody',
  predator: 'Drapieżnik',
  float: 'Spławik',
  other: 'Inna',
} as const;
