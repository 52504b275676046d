export const fishingTypes = {
  carp: 'Carpe',
  feeder: 'Feeder',
  match: 'Concours',
  predator: 'Carnassier',
  float: 'Coup',
  other: 'Autre',
} as const;
