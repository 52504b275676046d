export const filters = {
  allSpots: 'Każde łowisko',
  spotTitle: 'Łowisko',
  spotLabel: 'Łowisko: {{name}}',
  lastFished: 'Ostatnio: {{date}}',
  deletedSpot: 'Usunięte łowisko',
  datesTitle: 'Daty',
  datesLabel: 'Daty: {{range}}',
  firstDay: 'Od',
  lastDay: 'Do',
  applyDates: 'Pokaż ten okres',
} as const;
