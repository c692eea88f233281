import type { Strings } from '../strings';

export const sequence: Strings['sequence'] = {
  title: 'Artçılar',
  countWithin_one: '{{distance}} içinde {{count, number}} deprem',
  countWithin_other: '{{distance}} içinde {{count, number}} deprem',
  role: {
    foreshock: 'Bu bir öncü depremdi',
    provisionalMainshock: 'Şimdilik ana şok bu',
    mainshock: 'Bu, ana şoktu',
    unknown: 'Bir deprem dizisinin parçası',
    aftershock: 'Bu bir artçı depremdi',
  },
  foreshockCount_one: '{{count, number}} öncü deprem',
  foreshockCount_other: '{{count, number}} öncü deprem',
  largestAftershock: 'En büyük artçı M{{magnitude}}',
  chartLabel_one:
    '{{count, number}} depremin büyüklük ve zamana göre grafiği, en büyüğü M{{magnitude}}',
  chartLabel_other:
    '{{count, number}} depremin büyüklük ve zamana göre grafiği, en büyüğü M{{magnitude}}',
  limited: 'Yalnızca M{{magnitude, number}}+ sayılır.',
  limitedBefore: '{{date}} öncesinde yalnızca M{{magnitude, number}}+ sayılır.',
  mainshockLink: 'M{{magnitude}} ana şok',
  replay: 'Kürede oynat',
  trend: {
    week: {
      rising: 'Artıyor: bu hafta {{recentCount, number}}, önceki hafta {{previousCount, number}}',
      falling: 'Azalıyor: bu hafta {{recentCount, number}}, önceki hafta {{previousCount, number}}',
      level: 'Bu hafta {{recentCount, number}}, önceki hafta {{previousCount, number}}',
      noneReported: 'Son iki haftada bildirilen yok',
    },
    day: {
      rising:
        'Artıyor: son bir günde {{recentCount, number}}, önceki gün {{previousCount, number}}',
      falling:
        'Azalıyor: son bir günde {{recentCount, number}}, önceki gün {{previousCount, number}}',
      level: 'Son bir günde {{recentCount, number}}, önceki gün {{previousCount, number}}',
      noneReported: 'Son iki günde bildirilen yok',
    },
    sixHours: {
      rising:
        'Artıyor: son 6 saatte {{recentCount, number}}, önceki 6 saatte {{previousCount, number}}',
      falling:
        'Azalıyor: son 6 saatte {{recentCount, number}}, önceki 6 saatte {{previousCount, number}}',
      level: 'Son 6 saatte {{recentCount, number}}, önceki 6 saatte {{previousCount, number}}',
      noneReported: 'Son 12 saatte bildirilen yok',
    },
  },
  forecast: {
    title: 'En az bir yeni deprem olasılığı',
    period: '{{from}} – {{to}} için USGS öngörüsü',
    minMagnitude: 'M{{magnitude}}+',
    spokenChance: 'Büyüklük {{magnitude}} ve üzeri: {{chance}}',
    percent: '%{{percent}}',
    belowPercent: '< %{{percent}}',
    abovePercent: '> %{{percent}}',
  },
};
