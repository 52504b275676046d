export const alerts = {
  channelName: 'Rod timers',
  recast: 'Recast',
  title: '{{rodName}}: time’s up',
  body: '{{minutes}} min in the water · {{setup}}',
  dismiss: 'Dismiss the alert',
  disabledTitle: 'Notifications are off',
  disabledMessage: 'Timers can only sound while Bankstick is open.',
  enable: 'Turn on',
  silentMode: 'Fishing overnight? Turn silent mode off, or timer alerts will make no sound.',
} as const;
