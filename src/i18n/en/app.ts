export const app = {
  openUrlFailed: 'Couldn’t open the page.',
  proEnded: 'Your Pro subscription has ended.',
  proPaused: 'Pro is paused until the store confirms your subscription.',
  crash: {
    title: 'Something went wrong',
    message: 'Your alerts, places and settings are safe.',
    action: 'Back to the globe',
  },
  storageIssue: {
    writeFailed: 'Your changes aren’t saved yet. Free up some storage on your phone.',
    unreadable: 'Some saved items couldn’t be read. Please check your alerts and places.',
    newerFormat:
      'Some items were saved by a newer Quakeglass. Update the app to see or change them.',
  },
  // Shown by iOS in its permission dialog. `npm run build:map` copies it to the iOS project.
  locationPrompt:
    'Your approximate location shows how far away each earthquake is and lets you set alerts near you. It never leaves this device.',
  locationIssue: {
    denied: 'Distances need your approximate location. It never leaves your phone.',
    blocked: 'Location is off for Quakeglass in your phone’s settings.',
    unavailable: 'Couldn’t find your location. Check that location services are on.',
  },
} as const;
