export const sharing = {
  preview: 'Podgląd i udostępnianie',
  preparing: 'Przygotowywanie obrazu',
  sharePhoto: 'Udostępnij zdjęcie',
  captionCopied: 'Opis skopiowany. Wklej go do posta.',
  caption: 'Opis',
  signature: 'Zapisano w Bankstick',
  options: {
    spotName: 'Nazwa łowiska',
    spotNameHint: 'Z sektorem i tytułem zasiadki',
    setup: 'Zestaw',
    setupHint: 'Montaż, przynęta i miks PVA',
    quickShareHint:
      'Szybkie udostępnianie zawsze pomija jedno i drugie. Współrzędne nigdy nie są udostępniane.',
  },
  bestFish: 'Największa: {{species}}, {{weight}}',
  totalWeight: 'łączna waga',
  session: {
    blank: 'O kiju',
    blankMessage: 'Następnym razem weźmie',
    waiting: 'Wędki w wodzie',
    waitingMessage: 'Czekam na pierwszą rybę',
    heaviest: 'Najcięższe ryby',
  },
  catch: {
    kicker: 'Na macie',
    time: 'czas brania',
    length: 'długość',
    afterCast: 'po rzucie',
  },
  period: {
    kicker: 'Moje wyniki',
    topSpot: 'Najlepsze łowisko: {{name}}',
  },
} as const;
