export const errors = {
  title: 'Dat is niet gelukt',
  unexpected:
    'Er is niets verloren. Controleer of je telefoon vrije opslag heeft en probeer het opnieuw.',
  recordNotFound: 'Dit is verwijderd, misschien op een ander apparaat.',
  sessionAlreadyRunning: 'Er loopt al een sessie. Beëindig die voordat je een nieuwe start.',
  sessionStillRunning: 'Deze sessie loopt nog. Beëindig die eerst.',
  sessionEnded: 'Deze sessie is al beëindigd.',
  rodCountOutOfRange: 'Een sessie heeft minstens één hengel en hoogstens 6.',
  rodColourTaken: 'Een andere hengel heeft deze kleur al.',
  timeOutsideSession: 'Kies een tijd binnen de sessie.',
  notFoundTitle: 'Hier is niets',
  notFoundMessage: 'Deze link leidt nergens heen in Bankstick.',
  goHome: 'Naar Start',
  openFailedTitle: 'Je logboek kon niet worden geopend',
  openFailedMessage:
    'Er is niets verwijderd. Controleer of je telefoon vrije opslag heeft en Bankstick is bijgewerkt, en probeer het opnieuw.',
  crashTitle: 'Er ging iets mis',
  crashMessage: 'Je logboek is veilig en je timers lopen door.',
} as const;
