export const legal = {
  title: 'Rechtliches',
  termsTitle: 'Nutzungsbedingungen',
  privacyTitle: 'Datenschutz',
  terms: {
    summary: 'Dein Fangbuch gehört dir. Mit einem Abo kannst du es weiterführen.',
    account: {
      title: 'Dein Konto',
      body: 'Du meldest dich mit einem Code an, den wir an deine E-Mail-Adresse senden. Wer dieses Postfach lesen kann, kann dein Fangbuch öffnen. Schütze es also gut.',
    },
    trial: {
      title: 'Der Gratismonat',
      body: 'Dein erstes Abo beginnt mit einem Gratismonat, einmal pro Store-Konto. Danach startet das gewählte Abo, wenn du nicht mindestens 24 Stunden vorher kündigst.',
    },
    renewal: {
      title: 'Zahlung und Kündigung',
      body: 'Dein App-Store berechnet den angezeigten Preis und verlängert dein Abo jeden Monat, alle 3 Monate oder jedes Jahr. Um es zu beenden, kündige mindestens 24 Stunden vor der Verlängerung in deinem Store-Konto. Auch Erstattungen laufen über den Store. Das Löschen der App oder deines Kontos kündigt kein Abo.',
    },
    expiry: {
      title: 'Wenn ein Abo endet',
      body: 'Du kannst eine laufende Session abschließen und dein Fangbuch lesen und exportieren. Du kannst keine Sessions starten oder frühere bearbeiten, und neue Änderungen werden erst mit einem neuen Abo gesichert.',
    },
    content: {
      title: 'Deine Einträge und Fotos',
      body: 'Sie gehören weiterhin dir. Du erlaubst uns, sie zu speichern und auf deine Geräte zu kopieren, mehr nicht.',
    },
    limits: {
      title: 'Timer und Prognosen',
      body: 'Stummmodus, Energiesparen oder ein leerer Akku können einen Alarm verzögern oder stummschalten. Prognosen und Aktivitätswerte sind Schätzungen, keine Sicherheitshinweise. Für deine Ruten, deine Angelpapiere und die Einhaltung der Gewässerordnung bist du selbst verantwortlich.',
    },
  },
  privacy: {
    summary: 'Deine Plätze bleiben geheim. Keine Werbung, kein Tracking, kein öffentliches Profil.',
    stored: {
      title: 'Was wir speichern',
      body: 'Deine E-Mail-Adresse, wann du dich registriert und angemeldet hast, und dein Fangbuch: Angelplätze mit Koordinaten, Sessions, Ruten, Setups, Bisse, Fänge, Notizen, Fotos, Wetter und Einstellungen. Es liegt auf deinem Handy und wird auf unserem Server gesichert. Andere Angler können es nicht sehen. Es ist nicht Ende-zu-Ende-verschlüsselt.',
    },
    signIn: {
      title: 'Anmeldung',
      body: 'Deine E-Mail-Adresse geht an unseren E-Mail-Anbieter, damit er den Code zustellt. Gegen Missbrauch zählen wir Code-Anfragen je E-Mail-Adresse und IP-Adresse und bewahren diese Zahlen etwa einen Tag auf.',
    },
    location: {
      title: 'Dein Standort',
      body: 'Er wird nur bei geöffneter App genutzt, und nur, wenn du es erlaubst. Unseren Server erreicht er nur, wenn du ihn als Angelplatz speicherst. Die Karte ist in der App enthalten und wird von Apples oder Googles Kartensoftware angezeigt, für die deren Datenschutzbestimmungen gelten.',
    },
    weather: {
      title: 'Wetter',
      body: 'Unser Server rundet die Position eines Platzes auf etwa 5 km, bevor er den Wetterdienst fragt. Der Dienst erfährt nie, wer du bist oder wo genau du angelst.',
    },
    photos: {
      title: 'Fotos und Teilen',
      body: 'Standortdaten werden beim Hinzufügen aus dem Foto entfernt. Ein geteiltes Bild enthält nie Koordinaten und nennt den Platz nur, wenn du das einschaltest.',
    },
    payments: {
      title: 'Zahlungen',
      body: 'Die Zahlung läuft über deinen App-Store. Deine Karten- oder Rechnungsdaten sehen wir nie.',
    },
    deletion: {
      title: 'Exportieren und Löschen',
      body: 'In den Einstellungen kannst du dein Fangbuch exportieren oder dein Konto löschen, mit oder ohne Abo. Beim Löschen werden Adresse, Fangbuch und Fotos von unserem Server und diesem Handy entfernt. Kopien auf deinen anderen Geräten und in früheren Backups werden dabei nicht gelöscht.',
    },
  },
} as const;
