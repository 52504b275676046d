export const settings = {
  title: 'Ustawienia',
  signedInAs: 'Zalogowano jako',
  account: 'Konto',
  version: 'Bankstick {{version}}',
  signOut: {
    action: 'Wyloguj się',
    title: 'Wylogować się?',
    syncedMessage:
      'Dziennik ma kopię zapasową. Zniknie teraz z tego telefonu i wróci po ponownym zalogowaniu.',
    unsyncedMessage:
      'Część dziennika nie ma jeszcze kopii zapasowej. Zostanie ukryta w tym telefonie, dopóki nie zalogujesz się ponownie jako {{email}}, więc nie usuwaj aplikacji.',
  },
  deleteAccount: {
    action: 'Usuń konto',
    title: 'Usunąć konto?',
    message:
      'Wszystkie zasiadki, ryby, zdjęcia i łowiska konta {{email}} znikną z tego telefonu i z kopii zapasowej.',
    subscriptionNotice:
      'To nie anuluje subskrypcji. Anuluj ją w sklepie z aplikacjami, inaczej opłaty będą nadal pobierane.',
    continue: 'Usuń moje konto',
    confirmTitle: 'Usunąć cały dziennik?',
    confirmMessage: 'Tego nie można cofnąć.',
    confirm: 'Usuń na zawsze',
    done: 'Twoje konto zostało usunięte',
    failed: 'Nie udało się potwierdzić usunięcia. Sprawdź zasięg i spróbuj ponownie.',
  },
} as const;
