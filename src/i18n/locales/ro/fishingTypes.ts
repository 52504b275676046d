export const fishingTypes = {
  carp: 'Crap',
  feeder: 'Feeder',
  match: 'Concurs',
  predator: 'Răpitor',
  float: 'Plută',
  other: 'Altul',
} as const;
