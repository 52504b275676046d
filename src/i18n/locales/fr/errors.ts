export const errors = {
  title: 'Cela n’a pas fonctionné',
  unexpected:
    'Rien n’est perdu. Vérifiez qu’il reste de l’espace sur votre téléphone, puis réessayez.',
  recordNotFound: 'Cet élément a été supprimé, peut-être sur un autre appareil.',
  sessionAlreadyRunning:
    'Une session est déjà en cours. Terminez-la avant d’en commencer une autre.',
  sessionStillRunning: 'Cette session est encore en cours. Terminez-la d’abord.',
  sessionEnded: 'Cette session est déjà terminée.',
  rodCountOutOfRange: 'Une session compte au moins une canne, et 6 au plus.',
  rodColourTaken: 'Une autre canne a déjà cette couleur.',
  timeOutsideSession: 'Choisissez une heure comprise dans la session.',
  notFoundTitle: 'Rien par ici',
  notFoundMessage: 'Ce lien ne mène nulle part dans Bankstick.',
  goHome: 'Aller à l’accueil',
  openFailedTitle: 'Impossible d’ouvrir votre carnet',
  openFailedMessage:
    'Rien n’a été supprimé. Vérifiez qu’il reste de l’espace sur votre téléphone et que Bankstick est à jour, puis réessayez.',
  crashTitle: 'Un problème est survenu',
  crashMessage: 'Votre carnet est en sécurité et vos minuteurs tournent toujours.',
} as const;
