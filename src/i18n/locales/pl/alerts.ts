export const alerts = {
  channelName: 'Minutniki wędek',
  recast: 'Przerzuć',
  title: '{{rodName}}: czas minął',
  body: '{{minutes}} min w wodzie · {{setup}}',
  dismiss: 'Zamknij alarm',
  disabledTitle: 'Powiadomienia są wyłączone',
  disabledMessage: 'Minutniki dzwonią tylko przy otwartej aplikacji Bankstick.',
  enable: 'Włącz',
  silentMode: 'Łowisz w nocy? Wyłącz tryb cichy, inaczej minutniki nie zadzwonią.',
} as const;
