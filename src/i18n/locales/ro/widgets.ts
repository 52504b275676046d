export const widgets = {
  idle: 'Începe o partidă ca să vezi cronometrele',
  status: {
    idle: 'Pe mal',
    running: 'În apă',
    paused: 'În pauză',
    expired: 'Expirat',
    stopped: 'Oprit',
  },
  watch: {
    start: 'Start',
    pause: 'Pauză',
    logBite: 'Trăsătură',
    logCatch: 'Captură',
    biteLogged: 'Trăsătură notată',
    catchLogged: 'Captură notată',
    species: 'Specie',
    weight: 'Greutate',
    waitingForPhone: 'Se așteaptă iPhone-ul',
  },
  exactAlarms: {
    title: 'Alertele pot întârzia',
    message: 'Permite „Alarme și mementouri” ca să sune la timp.',
    allow: 'Permite',
  },
} as const;
