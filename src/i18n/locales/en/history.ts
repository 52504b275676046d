export const history = {
  periods: {
    allTime: 'All time',
    last7Days: 'Last 7 days',
    last30Days: 'Last 30 days',
    thisYear: 'This year',
    lastYear: 'Last year',
  },
  customRange: 'Or pick your own',
  noMatchTitle: 'No sessions match',
  noMatchMessage: 'Try another spot or other dates.',
  clearFilters: 'Clear filters',
  emptyMessage: 'Every session you fish is kept here, with its catches and setups.',
  noFish: 'No fish',
  clone: 'Clone',
  moreFailed: 'Older sessions didn’t load.',
} as const;
