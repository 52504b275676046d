export const alerts = {
  channelName: 'Ruten-Timer',
  recast: 'Neu auswerfen',
  title: '{{rodName}}: Zeit ist um',
  body: '{{minutes}} min im Wasser · {{setup}}',
  dismiss: 'Alarm schließen',
  disabledTitle: 'Mitteilungen sind aus',
  disabledMessage: 'Timer klingeln nur, solange Bankstick geöffnet ist.',
  enable: 'Aktivieren',
  silentMode: 'Nachtangeln? Schalte den Stummmodus aus, sonst bleiben die Timer lautlos.',
} as const;
