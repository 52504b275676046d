export const errors = {
  title: 'Das hat nicht geklappt',
  unexpected:
    'Nichts ist verloren. Prüfe, ob dein Handy freien Speicher hat, und versuch es erneut.',
  recordNotFound: 'Das wurde gelöscht, vielleicht auf einem anderen Gerät.',
  sessionAlreadyRunning: 'Es läuft schon eine Session. Beende sie, bevor du eine neue startest.',
  sessionStillRunning: 'Diese Session läuft noch. Beende sie zuerst.',
  sessionEnded: 'Diese Session ist schon beendet.',
  rodCountOutOfRange: 'Eine Session braucht mindestens eine Rute und kann bis zu 6 haben.',
  rodColourTaken: 'Eine andere Rute hat schon diese Farbe.',
  timeOutsideSession: 'Wähle eine Zeit innerhalb der Session.',
  notFoundTitle: 'Hier ist nichts',
  notFoundMessage: 'Dieser Link führt in Bankstick nirgendwohin.',
  goHome: 'Zur Startseite',
  openFailedTitle: 'Dein Fangbuch ließ sich nicht öffnen',
  openFailedMessage:
    'Nichts wurde gelöscht. Prüfe, ob dein Handy freien Speicher hat und Bankstick aktuell ist, und versuch es erneut.',
  crashTitle: 'Etwas ist schiefgelaufen',
  crashMessage: 'Dein Fangbuch ist sicher, und deine Timer laufen weiter.',
} as const;
