export const sync = {
  title: 'Backup and sync',
  syncNow: 'Sync now',
  signIn: 'Sign in',
  status: {
    upToDate: {
      title: 'Everything is backed up',
      message: 'Your log is on every device you sign in to.',
    },
    syncing: { title: 'Syncing…', message: 'Carry on. Nothing has to wait for it.' },
    pending: {
      title: 'Waiting to back up',
      message: 'Your latest changes are saved on this phone.',
    },
    firstSync: { title: 'Downloading your log', message: 'You can start fishing meanwhile.' },
    firstSyncInterrupted: {
      title: 'Your log hasn’t downloaded yet',
      message: 'Any sessions from your other devices will appear once we can reach Bankstick.',
    },
    offline: {
      title: 'You’re offline',
      message: 'Everything is saved on this phone and syncs when you have signal.',
    },
    failed: {
      title: 'Sync didn’t finish',
      message: 'Your log is safe on this phone. We’ll keep trying.',
    },
    rejected: {
      title: 'Not everything is backed up',
      message: 'The rest is safe on this phone.',
    },
    uploadsPaused: {
      title: 'Backup is paused',
      message: 'Changes stay on this phone until you subscribe. Your backup is kept.',
    },
    signInRequired: {
      title: 'Sign in again',
      message: 'Your log is safe on this phone, but it isn’t being backed up.',
    },
    updateRequired: {
      title: 'Update Bankstick to keep syncing',
      message: 'Another of your devices uses a newer version. Your log is safe on this phone.',
    },
  },
  downloadedSessions_one: '{{count, number}} session so far',
  downloadedSessions_other: '{{count, number}} sessions so far',
  lastSynced: 'Last synced',
  neverSynced: 'Not yet',
  pendingChanges: 'Changes waiting',
  pendingPhotos: 'Photos waiting',
  rejected: {
    title: 'Not backed up',
    message:
      'These couldn’t be backed up, so they are only on this phone. Edit one, or tap Sync now, to try it again.',
    photos_one: '{{count, number}} photo',
    photos_other: '{{count, number}} photos',
    photoReason: 'The file is damaged or too large. Remove it from its catch and add it again.',
    changed: 'Changed on {{date}} at {{time}}',
  },
  recordTypes: {
    spot: 'Spot',
    session: 'Session',
    rod: 'Rod',
    marker: 'Marker',
    cast: 'Cast',
    bite: 'Bite',
    catch: 'Catch',
    photo: 'Photo',
    weatherSnapshot: 'Weather at a catch',
    setupTemplate: 'Default setup',
    settings: 'Settings',
  },
  photo: {
    onOtherDevice: 'This photo is still on your other device',
    offline: 'This photo will download when you have signal',
    failed: 'This photo didn’t download. We’ll keep trying.',
  },
} as const;
