export const errors = {
  title: 'That didn’t work',
  unexpected: 'Nothing was lost. Check that your phone has free storage, then try again.',
  recordNotFound: 'This has been deleted, perhaps on another device.',
  sessionAlreadyRunning: 'You already have a session running. End it before you start another.',
  sessionStillRunning: 'This session is still running. End it first.',
  sessionEnded: 'This session has already ended.',
  rodCountOutOfRange: 'A session needs at least one rod, and can have up to 6.',
  rodColourTaken: 'Another rod already has this colour.',
  timeOutsideSession: 'Pick a time within the session.',
  notFoundTitle: 'Nothing here',
  notFoundMessage: 'This link doesn’t lead anywhere in Bankstick.',
  goHome: 'Go to Home',
  openFailedTitle: 'Your log didn’t open',
  openFailedMessage:
    'Nothing has been deleted. Check that your phone has free storage and that Bankstick is up to date, then try again.',
  crashTitle: 'Something went wrong',
  crashMessage: 'Your log is safe and your timers are still running.',
} as const;
