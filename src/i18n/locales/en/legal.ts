export const legal = {
  title: 'Legal',
  termsTitle: 'Terms of use',
  privacyTitle: 'Privacy',
  terms: {
    summary: 'Your log is yours. A subscription lets you add to it.',
    account: {
      title: 'Your account',
      body: 'You sign in with a code sent to your e-mail address. Anyone who can read that mailbox can open your log, so keep it secure.',
    },
    trial: {
      title: 'The free month',
      body: 'Your first subscription starts with a free month, once for each store account. The plan you chose begins when the month ends, unless you cancel at least 24 hours before.',
    },
    renewal: {
      title: 'Paying and cancelling',
      body: 'Your app store charges the price shown and renews your plan every month, 3 months or year. To stop it, cancel in your store account at least 24 hours before it renews. The store also handles refunds. Deleting the app or your account does not cancel a subscription.',
    },
    expiry: {
      title: 'When a subscription ends',
      body: 'You can finish a running session, and read and export your log. You can’t start sessions or edit past ones, and new changes aren’t backed up until you subscribe again.',
    },
    content: {
      title: 'Your records and photos',
      body: 'They remain yours. You allow us to store them and copy them to your devices, and nothing more.',
    },
    limits: {
      title: 'Timers and forecasts',
      body: 'Silent mode, battery saving or a flat battery can delay or mute a timer alert. Forecasts and activity scores are estimates, not safety advice. You are responsible for your rods, your licence and the fishery’s rules.',
    },
  },
  privacy: {
    summary: 'Your spots stay secret. No ads, no tracking and no public profile.',
    stored: {
      title: 'What we store',
      body: 'Your e-mail address, when you signed up and signed in, and your log: spots with their coordinates, sessions, rods, setups, bites, catches, notes, photos, weather and settings. It is kept on your phone and backed up to our server. Other anglers can’t see it. It is not end-to-end encrypted.',
    },
    signIn: {
      title: 'Signing in',
      body: 'Your e-mail address goes to our mail provider to deliver your code. To stop abuse, we count code requests by e-mail address and IP address, and keep those counts for about a day.',
    },
    location: {
      title: 'Your location',
      body: 'It is used only while the app is open, and only if you allow it. It reaches our server only when you save it as a spot. The map comes with the app and is displayed by Apple’s or Google’s map software, under their privacy terms.',
    },
    weather: {
      title: 'Weather',
      body: 'Our server rounds a spot’s position to about 5 km before asking the weather service. That service never learns who you are or exactly where you fish.',
    },
    photos: {
      title: 'Photos and sharing',
      body: 'Location tags are removed from a photo when you add it. A picture you share never holds coordinates, and names the spot only if you switch that on.',
    },
    payments: {
      title: 'Payments',
      body: 'Your app store takes the payment. We never see your card or billing details.',
    },
    deletion: {
      title: 'Exporting and deleting',
      body: 'You can export your log or delete your account in Settings, with or without a subscription. Deleting removes your address, log and photos from our server and from this phone. Copies on your other devices and in earlier backups are not erased with it.',
    },
  },
} as const;
