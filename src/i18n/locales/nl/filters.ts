export const filters = {
  allSpots: 'Alle stekken',
  spotTitle: 'Stek',
  spotLabel: 'Stek: {{name}}',
  lastFished: 'Laatst bevist: {{date}}',
  deletedSpot: 'Verwijderde stek',
  datesTitle: 'Periode',
  datesLabel: 'Periode: {{range}}',
  firstDay: 'Van',
  lastDay: 'Tot en met',
  applyDates: 'Toon deze periode',
} as const;
