export const preferences = {
  title: 'Eenheden en taal',
  weight: 'Gewicht',
  weightUnits: { kg: 'Kilogram', lb: 'Pounds en ounces' },
  distance: 'Afstand',
  distanceUnits: { m: 'Meter', wraps: 'Wraps' },
  wrapLength: 'Eén wrap is 12 ft (3,66 m)',
  language: 'Taal',
  deviceLanguage: 'Zoals deze telefoon',
} as const;
