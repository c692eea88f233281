export const alertsHelp = {
  title: 'How alerts work',
  warning: {
    title: 'Not an early warning',
    message:
      'An alert arrives minutes after the shaking, and is never a tsunami warning. If you feel an earthquake, act at once and follow your local authorities.',
    action: 'Safety steps',
  },
  basicsTitle: 'What to expect',
  troubleshootingTitle: 'If alerts are late or missing',
  topics: {
    timing: {
      title: 'Your phone does the checking',
      body: 'Quakeglass checks USGS and EMSC at each refresh while it is open. When it is closed, your phone decides when to check: every 15 minutes at best, and sometimes hours apart.',
    },
    once: {
      title: 'Once for each earthquake',
      body: 'A report from either agency can set off an alert. A revised magnitude or a withdrawal corrects the notification without a sound. Your filters have no effect on alerts.',
    },
    swarms: {
      title: 'Aftershocks become a summary',
      body: 'One area gives up to three notifications in six hours. The rest go into a silent summary, unless one is stronger, very large, or shakes a place that you watch.',
    },
    shaking: {
      title: 'Strong shaking counts from further away',
      body: 'An earthquake outside an alert’s radius or region still alerts if strong shaking is estimated there.',
    },
    quietHours: {
      title: 'Quiet hours lose nothing',
      body: 'Alerts wait, then arrive at the first check afterwards. A switch lets strong shaking through at once. The hours follow your phone’s clock when you travel.',
    },
    location: {
      title: 'Your location stays on this phone',
      body: '“Near me” uses the place where you last opened Quakeglass. Open it after a journey, or watch a saved place instead.',
    },
    ios: {
      battery: {
        title: 'Allow Background App Refresh',
        body: 'Switch it on for Quakeglass in Settings. Low Power Mode pauses it.',
      },
      forceQuit: {
        title: 'Leave Quakeglass in the app switcher',
        body: 'If you swipe it away, iOS stops the checks until you open it again.',
      },
    },
    android: {
      battery: {
        title: 'Allow background battery use',
        body: 'In the app’s settings, set Battery to Unrestricted. Battery Saver delays checks.',
      },
      forceQuit: {
        title: 'Avoid Force stop',
        body: 'Swiping Quakeglass away is fine on most phones. After Force stop, checks resume only when you open it again.',
      },
    },
    doNotDisturb: {
      title: 'Check Do Not Disturb',
      body: 'It silences alerts unless you make an exception for Quakeglass.',
    },
  },
} as const;
