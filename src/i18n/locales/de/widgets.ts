export const widgets = {
  idle: 'Starte eine Session für deine Ruten-Timer',
  status: {
    idle: 'Eingeholt',
    running: 'Läuft',
    paused: 'Pausiert',
    expired: 'Zeit um',
    stopped: 'Gestoppt',
  },
  watch: {
    start: 'Start',
    pause: 'Pause',
    logBite: 'Biss',
    logCatch: 'Fang',
    biteLogged: 'Biss notiert',
    catchLogged: 'Fang notiert',
    species: 'Fischart',
    weight: 'Gewicht',
    waitingForPhone: 'Warten auf iPhone',
  },
  exactAlarms: {
    title: 'Alarme können sich verspäten',
    message: 'Erlaube „Wecker und Erinnerungen“, damit sie pünktlich klingeln.',
    allow: 'Erlauben',
  },
} as const;
