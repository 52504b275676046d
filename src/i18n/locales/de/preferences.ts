export const preferences = {
  title: 'Einheiten und Sprache',
  weight: 'Gewicht',
  weightUnits: { kg: 'Kilogramm', lb: 'Pfund (lb) und Unzen' },
  distance: 'Distanz',
  distanceUnits: { m: 'Meter', wraps: 'Wraps' },
  wrapLength: 'Ein Wrap ist eine Rutenlänge von 12 ft (3,66 m)',
  language: 'Sprache',
  deviceLanguage: 'Wie dieses Handy',
} as const;
