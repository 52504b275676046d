export const sync = {
  title: 'Back-up en synchronisatie',
  syncNow: 'Synchroniseren',
  signIn: 'Inloggen',
  status: {
    upToDate: {
      title: 'Alles heeft een back-up',
      message: 'Je logboek staat op elk apparaat waarop je inlogt.',
    },
    syncing: { title: 'Synchroniseren…', message: 'Ga gerust door. Je hoeft niet te wachten.' },
    pending: {
      title: 'Wacht op back-up',
      message: 'Je laatste wijzigingen zijn op deze telefoon opgeslagen.',
    },
    firstSync: { title: 'Je logboek wordt gedownload', message: 'Je kunt alvast gaan vissen.' },
    firstSyncInterrupted: {
      title: 'Je logboek is nog niet gedownload',
      message: 'Sessies van je andere apparaten verschijnen zodra Bankstick bereikbaar is.',
    },
    offline: {
      title: 'Je bent offline',
      message: 'Alles staat op deze telefoon en wordt gesynchroniseerd zodra je bereik hebt.',
    },
    failed: {
      title: 'Synchronisatie niet voltooid',
      message: 'Je logboek staat veilig op deze telefoon. We blijven het proberen.',
    },
    rejected: {
      title: 'Niet alles heeft een back-up',
      message: 'De rest staat veilig op deze telefoon.',
    },
    uploadsPaused: {
      title: 'Back-up is gepauzeerd',
      message:
        'Wijzigingen blijven op deze telefoon tot je een abonnement neemt. Je back-up blijft bewaard.',
    },
    signInRequired: {
      title: 'Log opnieuw in',
      message: 'Je logboek staat veilig op deze telefoon, maar er wordt geen back-up gemaakt.',
    },
    updateRequired: {
      title: 'Werk Bankstick bij om te synchroniseren',
      message:
        'Een van je andere apparaten heeft een nieuwere versie. Je logboek staat veilig op deze telefoon.',
    },
  },
  downloadedSessions_one: '{{count, number}} sessie tot nu toe',
  downloadedSessions_other: '{{count, number}} sessies tot nu toe',
  lastSynced: 'Laatste sync',
  neverSynced: 'Nog niet',
  pendingChanges: 'Wachtende wijzigingen',
  pendingPhotos: 'Wachtende foto’s',
  rejected: {
    title: 'Geen back-up',
    message:
      'Hiervan kon geen back-up worden gemaakt, dus ze staan alleen op deze telefoon. Bewerk er een of tik op ‘Synchroniseren’ om het opnieuw te proberen.',
    photos_one: '{{count, number}} foto',
    photos_other: '{{count, number}} foto’s',
    photoReason:
      'Het bestand is beschadigd of te groot. Verwijder het bij de vangst en voeg het opnieuw toe.',
    changed: 'Gewijzigd op {{date}} om {{time}}',
  },
  recordTypes: {
    spot: 'Stek',
    session: 'Sessie',
    rod: 'Hengel',
    marker: 'Marker',
    cast: 'Worp',
    bite: 'Aanbeet',
    catch: 'Vangst',
    photo: 'Foto',
    weatherSnapshot: 'Weer bij een vangst',
    setupTemplate: 'Standaardsetup',
    settings: 'Instellingen',
  },
  photo: {
    onOtherDevice: 'Deze foto staat nog op je andere apparaat',
    offline: 'Deze foto wordt gedownload zodra je bereik hebt',
    failed: 'Deze foto is niet gedownload. We blijven het proberen.',
  },
} as const;
