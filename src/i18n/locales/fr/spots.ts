export const spots = {
  distanceAway: 'à {{distance}}',
  notFished: 'Pas encore pêché',
  missingTitle: 'Spot introuvable',
  location: {
    deniedTitle: 'Localisation désactivée pour Bankstick',
    deniedMessage: 'Autorisez-la dans les réglages, ou placez vos spots à la main.',
    failed:
      'Votre téléphone n’a pas trouvé votre position. Vérifiez que la localisation est activée, puis réessayez.',
  },
  form: {
    newTitle: 'Nouveau spot',
    editTitle: 'Modifier le spot',
    save: 'Enregistrer le spot',
    name: 'Nom',
    namePlaceholder: 'Lac, rivière ou parcours',
    nameRequired: 'Saisissez un nom.',
    coordinates: 'Coordonnées',
    coordinatesPlaceholder: 'Coordonnées ou lien de carte',
    coordinatesRequired:
      'Utilisez votre position, choisissez sur la carte ou collez des coordonnées.',
    coordinatesInvalid: 'Saisissez la latitude, puis la longitude, comme 51.6934, -1.6921.',
    linkWithoutCoordinates:
      'Ce lien ne contient pas de coordonnées. Ouvrez-le dans votre application de cartes pour les copier.',
    locating: 'Recherche de votre position…',
    useLocation: 'Ma position',
    chooseOnMap: 'Sur la carte',
    sectors: 'Secteurs',
    sectorName: 'Secteur {{number}}',
    sectorPlaceholder: 'Poste (facultatif)',
    sectorDuplicate: 'Ce spot a déjà un secteur de ce nom.',
    addSector: 'Ajouter un secteur',
    removeSector: 'Retirer le secteur {{number}}',
    sectorHistoryHint:
      'Un secteur renommé garde son historique. En retirer un ne change pas ses sessions.',
  },
  detail: {
    edit: 'Modifier le spot',
    delete: 'Supprimer le spot',
    deleteTitle: 'Supprimer «\u00A0{{name}}\u00A0»\u00A0?',
    deleteMessage: 'Ce spot quittera votre carte et votre liste.',
    deleteFishedMessage_one:
      'Ce spot quittera votre carte. La session pêchée ici reste dans l’historique.',
    deleteFishedMessage_many:
      'Ce spot quittera votre carte. Les {{count}} sessions pêchées ici restent dans l’historique.',
    deleteFishedMessage_other:
      'Ce spot quittera votre carte. Les {{count}} sessions pêchées ici restent dans l’historique.',
    bestWeight: 'max. {{weight}}',
    fishHere: 'Pêcher ici',
    forecast: 'Prévisions',
    sectors: 'Secteurs',
    noSector: 'Sans secteur',
    catchRate: '{{rate}} par heure-canne',
    smallSample: 'peu de données',
    sessions: 'Sessions',
    noSessionsTitle: 'Pas encore de session ici',
    noSessionsMessage: 'Pêchez ici et évaluez la session pour comparer les secteurs dans le temps.',
  },
  ratingHistory: {
    title: 'Évolution de la note',
    rising: 'Moyenne en hausse, de {{earlier}} à {{later}}',
    falling: 'Moyenne en baisse, de {{earlier}} à {{later}}',
    steady: 'Note stable, autour de {{later}}',
    groupedPoints_one: 'Chaque point représente {{count}} session.',
    groupedPoints_many: 'Chaque point est la moyenne de {{count}} sessions.',
    groupedPoints_other: 'Chaque point est la moyenne de {{count}} sessions.',
    pointLabel: '{{date}}\u00A0: {{rating}} sur 5.',
  },
} as const;
