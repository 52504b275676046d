export const filters = {
  allSpots: 'Alle Plätze',
  spotTitle: 'Angelplatz',
  spotLabel: 'Angelplatz: {{name}}',
  lastFished: 'Zuletzt befischt: {{date}}',
  deletedSpot: 'Gelöschter Platz',
  datesTitle: 'Zeitraum',
  datesLabel: 'Zeitraum: {{range}}',
  firstDay: 'Von',
  lastDay: 'Bis',
  applyDates: 'Zeitraum anzeigen',
} as const;
