export const home = {
  emptyTitle: 'Brak zasiadek – zacznij pierwszą',
  emptyMessage: 'Wybierz łowisko, ustaw wędki i zarzuć.\nWszystko działa bez zasięgu.',
  settings: 'Ustawienia',
  fishingNow: 'Nad wodą',
  openSession: 'Otwórz zasiadkę',
  lastSession: 'Ostatnia zasiadka',
  blank: 'O kiju',
  bestWeight: 'maks. {{weight}}',
} as const;
