export const sync = {
  title: 'Backup și sincronizare',
  syncNow: 'Sincronizează',
  signIn: 'Conectează-te',
  status: {
    upToDate: {
      title: 'Backupul este la zi',
      message: 'Jurnalul tău e pe fiecare dispozitiv pe care te conectezi.',
    },
    syncing: { title: 'Se sincronizează…', message: 'Poți continua. Nu trebuie să aștepți.' },
    pending: {
      title: 'Backup în așteptare',
      message: 'Ultimele modificări sunt salvate pe acest telefon.',
    },
    firstSync: { title: 'Se descarcă jurnalul', message: 'Între timp poți începe să pescuiești.' },
    firstSyncInterrupted: {
      title: 'Jurnalul nu s-a descărcat încă',
      message: 'Partidele de pe celelalte dispozitive vor apărea când putem contacta Bankstick.',
    },
    offline: {
      title: 'Ești offline',
      message: 'Totul e salvat pe acest telefon și se sincronizează când ai semnal.',
    },
    failed: {
      title: 'Sincronizare neterminată',
      message: 'Jurnalul tău e în siguranță pe acest telefon. Vom încerca în continuare.',
    },
    rejected: {
      title: 'Nu totul are backup',
      message: 'Restul e în siguranță pe acest telefon.',
    },
    uploadsPaused: {
      title: 'Backupul este în pauză',
      message: 'Modificările rămân pe acest telefon până te abonezi. Backupul tău se păstrează.',
    },
    signInRequired: {
      title: 'Conectează-te din nou',
      message: 'Jurnalul tău e în siguranță pe acest telefon, dar nu i se face backup.',
    },
    updateRequired: {
      title: 'Actualizează Bankstick pentru sincronizare',
      message:
        'Alt dispozitiv al tău are o versiune mai nouă. Jurnalul e în siguranță pe acest telefon.',
    },
  },
  downloadedSessions_one: '{{count, number}} partidă până acum',
  downloadedSessions_few: '{{count, number}} partide până acum',
  downloadedSessions_other: '{{count, number}} de partide până acum',
  lastSynced: 'Ultima sincronizare',
  neverSynced: 'Încă nu',
  pendingChanges: 'Modificări în așteptare',
  pendingPhotos: 'Poze în așteptare',
  rejected: {
    title: 'Fără backup',
    message:
      'Backupul acestor elemente a eșuat, așa că sunt doar pe acest telefon. Editează unul sau apasă „Sincronizează” ca să încerci din nou.',
    photos_one: '{{count, number}} poză',
    photos_few: '{{count, number}} poze',
    photos_other: '{{count, number}} de poze',
    photoReason: 'Fișierul e deteriorat sau prea mare. Elimină-l din captură și adaugă-l din nou.',
    changed: 'Modificat pe {{date}} la {{time}}',
  },
  recordTypes: {
    spot: 'Loc',
    session: 'Partidă',
    rod: 'Lansetă',
    marker: 'Reper',
    cast: 'Lansare',
    bite: 'Trăsătură',
    catch: 'Captură',
    photo: 'Poză',
    weatherSnapshot: 'Vremea la o captură',
    setupTemplate: 'Tactică standard',
    settings: 'Setări',
  },
  photo: {
    onOtherDevice: 'Poza este încă pe celălalt dispozitiv al tău',
    offline: 'Poza se va descărca atunci când ai semnal',
    failed: 'Poza nu s-a descărcat. Vom încerca în continuare.',
  },
} as const;
