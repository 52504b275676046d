export const history = {
  periods: {
    allTime: 'Toutes dates',
    last7Days: '7 derniers jours',
    last30Days: '30 derniers jours',
    thisYear: 'Cette année',
    lastYear: 'L’an dernier',
  },
  customRange: 'Ou choisissez vos dates',
  noMatchTitle: 'Aucune session ne correspond',
  noMatchMessage: 'Essayez un autre spot ou d’autres dates.',
  clearFilters: 'Effacer les filtres',
  emptyMessage: 'Toutes vos sessions sont conservées ici, avec leurs prises et leurs approches.',
  noFish: 'Aucun poisson',
  clone: 'Dupliquer',
  moreFailed: 'Impossible de charger les sessions plus anciennes.',
} as const;
