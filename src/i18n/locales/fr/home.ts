export const home = {
  emptyTitle: 'Aucune session – lancez la première',
  emptyMessage: 'Choisissez un spot, montez vos cannes, lancez.\nTout fonctionne sans réseau.',
  settings: 'Réglages',
  fishingNow: 'En pêche',
  openSession: 'Ouvrir la session',
  lastSession: 'Dernière session',
  blank: 'Capot',
  bestWeight: 'max. {{weight}}',
} as const;
