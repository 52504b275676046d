export const alerts = {
  channelName: 'Cronometre lansete',
  recast: 'Relansează',
  title: '{{rodName}}: timpul a expirat',
  body: '{{minutes}} min în apă · {{setup}}',
  dismiss: 'Închide alerta',
  disabledTitle: 'Notificările sunt oprite',
  disabledMessage: 'Cronometrele sună doar cât timp aplicația Bankstick este deschisă.',
  enable: 'Activează',
  silentMode: 'Pescuiești noaptea? Oprește modul silențios, altfel cronometrele nu vor suna.',
} as const;
