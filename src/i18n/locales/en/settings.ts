export const settings = {
  title: 'Settings',
  signedInAs: 'Signed in as',
  account: 'Account',
  version: 'Bankstick {{version}}',
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    syncedMessage:
      'Your log is backed up. It leaves this phone now and comes back when you sign in again.',
    unsyncedMessage:
      'Some of your log isn’t backed up yet. It stays hidden on this phone until you sign in again as {{email}}, so don’t remove the app.',
  },
  deleteAccount: {
    action: 'Delete account',
    title: 'Delete your account?',
    message:
      'Every session, catch, photo and spot of {{email}} is removed from this phone and from your backup.',
    subscriptionNotice:
      'This doesn’t cancel a subscription. Cancel it in your app store, or you’ll still be charged.',
    continue: 'Delete my account',
    confirmTitle: 'Delete your whole log?',
    confirmMessage: 'This can’t be undone.',
    confirm: 'Delete for good',
    done: 'Your account has been deleted',
    failed: 'We couldn’t confirm the deletion. Check your signal and try again.',
  },
} as const;
