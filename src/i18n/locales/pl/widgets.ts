export const widgets = {
  idle: 'Zacznij zasiadkę, aby widzieć minutniki',
  status: {
    idle: 'Zwinięta',
    running: 'Odlicza',
    paused: 'Pauza',
    expired: 'Czas minął',
    stopped: 'Stop',
  },
  watch: {
    start: 'Start',
    pause: 'Pauza',
    logBite: 'Branie',
    logCatch: 'Ryba',
    biteLogged: 'Branie zapisane',
    catchLogged: 'Ryba zapisana',
    species: 'Gatunek',
    weight: 'Waga',
    waitingForPhone: 'Czekam na iPhone’a',
  },
  exactAlarms: {
    title: 'Alarmy mogą się spóźniać',
    message: 'Zezwól na „Alarmy i przypomnienia”, aby dzwoniły na czas.',
    allow: 'Zezwól',
  },
} as const;
