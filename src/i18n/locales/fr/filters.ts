export const filters = {
  allSpots: 'Tous les spots',
  spotTitle: 'Spot',
  spotLabel: 'Spot\u00A0: {{name}}',
  lastFished: 'Dernière session\u00A0: {{date}}',
  deletedSpot: 'Spot supprimé',
  datesTitle: 'Dates',
  datesLabel: 'Dates\u00A0: {{range}}',
  firstDay: 'Du',
  lastDay: 'Au',
  applyDates: 'Voir ces dates',
} as const;
