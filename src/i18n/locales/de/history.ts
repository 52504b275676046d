export const history = {
  periods: {
    allTime: 'Gesamte Zeit',
    last7Days: 'Letzte 7 Tage',
    last30Days: 'Letzte 30 Tage',
    thisYear: 'Dieses Jahr',
    lastYear: 'Letztes Jahr',
  },
  customRange: 'Oder selbst wählen',
  noMatchTitle: 'Keine passenden Sessions',
  noMatchMessage: 'Wähle einen anderen Platz oder Zeitraum.',
  clearFilters: 'Filter zurücksetzen',
  emptyMessage: 'Hier findest du jede deiner Sessions, mit Fängen und Setups.',
  noFish: 'Kein Fisch',
  clone: 'Kopieren',
  moreFailed: 'Ältere Sessions wurden nicht geladen.',
} as const;
