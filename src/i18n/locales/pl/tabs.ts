export const tabs = {
  home: 'Start',
  history: 'Historia',
  map: 'Mapa',
  analytics: 'Statystyki',
} as const;
