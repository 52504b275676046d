export const fishingTypes = {
  carp: 'Karpfen',
  feeder: 'Feeder',
  match: 'Match',
  predator: 'Raubfisch',
  float: 'Pose',
  other: 'Sonstiges',
} as const;
