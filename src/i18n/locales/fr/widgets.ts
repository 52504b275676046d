export const widgets = {
  idle: 'Lancez une session pour voir vos minuteurs',
  status: {
    idle: 'Ramenée',
    running: 'En cours',
    paused: 'En pause',
    expired: 'Écoulé',
    stopped: 'Arrêté',
  },
  watch: {
    start: 'Lancer',
    pause: 'Pause',
    logBite: 'Touche',
    logCatch: 'Prise',
    biteLogged: 'Touche notée',
    catchLogged: 'Prise notée',
    species: 'Espèce',
    weight: 'Poids',
    waitingForPhone: 'Attente de l’iPhone',
  },
  exactAlarms: {
    title: 'Les alertes peuvent tarder',
    message: 'Autorisez «\u00A0Alarmes et rappels\u00A0» pour qu’elles sonnent à l’heure.',
    allow: 'Autoriser',
  },
} as const;
