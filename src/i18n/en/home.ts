export const home = {
  // A tile: a title has about 12 characters, and a message two lines of about 16.
  nearby: {
    user: 'Near you',
    town: 'Near {{name}}',
    noneReported_one: 'None reported for\u00a0{{count, number}}\u00a0day',
    noneReported_other: 'None reported for\u00a0{{count, number}}\u00a0days',
  },
  felt: {
    offset: {
      user: '{{distance}} {{direction}} of you',
      named: '{{distance}} {{direction}} of {{name}}',
      unnamed: '{{distance}} to the {{direction}}',
    },
    shaking: {
      user: {
        II: 'Weak shaking where you are',
        III: 'Weak shaking where you are',
        IV: 'Light shaking where you are',
        V: 'Moderate shaking where you are',
        VI: 'Strong shaking where you are',
        VII: 'Very strong shaking where you are',
        VIII: 'Severe shaking where you are',
        IX: 'Violent shaking where you are',
        X: 'Extreme shaking where you are',
      },
      named: {
        II: 'Weak shaking in {{name}}',
        III: 'Weak shaking in {{name}}',
        IV: 'Light shaking in {{name}}',
        V: 'Moderate shaking in {{name}}',
        VI: 'Strong shaking in {{name}}',
        VII: 'Very strong shaking in {{name}}',
        VIII: 'Severe shaking in {{name}}',
        IX: 'Violent shaking in {{name}}',
        X: 'Extreme shaking in {{name}}',
      },
    },
    basis: {
      modeled: 'USGS ShakeMap for {{name}}',
      reported: 'Reported to USGS from {{name}}',
      estimated: 'Estimated for {{name}}',
      rough: 'Roughly estimated for {{name}}',
    },
  },
} as const;
