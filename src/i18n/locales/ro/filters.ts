export const filters = {
  allSpots: 'Toate locurile',
  spotTitle: 'Loc',
  spotLabel: 'Loc: {{name}}',
  lastFished: 'Ultima partidă: {{date}}',
  deletedSpot: 'Loc șters',
  datesTitle: 'Perioadă',
  datesLabel: 'Perioadă: {{range}}',
  firstDay: 'De la',
  lastDay: 'Până la',
  applyDates: 'Arată perioada',
} as const;
