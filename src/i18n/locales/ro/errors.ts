export const errors = {
  title: 'Nu a funcționat',
  unexpected: 'Nu s-a pierdut nimic. Verifică dacă ai spațiu liber pe telefon și încearcă din nou.',
  recordNotFound: 'Elementul a fost șters, poate de pe alt dispozitiv.',
  sessionAlreadyRunning: 'Ai deja o partidă în desfășurare. Încheie-o înainte să începi alta.',
  sessionStillRunning: 'Partida este încă în desfășurare. Încheie-o mai întâi.',
  sessionEnded: 'Partida s-a încheiat deja.',
  rodCountOutOfRange: 'O partidă are cel puțin o lansetă și cel mult 6.',
  rodColourTaken: 'Altă lansetă are deja această culoare.',
  timeOutsideSession: 'Alege o oră din timpul partidei.',
  notFoundTitle: 'Nimic aici',
  notFoundMessage: 'Acest link nu duce nicăieri în Bankstick.',
  goHome: 'Mergi la Acasă',
  openFailedTitle: 'Jurnalul nu s-a deschis',
  openFailedMessage:
    'Nu s-a șters nimic. Verifică dacă ai spațiu liber pe telefon și dacă aplicația Bankstick e la zi, apoi încearcă din nou.',
  crashTitle: 'Ceva nu a mers bine',
  crashMessage: 'Jurnalul tău e în siguranță, iar cronometrele merg în continuare.',
} as const;
