export const alerts = {
  channelName: 'Hengeltimers',
  recast: 'Opnieuw inwerpen',
  title: '{{rodName}}: tijd is om',
  body: '{{minutes}} min in het water · {{setup}}',
  dismiss: 'Alarm sluiten',
  disabledTitle: 'Meldingen staan uit',
  disabledMessage: 'Timers gaan alleen af zolang Bankstick open is.',
  enable: 'Zet aan',
  silentMode: 'Nachtvissen? Zet de stille modus uit, anders maken de timers geen geluid.',
} as const;
