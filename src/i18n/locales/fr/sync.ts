export const sync = {
  title: 'Sauvegarde et synchro',
  syncNow: 'Synchroniser',
  signIn: 'Se connecter',
  status: {
    upToDate: {
      title: 'Tout est sauvegardé',
      message: 'Votre carnet est sur chaque appareil où vous vous connectez.',
    },
    syncing: { title: 'Synchronisation…', message: 'Continuez, inutile d’attendre.' },
    pending: {
      title: 'Sauvegarde en attente',
      message: 'Vos dernières modifications sont enregistrées sur ce téléphone.',
    },
    firstSync: {
      title: 'Téléchargement du carnet',
      message: 'Vous pouvez déjà commencer à pêcher.',
    },
    firstSyncInterrupted: {
      title: 'Votre carnet n’est pas encore téléchargé',
      message:
        'Les sessions de vos autres appareils apparaîtront dès que Bankstick sera joignable.',
    },
    offline: {
      title: 'Vous êtes hors ligne',
      message: 'Tout est enregistré sur ce téléphone et sera synchronisé au retour du réseau.',
    },
    failed: {
      title: 'Synchronisation inachevée',
      message: 'Votre carnet est en sécurité sur ce téléphone. Nous continuons d’essayer.',
    },
    rejected: {
      title: 'Tout n’est pas sauvegardé',
      message: 'Le reste est en sécurité sur ce téléphone.',
    },
    uploadsPaused: {
      title: 'Sauvegarde en pause',
      message:
        'Sans abonnement, les modifications restent sur ce téléphone. Votre sauvegarde est conservée.',
    },
    signInRequired: {
      title: 'Reconnectez-vous',
      message: 'Votre carnet est en sécurité sur ce téléphone, mais il n’est plus sauvegardé.',
    },
    updateRequired: {
      title: 'Mettez Bankstick à jour pour synchroniser',
      message:
        'Un autre de vos appareils utilise une version plus récente. Votre carnet est en sécurité sur ce téléphone.',
    },
  },
  downloadedSessions_one: 'Déjà {{count, number}} session',
  downloadedSessions_many: 'Déjà {{count, number}} sessions',
  downloadedSessions_other: 'Déjà {{count, number}} sessions',
  lastSynced: 'Dernière synchro',
  neverSynced: 'Pas encore',
  pendingChanges: 'Modifications en attente',
  pendingPhotos: 'Photos en attente',
  rejected: {
    title: 'Non sauvegardé',
    message:
      'Ces éléments n’ont pas pu être sauvegardés et ne sont que sur ce téléphone. Modifiez-en un, ou touchez «\u00A0Synchroniser\u00A0», pour réessayer.',
    photos_one: '{{count, number}} photo',
    photos_many: '{{count, number}} photos',
    photos_other: '{{count, number}} photos',
    photoReason:
      'Le fichier est endommagé ou trop lourd. Retirez-le de sa prise et ajoutez-le à nouveau.',
    changed: 'Modifié le {{date}} à {{time}}',
  },
  recordTypes: {
    spot: 'Spot',
    session: 'Session',
    rod: 'Canne',
    marker: 'Repère',
    cast: 'Lancer',
    bite: 'Touche',
    catch: 'Prise',
    photo: 'Photo',
    weatherSnapshot: 'Météo d’une prise',
    setupTemplate: 'Approche par défaut',
    settings: 'Réglages',
  },
  photo: {
    onOtherDevice: 'Cette photo est encore sur votre autre appareil',
    offline: 'Cette photo se téléchargera au retour du réseau',
    failed: 'Cette photo n’a pas été téléchargée. Nous continuons d’essayer.',
  },
} as const;
