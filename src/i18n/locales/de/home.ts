export const home = {
  emptyTitle: 'Noch keine Sessions – starte deine erste',
  emptyMessage: 'Platz wählen, Ruten aufbauen, auswerfen.\nAlles geht auch ohne Empfang.',
  settings: 'Einstellungen',
  fishingNow: 'Am Wasser',
  openSession: 'Session öffnen',
  lastSession: 'Letzte Session',
  blank: 'Schneider',
  bestWeight: 'max. {{weight}}',
} as const;
