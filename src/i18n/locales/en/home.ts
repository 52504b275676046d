export const home = {
  emptyTitle: 'No sessions yet – start your first',
  emptyMessage: 'Pick a spot, set your rods and cast.\nIt all works with no signal.',
  settings: 'Settings',
  fishingNow: 'Fishing now',
  openSession: 'Open session',
  lastSession: 'Last session',
  blank: 'Blank',
  bestWeight: 'best {{weight}}',
} as const;
