export const paywall = {
  title: 'Quakeglass Pro',
  tagline: 'See the whole planet move.',
  activeTagline: 'Your subscription is active.',
  welcomeTitle: 'Welcome to Pro',
  welcomeTagline: 'Everything is unlocked. Thank you.',
  feature: {
    longPeriod: {
      title: 'See the whole month',
      message: 'Show the past 7 or 30 days on the globe and in the list.',
    },
    customRange: {
      title: 'Choose any dates',
      message: 'Look up the earthquakes of a past day, week or month.',
    },
    lowMagnitude: {
      title: 'Set your own minimum',
      message: 'Start the filter at any magnitude from M{{magnitude}}, in steps of {{step}}.',
    },
    regionFilter: {
      title: 'Follow one region',
      message: 'Narrow the globe and the list to a country or an earthquake zone.',
    },
    search: {
      title: 'Search the planet',
      message: 'Find a town, a region or an earthquake by name.',
    },
    playback: {
      title: 'Watch time unfold',
      message: 'Replay a day, a month or a century of earthquakes on the globe.',
    },
    sequenceReplay: {
      title: 'Replay the aftershocks',
      message: 'Watch a sequence spread, one earthquake after another.',
    },
    tilt: {
      title: 'Tilt the globe',
      message: 'Lower the view and look along the mountains and trenches.',
    },
    depthView: {
      title: 'Look beneath the surface',
      message: 'See earthquakes at their true depth, tracing a sinking plate.',
    },
    history: {
      title: 'See how it ranks in history',
      message: 'Compare this earthquake with the largest recorded nearby since 1900.',
    },
    placeHistory: {
      title: 'Know a place’s past',
      message: 'See its whole month, and the largest earthquakes nearby since 1900.',
    },
    townPage: {
      title: 'Check on any town',
      message: 'See recent and past earthquakes near any town you search for.',
    },
    trends: {
      title: 'Is this month unusual?',
      message: 'Compare recent earthquake counts with their usual range.',
    },
    export: {
      title: 'Take the data with you',
      message: 'Export the list or Trends as a CSV file for any spreadsheet.',
    },
    moreRules: {
      title: 'Watch more places',
      message: 'Keep up to 10 alerts: for home, for family and for the big ones.',
    },
    lowAlertMagnitude: {
      title: 'Hear about smaller ones',
      message: 'Set alerts for any magnitude from M{{magnitude}}.',
    },
    feltAlerts: {
      title: 'Anything you could feel',
      message: 'Get an alert when even weak shaking is estimated where you are.',
    },
    noAds: {
      title: 'Just you and the planet',
      message: 'Remove the ads, and get new earthquakes every minute.',
    },
  },
  benefit: {
    playback: 'Replay a day, a month or a century',
    depth: 'Tilt the globe and look beneath it',
    history: 'Any town, with history since 1900',
    trends: 'Trends, and export to a spreadsheet',
    filters: 'Every filter, plus search',
    alerts: '10 alerts, for anything you could feel',
    noAds: 'No ads, faster updates, glass design',
  },
  plansLabel: 'Plans',
  loadingPlans: 'Loading prices',
  // A badge on a card of half the screen's width. "Save" means to pay less.
  saving: 'Save {{percent, number}}%',
  pricePerMonth: '{{price}} a month',
  billedMonthly: 'Billed monthly',
  plan: {
    yearly: {
      name: 'Yearly',
      subscribe: 'Subscribe for {{price}} a year',
      renewal: 'Renews yearly until you cancel in the store.',
    },
    monthly: {
      name: 'Monthly',
      subscribe: 'Subscribe for {{price}} a month',
      renewal: 'Renews monthly until you cancel in the store.',
    },
  },
  purchasing: 'Waiting for the store',
  restore: 'Restore purchases',
  restoring: 'Restoring…',
  terms: 'Terms',
  privacy: 'Privacy',
  notice: {
    unreachable: {
      title: 'Can’t reach the store',
      message: 'Check your connection and that you’re signed in to your store account.',
    },
    pending: {
      title: 'Waiting for approval',
      message: 'Pro unlocks by itself once the payment is approved.',
    },
    canceled: { title: 'Purchase cancelled', message: 'You haven’t been charged.' },
    refused: {
      title: 'The store declined the purchase',
      message: 'Check the payment method in your store account, then try again.',
    },
    nothingToRestore: {
      title: 'Nothing to restore',
      message: 'This store account has no active subscription.',
    },
    expired: {
      title: 'Your subscription has ended',
      message: 'Your filters and alerts are kept. Subscribe to bring them back.',
    },
    unverified: {
      title: 'Pro is paused',
      message: 'The store hasn’t confirmed it for 7 days. Go online and tap Restore purchases.',
    },
  },
  status: {
    plan: 'Plan',
    paidUntil: 'Paid until',
    lastVerified: 'Confirmed by the store',
    manage: 'Manage or cancel',
    done: 'Done',
  },
  houseAd: { badge: 'Ad', message: 'Replay 30 days, with no ads', action: 'See Pro' },
} as const;
