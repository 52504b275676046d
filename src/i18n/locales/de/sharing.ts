export const sharing = {
  preview: 'Ansehen und teilen',
  preparing: 'Bild wird erstellt',
  sharePhoto: 'Foto teilen',
  captionCopied: 'Text kopiert. Füge ihn in deinen Beitrag ein.',
  caption: 'Bildtext',
  signature: 'Erfasst mit Bankstick',
  options: {
    spotName: 'Platzname',
    spotNameHint: 'Mit Sektor und Titel der Session',
    setup: 'Setup',
    setupHint: 'Rig, Köder und Stickmix',
    quickShareHint: 'Direktes Teilen lässt beides immer weg. Koordinaten werden nie geteilt.',
  },
  bestFish: 'Top: {{species}}, {{weight}}',
  totalWeight: 'Gesamtgewicht',
  session: {
    blank: 'Schneider',
    blankMessage: 'Nächstes Mal klappt’s',
    waiting: 'Die Ruten liegen',
    waitingMessage: 'Warten auf den ersten Fisch',
    heaviest: 'Schwerste Fische',
  },
  catch: {
    kicker: 'Gelandet',
    time: 'Uhrzeit',
    length: 'Länge',
    afterCast: 'nach dem Wurf',
  },
  period: {
    kicker: 'Meine Bilanz',
    topSpot: 'Top-Platz: {{name}}',
  },
} as const;
