export const history = {
  periods: {
    allTime: 'Cały okres',
    last7Days: 'Ostatnie 7 dni',
    last30Days: 'Ostatnie 30 dni',
    thisYear: 'Ten rok',
    lastYear: 'Zeszły rok',
  },
  customRange: 'Lub wybierz własny',
  noMatchTitle: 'Brak pasujących zasiadek',
  noMatchMessage: 'Wybierz inne łowisko lub inne daty.',
  clearFilters: 'Wyczyść filtry',
  emptyMessage: 'Tu trafia każda Twoja zasiadka, razem z rybami i zestawami.',
  noFish: 'Bez ryb',
  clone: 'Powtórz',
  moreFailed: 'Nie udało się wczytać starszych zasiadek.',
} as const;
