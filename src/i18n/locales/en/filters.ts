export const filters = {
  allSpots: 'All spots',
  spotTitle: 'Spot',
  spotLabel: 'Spot: {{name}}',
  lastFished: 'Last fished {{date}}',
  deletedSpot: 'Deleted spot',
  datesTitle: 'Dates',
  datesLabel: 'Dates: {{range}}',
  firstDay: 'From',
  lastDay: 'To',
  applyDates: 'Show these dates',
} as const;
