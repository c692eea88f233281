import type { Strings } from '../strings';

export const sequence: Strings['sequence'] = {
  title: 'Μετασεισμοί',
  countWithin_one: '{{count, number}} σε ακτίνα {{distance}}',
  countWithin_other: '{{count, number}} σε ακτίνα {{distance}}',
  role: {
    foreshock: 'Ήταν προσεισμός',
    provisionalMainshock: 'Μέχρι στιγμής είναι ο κύριος σεισμός',
    mainshock: 'Ήταν ο κύριος σεισμός',
    unknown: 'Ανήκει σε σεισμική ακολουθία',
    aftershock: 'Ήταν μετασεισμός',
  },
  foreshockCount_one: '{{count, number}} προσεισμός',
  foreshockCount_other: '{{count, number}} προσεισμοί',
  largestAftershock: 'Μεγαλύτερος μετασεισμός M{{magnitude}}',
  chartLabel_one: 'Γράφημα με {{count, number}} σεισμό ανά μέγεθος και χρόνο, έως M{{magnitude}}',
  chartLabel_other:
    'Γράφημα με {{count, number}} σεισμούς ανά μέγεθος και χρόνο, έως M{{magnitude}}',
  limited: 'Καταμετρώνται μόνο οι σεισμοί M{{magnitude, number}}+.',
  limitedBefore: 'Πριν από τις {{date}} καταμετρώνται μόνο οι σεισμοί M{{magnitude, number}}+.',
  mainshockLink: 'Κύριος σεισμός M{{magnitude}}',
  replay: 'Αναπαραγωγή',
  trend: {
    week: {
      rising:
        'Αυξάνονται: {{recentCount, number}} αυτή την εβδομάδα, {{previousCount, number}} την προηγούμενη',
      falling:
        'Αραιώνουν: {{recentCount, number}} αυτή την εβδομάδα, {{previousCount, number}} την προηγούμενη',
      level: '{{recentCount, number}} αυτή την εβδομάδα, {{previousCount, number}} την προηγούμενη',
      noneReported: 'Καμία αναφορά τις τελευταίες δύο εβδομάδες',
    },
    day: {
      rising:
        'Αυξάνονται: {{recentCount, number}} το τελευταίο 24ωρο, {{previousCount, number}} το προηγούμενο',
      falling:
        'Αραιώνουν: {{recentCount, number}} το τελευταίο 24ωρο, {{previousCount, number}} το προηγούμενο',
      level: '{{recentCount, number}} το τελευταίο 24ωρο, {{previousCount, number}} το προηγούμενο',
      noneReported: 'Καμία αναφορά τις τελευταίες δύο ημέρες',
    },
    sixHours: {
      rising:
        'Αυξάνονται: {{recentCount, number}} το τελευταίο 6ωρο, {{previousCount, number}} το προηγούμενο',
      falling:
        'Αραιώνουν: {{recentCount, number}} το τελευταίο 6ωρο, {{previousCount, number}} το προηγούμενο',
      level: '{{recentCount, number}} το τελευταίο 6ωρο, {{previousCount, number}} το προηγούμενο',
      noneReported: 'Καμία αναφορά τις τελευταίες 12 ώρες',
    },
  },
  forecast: {
    title: 'Πιθανότητα για τουλάχιστον έναν ακόμη',
    period: 'Εκτίμηση USGS για {{from}} έως {{to}}',
    minMagnitude: 'M{{magnitude}}+',
    spokenChance: 'Μέγεθος {{magnitude}} και άνω: {{chance}}',
    percent: '{{percent}}%',
    belowPercent: '< {{percent}}%',
    abovePercent: '> {{percent}}%',
  },
};
