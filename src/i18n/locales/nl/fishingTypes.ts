export const fishingTypes = {
  carp: 'Karper',
  feeder: 'Feeder',
  match: 'Wedstrijd',
  predator: 'Roofvis',
  float: 'Dobber',
  other: 'Anders',
} as const;
