export const preferences = {
  title: 'Jednostki i język',
  weight: 'Waga',
  weightUnits: { kg: 'Kilogramy', lb: 'Funty i uncje' },
  distance: 'Dystans',
  distanceUnits: { m: 'Metry', wraps: 'Owinięcia' },
  wrapLength: 'Jedno owinięcie na tyczkach to 12 ft (3,66 m)',
  language: 'Język',
  deviceLanguage: 'Jak w telefonie',
} as const;
