export const settings = {
  title: 'Réglages',
  signedInAs: 'Compte connecté',
  account: 'Compte',
  version: 'Bankstick {{version}}',
  signOut: {
    action: 'Se déconnecter',
    title: 'Se déconnecter\u00A0?',
    syncedMessage:
      'Votre carnet est sauvegardé. Il quitte ce téléphone et reviendra à votre prochaine connexion.',
    unsyncedMessage:
      'Une partie de votre carnet n’est pas encore sauvegardée. Elle reste masquée sur ce téléphone jusqu’à votre reconnexion avec {{email}}\u00A0: ne supprimez pas l’application.',
  },
  deleteAccount: {
    action: 'Supprimer le compte',
    title: 'Supprimer votre compte\u00A0?',
    message:
      'Toutes les sessions, prises et photos et tous les spots du compte {{email}} seront supprimés de ce téléphone et de votre sauvegarde.',
    subscriptionNotice:
      'Cela ne résilie pas l’abonnement. Résiliez-le dans votre boutique d’applications, sinon il restera facturé.',
    continue: 'Supprimer mon compte',
    confirmTitle: 'Supprimer tout votre carnet\u00A0?',
    confirmMessage: 'Cette action est irréversible.',
    confirm: 'Tout supprimer',
    done: 'Votre compte a été supprimé',
    failed: 'Impossible de confirmer la suppression. Vérifiez votre réseau et réessayez.',
  },
} as const;
