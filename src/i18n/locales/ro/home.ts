export const home = {
  emptyTitle: 'Nicio partidă încă – începe-o pe prima',
  emptyMessage: 'Alege un loc, pregătește lansetele și lansează.\nTotul merge și fără semnal.',
  settings: 'Setări',
  fishingNow: 'La pescuit',
  openSession: 'Deschide partida',
  lastSession: 'Ultima partidă',
  blank: 'Fără pește',
  bestWeight: 'max. {{weight}}',
} as const;
