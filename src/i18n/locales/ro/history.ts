export const history = {
  periods: {
    allTime: 'Oricând',
    last7Days: 'Ultimele 7 zile',
    last30Days: 'Ultimele 30 de zile',
    thisYear: 'Anul acesta',
    lastYear: 'Anul trecut',
  },
  customRange: 'Sau alege tu',
  noMatchTitle: 'Nicio partidă găsită',
  noMatchMessage: 'Încearcă alt loc sau altă perioadă.',
  clearFilters: 'Șterge filtrele',
  emptyMessage: 'Toate partidele tale rămân aici, cu capturi și tactici.',
  noFish: 'Niciun pește',
  clone: 'Repetă',
  moreFailed: 'Partidele mai vechi nu s-au încărcat.',
} as const;
