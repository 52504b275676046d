export const sync = {
  title: 'Kopia i synchronizacja',
  syncNow: 'Synchronizuj',
  signIn: 'Zaloguj się',
  status: {
    upToDate: {
      title: 'Kopia jest aktualna',
      message: 'Twój dziennik jest na każdym urządzeniu, na którym się zalogujesz.',
    },
    syncing: { title: 'Synchronizacja…', message: 'Działaj dalej. Nie trzeba na nią czekać.' },
    pending: {
      title: 'Kopia czeka na wysłanie',
      message: 'Ostatnie zmiany są zapisane w tym telefonie.',
    },
    firstSync: { title: 'Pobieranie dziennika', message: 'W tym czasie możesz już łowić.' },
    firstSyncInterrupted: {
      title: 'Dziennik nie został jeszcze pobrany',
      message: 'Zasiadki z innych urządzeń pojawią się, gdy uda się połączyć z Bankstick.',
    },
    offline: {
      title: 'Jesteś offline',
      message: 'Wszystko jest zapisane w tym telefonie i zsynchronizuje się, gdy złapiesz zasięg.',
    },
    failed: {
      title: 'Synchronizacja przerwana',
      message: 'Twój dziennik jest bezpieczny w tym telefonie. Będziemy próbować dalej.',
    },
    rejected: {
      title: 'Nie wszystko ma kopię',
      message: 'Reszta jest bezpieczna w tym telefonie.',
    },
    uploadsPaused: {
      title: 'Tworzenie kopii wstrzymane',
      message:
        'Zmiany zostają w tym telefonie, dopóki nie wykupisz subskrypcji. Twoja kopia jest zachowana.',
    },
    signInRequired: {
      title: 'Zaloguj się ponownie',
      message: 'Twój dziennik jest bezpieczny w tym telefonie, ale jego kopia nie jest tworzona.',
    },
    updateRequired: {
      title: 'Zaktualizuj Bankstick, aby synchronizować',
      message: 'Inne Twoje urządzenie ma nowszą wersję. Dziennik jest bezpieczny w tym telefonie.',
    },
  },
  downloadedSessions_one: 'Dotąd {{count, number}} zasiadka',
  downloadedSessions_few: 'Dotąd {{count, number}} zasiadki',
  downloadedSessions_many: 'Dotąd {{count, number}} zasiadek',
  downloadedSessions_other: 'Dotąd {{count, number}} zasiadki',
  lastSynced: 'Ostatnia synchronizacja',
  neverSynced: 'Jeszcze nie',
  pendingChanges: 'Oczekujące zmiany',
  pendingPhotos: 'Oczekujące zdjęcia',
  rejected: {
    title: 'Bez kopii zapasowej',
    message:
      'Nie udało się utworzyć kopii tych wpisów, więc są tylko w tym telefonie. Edytuj wpis lub wybierz „Synchronizuj”, aby spróbować ponownie.',
    photos_one: '{{count, number}} zdjęcie',
    photos_few: '{{count, number}} zdjęcia',
    photos_many: '{{count, number}} zdjęć',
    photos_other: '{{count, number}} zdjęcia',
    photoReason: 'Plik jest uszkodzony lub za duży. Usuń go z wpisu ryby i dodaj ponownie.',
    changed: 'Zmieniono {{date}} o {{time}}',
  },
  recordTypes: {
    spot: 'Łowisko',
    session: 'Zasiadka',
    rod: 'Wędka',
    marker: 'Marker',
    cast: 'Rzut',
    bite: 'Branie',
    catch: 'Ryba',
    photo: 'Zdjęcie',
    weatherSnapshot: 'Pogoda przy złowieniu',
    setupTemplate: 'Domyślny zestaw',
    settings: 'Ustawienia',
  },
  photo: {
    onOtherDevice: 'To zdjęcie jest jeszcze na innym Twoim urządzeniu',
    offline: 'To zdjęcie pobierze się, gdy złapiesz zasięg',
    failed: 'Nie udało się pobrać zdjęcia. Będziemy próbować dalej.',
  },
} as const;
