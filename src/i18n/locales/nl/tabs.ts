export const tabs = {
  home: 'Start',
  history: 'Historie',
  map: 'Kaart',
  analytics: 'Analyse',
} as const;
