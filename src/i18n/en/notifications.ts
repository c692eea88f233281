export const notifications = {
  // Listed in Android's notification settings.
  channels: {
    nearby: 'Nearby earthquakes',
    distant: 'Distant earthquakes',
    silent: 'Silent summaries',
    status: 'Alert status',
  },
  alertTitle: 'M{{magnitude}} · {{place}}',
  withdrawnTitle: 'Withdrawn: M{{magnitude}} · {{place}}',
  withdrawnBody: '{{agency}} has withdrawn this report',
  // {{strength}} is a word from `shaking.level`.
  shaking: {
    user: 'Estimated shaking where you are: {{strength}}',
    named: 'Estimated shaking in {{name}}: {{strength}}',
    lastPosition: 'Estimated shaking at your last position: {{strength}}',
  },
  distance: {
    user: '{{distance}} {{direction}} of you',
    named: '{{distance}} {{direction}} of {{name}}',
    lastPosition: '{{distance}} {{direction}} of your last position',
  },
  swarmTitle_one: '{{count, number}} more earthquake',
  swarmTitle_other: '{{count, number}} more earthquakes',
  quietHoursTitle_one: '{{count, number}} earthquake during quiet hours',
  quietHoursTitle_other: '{{count, number}} earthquakes during quiet hours',
  strongest: 'Strongest: {{title}}',
  testTitle: 'Test notification',
  testBody: 'Notifications work. This is not an earthquake.',
} as const;
