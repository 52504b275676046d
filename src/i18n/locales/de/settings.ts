export const settings = {
  title: 'Einstellungen',
  signedInAs: 'Angemeldet als',
  account: 'Konto',
  version: 'Bankstick {{version}}',
  signOut: {
    action: 'Abmelden',
    title: 'Abmelden?',
    syncedMessage:
      'Dein Fangbuch ist gesichert. Es wird jetzt von diesem Handy entfernt und kommt bei der nächsten Anmeldung zurück.',
    unsyncedMessage:
      'Ein Teil deines Fangbuchs ist noch nicht gesichert. Er bleibt auf diesem Handy verborgen, bis du dich wieder als {{email}} anmeldest. Lösche die App also nicht.',
  },
  deleteAccount: {
    action: 'Konto löschen',
    title: 'Dein Konto löschen?',
    message:
      'Alle Sessions, Fänge, Fotos und Angelplätze von {{email}} werden von diesem Handy und aus deinem Backup entfernt.',
    subscriptionNotice:
      'Ein Abo wird dadurch nicht gekündigt. Kündige es in deinem App-Store, sonst zahlst du weiter.',
    continue: 'Mein Konto löschen',
    confirmTitle: 'Dein ganzes Fangbuch löschen?',
    confirmMessage: 'Das lässt sich nicht rückgängig machen.',
    confirm: 'Endgültig löschen',
    done: 'Dein Konto wurde gelöscht',
    failed: 'Wir konnten das Löschen nicht bestätigen. Prüfe deinen Empfang und versuch es erneut.',
  },
} as const;
