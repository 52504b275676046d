export const widgets = {
  idle: 'Start een sessie voor je hengeltimers',
  status: {
    idle: 'Uit het water',
    running: 'Loopt',
    paused: 'Pauze',
    expired: 'Tijd om',
    stopped: 'Gestopt',
  },
  watch: {
    start: 'Start',
    pause: 'Pauze',
    logBite: 'Beet',
    logCatch: 'Vangst',
    biteLogged: 'Beet genoteerd',
    catchLogged: 'Vangst genoteerd',
    species: 'Vissoort',
    weight: 'Gewicht',
    waitingForPhone: 'Wachten op iPhone',
  },
  exactAlarms: {
    title: 'Alarmen kunnen te laat komen',
    message: 'Sta ‘Wekkers en herinneringen’ toe, zodat ze op tijd afgaan.',
    allow: 'Toestaan',
  },
} as const;
