export const errors = {
  title: 'Nie udało się',
  unexpected: 'Nic nie przepadło. Sprawdź, czy w telefonie jest wolne miejsce, i spróbuj ponownie.',
  recordNotFound: 'Ten wpis został usunięty, być może na innym urządzeniu.',
  sessionAlreadyRunning: 'Jedna zasiadka już trwa. Zakończ ją, zanim zaczniesz następną.',
  sessionStillRunning: 'Ta zasiadka jeszcze trwa. Najpierw ją zakończ.',
  sessionEnded: 'Ta zasiadka już się zakończyła.',
  rodCountOutOfRange: 'Zasiadka wymaga co najmniej jednej wędki, a może ich mieć do 6.',
  rodColourTaken: 'Inna wędka ma już ten kolor.',
  timeOutsideSession: 'Wybierz czas w trakcie zasiadki.',
  notFoundTitle: 'Nic tu nie ma',
  notFoundMessage: 'Ten link nie prowadzi nigdzie w aplikacji Bankstick.',
  goHome: 'Wróć na Start',
  openFailedTitle: 'Nie udało się otworzyć dziennika',
  openFailedMessage:
    'Nic nie zostało usunięte. Sprawdź, czy w telefonie jest wolne miejsce i czy aplikacja Bankstick jest aktualna, a potem spróbuj ponownie.',
  crashTitle: 'Coś poszło nie tak',
  crashMessage: 'Twój dziennik jest bezpieczny, a minutniki nadal odliczają.',
} as const;
