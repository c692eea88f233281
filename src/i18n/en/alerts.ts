export const alerts = {
  title: 'Alerts',
  intro: 'Tap one to turn it on. You can change it later.',
  lastChecked: 'Last check: {{age}}',
  notChecked: 'Not checked yet',
  noneActive: 'No alerts are active',
  newRule: 'New alert',
  disclaimer:
    'Alerts follow the agencies’ reports and can arrive 15 minutes or more after an earthquake. They are not an early warning.',
  ruleLimit_one: 'The limit is {{count, number}} alert. Delete it to add another.',
  ruleLimit_other: 'The limit is {{count, number}} alerts. Delete one to add more.',
  slotMoved: 'Without Pro, one alert runs at a time. “{{name}}” is now the one.',
  dismissIssue: 'Hide this notice',
  firstMagnitude: 'First reported as M{{magnitude}}',
  defaultName: {
    nearMe: 'Near me',
    savedLocation: 'Near a saved place',
    region: 'In a region',
    anywhere: 'M{{magnitude}}+ anywhere',
    III: 'Anything I could feel',
    IV: 'Light shaking',
    V: 'Moderate shaking',
    VI: 'Strong shaking',
  },
  // <place/> stands for the name of a place or region. {{level}} is a Modified Mercalli numeral.
  rule: {
    nearMe: '<strong>M{{magnitude}}+</strong> within <strong>{{radius}}</strong> of me',
    savedLocation:
      '<strong>M{{magnitude}}+</strong> within <strong>{{radius}}</strong> of <place/>',
    region: '<strong>M{{magnitude}}+</strong> in <place/>',
    anywhere: '<strong>M{{magnitude}}+</strong> anywhere',
    shakingNearMe: '<strong>Intensity {{level}}+</strong> where I am, from M{{magnitude}}',
    shakingAtLocation: '<strong>Intensity {{level}}+</strong> in <place/>, from M{{magnitude}}',
    spoken: {
      shakingNearMe:
        'Intensity {{intensity, number}} or more where I am, from magnitude {{magnitude}}',
      shakingAtLocation:
        'Intensity {{intensity, number}} or more in {{name}}, from magnitude {{magnitude}}',
    },
    missingArea: 'The place that this alert watched is no longer saved',
    quietHours: 'Quiet {{quietStart}} to {{quietEnd}}',
    quietHoursWithException: 'Quiet {{quietStart}} to {{quietEnd}}, except for strong shaking',
    lockedByMagnitude: 'Disabled: needs Pro',
    lockedByCount: 'Disabled: without Pro, one alert runs at a time',
    pausedWithoutLocation: 'Paused: needs your location',
    pausedWithoutArea: 'Paused: choose another area',
    editHint: 'Edits this alert',
  },
  presets: {
    title: 'Suggested alerts',
    felt: 'Weak shaking or more where you are',
    strongNearMe: 'Where you are, from M{{magnitude}}',
    strongAtLocation: 'In {{name}}, from M{{magnitude}}',
    strongAtNewLocation: 'At a place that you choose, from M{{magnitude}}',
    major: 'The world’s major earthquakes',
    needsLocation: 'Needs your location, which is off or denied',
    addHint: 'Turns this alert on',
    // A caption, with `matchCount` below it. The plural form follows {{count}}, the number of days.
    matchLabel: 'Would have matched',
    matchCount_one: '{{matchCount, number}} in the past day',
    matchCount_other: '{{matchCount, number}} in the past {{count, number}} days',
    custom: { title: 'Custom alert', subtitle: 'Your own magnitude, area and hours' },
  },
  issue: {
    rulesUnreadable: {
      title: 'Alerts have stopped',
      message: 'Your saved alerts couldn’t all be read. Check them, and add any that are missing.',
    },
    notificationsOff: {
      title: 'Notifications are off',
      message: 'Alerts stay saved, but cannot reach you until you allow notifications.',
    },
    checksFailing: {
      title: 'Alert checks are failing',
      message: 'Quakeglass cannot reach USGS or EMSC. It keeps trying.',
    },
    locationMissing: {
      title_one: 'An alert has stopped',
      title_other: '{{count, number}} alerts have stopped',
      message_one: 'It needs your location, which never leaves this phone.',
      message_other: 'They need your location, which never leaves this phone.',
    },
    areaMissing: {
      title_one: 'An alert has stopped',
      title_other: '{{count, number}} alerts have stopped',
      message_one: 'The place that it watched is no longer saved.',
      message_other: 'The places that they watched are no longer saved.',
    },
    proRequired: {
      title_one: 'An alert has stopped',
      title_other: '{{count, number}} alerts have stopped',
      message_one: 'It needs Pro, which is no longer active.',
      message_other: 'They need Pro, which is no longer active.',
    },
    backgroundBlocked: {
      title: 'Background checks are off',
      message: 'Alerts arrive only while Quakeglass is open.',
    },
    timeZoneChanged: {
      title: 'Have you travelled?',
      message: 'Alerts near you still use your last position. Open Quakeglass to update it.',
    },
  },
  banner: {
    undetermined: {
      title: 'Allow notifications',
      message: 'Quakeglass needs your permission to tell you about an earthquake.',
      action: 'Allow',
    },
    blockedChannel: {
      title: '“{{channel}}” is off',
      message: 'These notifications are switched off in your phone’s settings.',
    },
    background: {
      ios: {
        title: 'Background App Refresh is off',
        message: 'Until you switch it on, alerts arrive only while Quakeglass is open.',
      },
      android: {
        title: 'Background battery use is restricted',
        message:
          'Until you allow it under Battery in the app’s settings, alerts arrive only while Quakeglass is open.',
      },
    },
    useLocation: 'Use my location',
    failure: {
      title: 'An alert could not be shown',
      message: 'Quakeglass will try again at the next check.',
    },
  },
  history: {
    title: 'Recent alerts',
    empty: 'Matching earthquakes will be listed here.',
    otherAgencyMagnitude: '{{agency}} gives M{{magnitude}}',
    // What became of the notification. `deferred` waits for the end of quiet hours.
    status: {
      sent: 'Sent',
      summarized: 'In a summary',
      deferred: 'Deferred',
      unsent: 'Not sent',
      withdrawn: 'Withdrawn',
    },
  },
  delivery: {
    title: 'Check that alerts work',
    backgroundCheck: 'Last background check',
    noBackgroundCheck: 'None yet',
    failingSince: 'Failing since {{time}}',
    sendTest: 'Send a test notification',
    testResult: {
      sent: 'Test notification sent',
      blocked: 'Notifications are off for Quakeglass.',
      failed: 'The test notification could not be shown. Try again.',
    },
  },
} as const;
