export const home = {
  emptyTitle: 'Nog geen sessies – start je eerste',
  emptyMessage: 'Kies een stek, tuig je hengels op en werp in.\nAlles werkt zonder bereik.',
  settings: 'Instellingen',
  fishingNow: 'Aan het water',
  openSession: 'Sessie openen',
  lastSession: 'Laatste sessie',
  blank: 'Blank',
  bestWeight: 'max. {{weight}}',
} as const;
