/** The lock screen, the widgets and the watch. They have little room, so keep these short. */
export const widgets = {
  idle: 'Start a session to see your rod timers',
  status: {
    idle: 'Out of the water',
    running: 'Running',
    paused: 'Paused',
    expired: 'Time’s up',
    stopped: 'Stopped',
  },
  watch: {
    start: 'Start',
    pause: 'Pause',
    logBite: 'Bite',
    logCatch: 'Catch',
    biteLogged: 'Bite logged',
    catchLogged: 'Catch logged',
    species: 'Species',
    weight: 'Weight',
    waitingForPhone: 'Waiting for iPhone',
  },
  exactAlarms: {
    title: 'Alerts may be late',
    message: 'Allow “Alarms & reminders” so that they sound on time.',
    allow: 'Allow',
  },
} as const;
