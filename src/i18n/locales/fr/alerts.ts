export const alerts = {
  channelName: 'Minuteurs des cannes',
  recast: 'Relancer',
  title: '{{rodName}}\u00A0: temps écoulé',
  body: '{{minutes}} min à l’eau · {{setup}}',
  dismiss: 'Fermer l’alerte',
  disabledTitle: 'Notifications désactivées',
  disabledMessage: 'Les minuteurs ne sonnent que si Bankstick est ouvert.',
  enable: 'Activer',
  silentMode:
    'Vous pêchez de nuit\u00A0? Désactivez le mode silencieux, sinon les minuteurs resteront muets.',
} as const;
