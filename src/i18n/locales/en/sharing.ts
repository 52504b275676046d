export const sharing = {
  preview: 'Preview and share',
  preparing: 'Preparing the image',
  sharePhoto: 'Share photo',
  captionCopied: 'Caption copied. Paste it into your post.',
  caption: 'Caption',
  signature: 'Logged with Bankstick',
  options: {
    spotName: 'Spot name',
    spotNameHint: 'With sector and session title',
    setup: 'Setup',
    setupHint: 'Rig, bait and stick mix',
    quickShareHint: 'One-tap Share always leaves both out. Coordinates are never shared.',
  },
  bestFish: 'Best: {{weight}} {{species}}',
  totalWeight: 'total weight',
  session: {
    blank: 'A blank',
    blankMessage: 'There’s always next time',
    waiting: 'Rods out',
    waitingMessage: 'Waiting for the first fish',
    heaviest: 'Heaviest fish',
  },
  catch: {
    kicker: 'On the bank',
    time: 'time of bite',
    length: 'length',
    afterCast: 'after the cast',
  },
  period: {
    kicker: 'My fishing',
    topSpot: 'Top spot: {{name}}',
  },
} as const;
