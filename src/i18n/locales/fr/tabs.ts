export const tabs = {
  home: 'Accueil',
  history: 'Historique',
  map: 'Carte',
  analytics: 'Stats',
} as const;
