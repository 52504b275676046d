export const preferences = {
  title: 'Unités et langue',
  weight: 'Poids',
  weightUnits: { kg: 'Kilogrammes', lb: 'Livres et onces' },
  distance: 'Distance',
  distanceUnits: { m: 'Mètres', wraps: 'Tours de piquets' },
  wrapLength: 'Un tour vaut 12 pieds (3,66 m)',
  language: 'Langue',
  deviceLanguage: 'Celle du téléphone',
} as const;
