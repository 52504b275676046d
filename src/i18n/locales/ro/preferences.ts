export const preferences = {
  title: 'Unități și limbă',
  weight: 'Greutate',
  weightUnits: { kg: 'Kilograme', lb: 'Livre și uncii' },
  distance: 'Distanță',
  distanceUnits: { m: 'Metri', wraps: 'Ture' },
  wrapLength: 'O tură între picheți are 12 ft (3,66 m)',
  language: 'Limbă',
  deviceLanguage: 'Ca pe telefon',
} as const;
