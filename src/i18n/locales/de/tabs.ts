export const tabs = {
  home: 'Start',
  history: 'Verlauf',
  map: 'Karte',
  analytics: 'Statistik',
} as const;
