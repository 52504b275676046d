export const tabs = {
  home: 'Home',
  history: 'History',
  map: 'Map',
  analytics: 'Analytics',
} as const;
