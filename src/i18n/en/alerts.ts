export const alerts = {
  title: 'Alerts',
  lastChecked: 'Last checked {{age}}',
  notChecked: 'Not checked yet',
  noneActive: 'No alerts are active',
  newRule: 'New alert',
  disclaimer:
    'Alerts follow the agencies’ reports and can arrive 15 minutes or more after an earthquake. They are not an early warning.',
  ruleLimit: 'The limit is {{count}} alerts. Delete one to add more.',
  empty: {
    title: 'No alerts yet',
    message: 'Get a notification when an earthquake strikes near you, or anywhere you care about.',
  },
  rule: {
    nearMe: '<strong>M{{magnitude}}+</strong> within <strong>{{radius}}</strong> of me',
    savedLocation:
      '<strong>M{{magnitude}}+</strong> within <strong>{{radius}}</strong> of <strong>{{area}}</strong>',
    region: '<strong>M{{magnitude}}+</strong> in or near <strong>{{area}}</strong>',
    anywhere: '<strong>M{{magnitude}}+</strong> anywhere',
    missingArea: 'a deleted place',
    quietHours: 'Quiet {{quietStart}} to {{quietEnd}}',
    locked: 'Disabled: needs Pro',
    pausedWithoutLocation: 'Paused: needs your location',
    pausedWithoutArea: 'Paused: choose another area',
    editHint: 'Edits this alert',
  },
  banner: {
    denied: {
      title: 'Notifications are off',
      message: 'Alerts stay saved, but cannot reach you until you allow notifications.',
    },
    undetermined: {
      title: 'Allow notifications',
      message: 'Quakeglass needs your permission to tell you about an earthquake.',
      action: 'Allow',
    },
    blockedChannels: {
      title: 'Some notifications are off',
      message: 'Switched off in your phone’s settings: {{channels}}.',
    },
    background: {
      title: 'Background App Refresh is off',
      message: 'Alerts arrive only while Quakeglass is open.',
    },
    location: {
      title: 'Alerts near you are paused',
      message: 'They need your location, which never leaves this phone.',
      action: 'Use my location',
    },
    failure: {
      title: 'An alert could not be shown',
      message: 'Quakeglass will try again at the next check.',
    },
  },
  history: {
    title: 'Recent alerts',
    empty: 'Matching earthquakes will be listed here.',
    status: { sent: 'Sent', deferred: 'Deferred', withdrawn: 'Withdrawn' },
  },
  delivery: {
    title: 'Check that alerts work',
    backgroundCheck: 'Last background check',
    noBackgroundCheck: 'None yet',
    sendTest: 'Send a test notification',
    testResult: {
      sent: 'Test notification sent',
      blocked: 'Notifications are off for Quakeglass.',
      failed: 'The test notification could not be shown. Try again.',
    },
  },
} as const;
