export const sharing = {
  preview: 'Aperçu et partage',
  preparing: 'Préparation de l’image',
  sharePhoto: 'Partager la photo',
  captionCopied: 'Légende copiée. Collez-la dans votre publication.',
  caption: 'Légende',
  signature: 'Noté avec Bankstick',
  options: {
    spotName: 'Nom du spot',
    spotNameHint: 'Avec secteur et titre de la session',
    setup: 'Approche',
    setupHint: 'Montage, esche et stick mix',
    quickShareHint:
      'Le partage direct omet toujours les deux. Les coordonnées ne sont jamais partagées.',
  },
  bestFish: 'Top\u00A0: {{species}}, {{weight}}',
  totalWeight: 'poids total',
  session: {
    blank: 'Capot',
    blankMessage: 'Ce sera pour la prochaine fois',
    waiting: 'Cannes à l’eau',
    waitingMessage: 'En attendant le premier poisson',
    heaviest: 'Plus gros poissons',
  },
  catch: {
    kicker: 'Au sec',
    time: 'heure',
    length: 'longueur',
    afterCast: 'après le lancer',
  },
  period: {
    kicker: 'Mon bilan',
    topSpot: 'Meilleur spot\u00A0: {{name}}',
  },
} as const;
