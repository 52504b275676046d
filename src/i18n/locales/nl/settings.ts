export const settings = {
  title: 'Instellingen',
  signedInAs: 'Ingelogd als',
  account: 'Account',
  version: 'Bankstick {{version}}',
  signOut: {
    action: 'Uitloggen',
    title: 'Uitloggen?',
    syncedMessage:
      'Je logboek heeft een back-up. Het verdwijnt nu van deze telefoon en komt terug als je weer inlogt.',
    unsyncedMessage:
      'Een deel van je logboek heeft nog geen back-up. Het blijft verborgen op deze telefoon tot je weer inlogt als {{email}}, dus verwijder de app niet.',
  },
  deleteAccount: {
    action: 'Account verwijderen',
    title: 'Je account verwijderen?',
    message:
      'Alle sessies, vangsten, foto’s en stekken van {{email}} worden van deze telefoon en uit je back-up verwijderd.',
    subscriptionNotice:
      'Hiermee zeg je geen abonnement op. Doe dat in je appstore, anders blijf je betalen.',
    continue: 'Verwijder mijn account',
    confirmTitle: 'Je hele logboek verwijderen?',
    confirmMessage: 'Dit kun je niet ongedaan maken.',
    confirm: 'Definitief verwijderen',
    done: 'Je account is verwijderd',
    failed:
      'We konden het verwijderen niet bevestigen. Controleer je bereik en probeer het opnieuw.',
  },
} as const;
