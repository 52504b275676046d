export const tabs = {
  home: 'Acasă',
  history: 'Istoric',
  map: 'Hartă',
  analytics: 'Statistici',
} as const;
