export const preferences = {
  title: 'Units and language',
  weight: 'Weight',
  weightUnits: { kg: 'Kilograms', lb: 'Pounds and ounces' },
  distance: 'Distance',
  distanceUnits: { m: 'Metres', wraps: 'Wraps' },
  wrapLength: 'One wrap is 12 ft (3.66 m)',
  language: 'Language',
  deviceLanguage: 'Same as this phone',
} as const;
