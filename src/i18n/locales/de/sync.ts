export const sync = {
  title: 'Backup und Sync',
  syncNow: 'Jetzt synchronisieren',
  signIn: 'Anmelden',
  status: {
    upToDate: {
      title: 'Alles ist gesichert',
      message: 'Dein Fangbuch ist auf jedem Gerät, auf dem du dich anmeldest.',
    },
    syncing: { title: 'Sync läuft…', message: 'Mach ruhig weiter. Du musst nicht warten.' },
    pending: {
      title: 'Backup steht aus',
      message: 'Deine letzten Änderungen sind auf diesem Handy gespeichert.',
    },
    firstSync: { title: 'Dein Fangbuch wird geladen', message: 'Du kannst schon mal losangeln.' },
    firstSyncInterrupted: {
      title: 'Dein Fangbuch ist noch nicht geladen',
      message: 'Sessions von deinen anderen Geräten erscheinen, sobald Bankstick erreichbar ist.',
    },
    offline: {
      title: 'Du bist offline',
      message:
        'Alles ist auf diesem Handy gespeichert und wird synchronisiert, sobald du Empfang hast.',
    },
    failed: {
      title: 'Sync nicht abgeschlossen',
      message: 'Dein Fangbuch ist auf diesem Handy sicher. Wir versuchen es weiter.',
    },
    rejected: {
      title: 'Nicht alles ist gesichert',
      message: 'Der Rest ist auf diesem Handy gespeichert.',
    },
    uploadsPaused: {
      title: 'Backup pausiert',
      message:
        'Änderungen bleiben auf diesem Handy, bis du ein Abo abschließt. Dein Backup bleibt erhalten.',
    },
    signInRequired: {
      title: 'Erneut anmelden',
      message: 'Dein Fangbuch ist auf diesem Handy gespeichert, aber das Backup läuft nicht.',
    },
    updateRequired: {
      title: 'Aktualisiere Bankstick für den Sync',
      message:
        'Eines deiner Geräte nutzt eine neuere Version. Dein Fangbuch ist auf diesem Handy sicher.',
    },
  },
  downloadedSessions_one: 'Bisher {{count, number}} Session',
  downloadedSessions_other: 'Bisher {{count, number}} Sessions',
  lastSynced: 'Letzter Sync',
  neverSynced: 'Noch nie',
  pendingChanges: 'Ausstehende Änderungen',
  pendingPhotos: 'Ausstehende Fotos',
  rejected: {
    title: 'Nicht gesichert',
    message:
      'Diese Einträge konnten nicht gesichert werden und liegen nur auf diesem Handy. Bearbeite einen oder tippe auf „Jetzt synchronisieren“, um es erneut zu versuchen.',
    photos_one: '{{count, number}} Foto',
    photos_other: '{{count, number}} Fotos',
    photoReason:
      'Die Datei ist beschädigt oder zu groß. Entferne sie vom Fang und füge sie neu hinzu.',
    changed: 'Geändert am {{date}} um {{time}}',
  },
  recordTypes: {
    spot: 'Angelplatz',
    session: 'Session',
    rod: 'Rute',
    marker: 'Marker',
    cast: 'Wurf',
    bite: 'Biss',
    catch: 'Fang',
    photo: 'Foto',
    weatherSnapshot: 'Wetter beim Fang',
    setupTemplate: 'Standard-Setup',
    settings: 'Einstellungen',
  },
  photo: {
    onOtherDevice: 'Dieses Foto ist noch auf deinem anderen Gerät',
    offline: 'Dieses Foto wird geladen, sobald du Empfang hast',
    failed: 'Dieses Foto wurde nicht geladen. Wir versuchen es weiter.',
  },
} as const;
