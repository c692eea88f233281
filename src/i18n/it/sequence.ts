import type { Strings } from '../strings';

export const sequence: Strings['sequence'] = {
  title: 'Repliche',
  countWithin_one: '{{count, number}} entro {{distance}}',
  countWithin_many: '{{count, number}} entro {{distance}}',
  countWithin_other: '{{count, number}} entro {{distance}}',
  role: {
    foreshock: 'Ha preceduto la scossa principale',
    provisionalMainshock: 'Finora è la scossa principale',
    mainshock: 'È stata la scossa principale',
    unknown: 'Fa parte di una sequenza',
    aftershock: 'È stata una replica',
  },
  foreshockCount_one: '{{count, number}} scossa precedente',
  foreshockCount_many: '{{count, number}} scosse precedenti',
  foreshockCount_other: '{{count, number}} scosse precedenti',
  largestAftershock: 'Replica più forte: M{{magnitude}}',
  chartLabel_one:
    'Grafico di {{count, number}} terremoto per magnitudo e tempo, fino a M{{magnitude}}',
  chartLabel_many:
    'Grafico di {{count, number}} terremoti per magnitudo e tempo, fino a M{{magnitude}}',
  chartLabel_other:
    'Grafico di {{count, number}} terremoti per magnitudo e tempo, fino a M{{magnitude}}',
  limited: 'Sono contati solo quelli di M{{magnitude, number}}+.',
  limitedBefore: 'Prima del giorno {{date}} sono contati solo quelli di M{{magnitude, number}}+.',
  mainshockLink: 'Scossa principale M{{magnitude}}',
  replay: 'Rivedi sul globo',
  trend: {
    week: {
      rising:
        'In aumento: {{recentCount, number}} questa settimana, {{previousCount, number}} la precedente',
      falling:
        'In calo: {{recentCount, number}} questa settimana, {{previousCount, number}} la precedente',
      level: '{{recentCount, number}} questa settimana, {{previousCount, number}} la precedente',
      noneReported: 'Nessuna segnalata nelle ultime due settimane',
    },
    day: {
      rising:
        'In aumento: {{recentCount, number}} nell’ultimo giorno, {{previousCount, number}} il giorno prima',
      falling:
        'In calo: {{recentCount, number}} nell’ultimo giorno, {{previousCount, number}} il giorno prima',
      level:
        '{{recentCount, number}} nell’ultimo giorno, {{previousCount, number}} il giorno prima',
      noneReported: 'Nessuna segnalata negli ultimi due giorni',
    },
    sixHours: {
      rising:
        'In aumento: {{recentCount, number}} nelle ultime 6 ore, {{previousCount, number}} nelle 6 precedenti',
      falling:
        'In calo: {{recentCount, number}} nelle ultime 6 ore, {{previousCount, number}} nelle 6 precedenti',
      level:
        '{{recentCount, number}} nelle ultime 6 ore, {{previousCount, number}} nelle 6 precedenti',
      noneReported: 'Nessuna segnalata nelle ultime 12 ore',
    },
  },
  forecast: {
    title: 'Probabilità di almeno un’altra scossa',
    period: 'Previsione probabilistica USGS: {{from}} – {{to}}',
    minMagnitude: 'M{{magnitude}}+',
    spokenChance: 'Magnitudo {{magnitude}} o superiore: {{chance}}',
    percent: '{{percent}}%',
    belowPercent: '< {{percent}}%',
    abovePercent: '> {{percent}}%',
  },
};
