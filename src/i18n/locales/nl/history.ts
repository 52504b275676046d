export const history = {
  periods: {
    allTime: 'Alle datums',
    last7Days: 'Laatste 7 dagen',
    last30Days: 'Laatste 30 dagen',
    thisYear: 'Dit jaar',
    lastYear: 'Vorig jaar',
  },
  customRange: 'Of kies zelf',
  noMatchTitle: 'Geen sessies gevonden',
  noMatchMessage: 'Probeer een andere stek of periode.',
  clearFilters: 'Filters wissen',
  emptyMessage: 'Al je sessies staan hier, met hun vangsten en setups.',
  noFish: 'Geen vis',
  clone: 'Kopiëren',
  moreFailed: 'Oudere sessies zijn niet geladen.',
} as const;
