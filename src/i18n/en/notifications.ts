export const notifications = {
  channels: {
    nearby: 'Nearby earthquakes',
    distant: 'Distant earthquakes',
    status: 'Alert status',
  },
  alertTitle: 'M{{magnitude}} · {{place}}',
  user: 'you',
  swarmTitle: '{{count, number}} more earthquakes',
  deferredTitle: '{{count, number}} earthquakes during quiet hours',
  strongest: 'Strongest: {{title}}',
  stoppedTitle_one: 'An alert has stopped',
  stoppedTitle_other: '{{count}} alerts have stopped',
  stoppedBody: 'Open Quakeglass to resume {{names}}.',
  testTitle: 'Test notification',
  testBody: 'Notifications work. This is not an earthquake.',
} as const;
