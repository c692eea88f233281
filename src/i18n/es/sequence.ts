import type { Strings } from '../strings';

export const sequence: Strings['sequence'] = {
  title: 'Réplicas',
  countWithin_one: '{{count, number}} a menos de {{distance}}',
  countWithin_many: '{{count, number}} a menos de {{distance}}',
  countWithin_other: '{{count, number}} a menos de {{distance}}',
  role: {
    foreshock: 'Este fue un sismo precursor',
    provisionalMainshock: 'Por ahora, este es el sismo principal',
    mainshock: 'Este fue el sismo principal',
    unknown: 'Es parte de una secuencia',
    aftershock: 'Esta fue una réplica',
  },
  foreshockCount_one: '{{count, number}} precursor',
  foreshockCount_many: '{{count, number}} precursores',
  foreshockCount_other: '{{count, number}} precursores',
  largestAftershock: 'Mayor réplica: M{{magnitude}}',
  chartLabel_one: 'Gráfico de {{count, number}} sismo por magnitud y tiempo, hasta M{{magnitude}}',
  chartLabel_many:
    'Gráfico de {{count, number}} sismos por magnitud y tiempo, hasta M{{magnitude}}',
  chartLabel_other:
    'Gráfico de {{count, number}} sismos por magnitud y tiempo, hasta M{{magnitude}}',
  limited: 'Solo se cuentan los de M{{magnitude, number}}+.',
  limitedBefore: 'Antes del {{date}}, solo se cuentan los de M{{magnitude, number}}+.',
  mainshockLink: 'Sismo principal M{{magnitude}}',
  replay: 'Reproducir en el globo',
  trend: {
    week: {
      rising:
        'En aumento: {{recentCount, number}} esta semana, {{previousCount, number}} la anterior',
      falling:
        'En descenso: {{recentCount, number}} esta semana, {{previousCount, number}} la anterior',
      level: '{{recentCount, number}} esta semana, {{previousCount, number}} la anterior',
      noneReported: 'Sin reportes en las últimas dos semanas',
    },
    day: {
      rising:
        'En aumento: {{recentCount, number}} en el último día, {{previousCount, number}} el anterior',
      falling:
        'En descenso: {{recentCount, number}} en el último día, {{previousCount, number}} el anterior',
      level: '{{recentCount, number}} en el último día, {{previousCount, number}} el anterior',
      noneReported: 'Sin reportes en los últimos dos días',
    },
    sixHours: {
      rising:
        'En aumento: {{recentCount, number}} en las últimas 6 horas, {{previousCount, number}} en las 6 anteriores',
      falling:
        'En descenso: {{recentCount, number}} en las últimas 6 horas, {{previousCount, number}} en las 6 anteriores',
      level:
        '{{recentCount, number}} en las últimas 6 horas, {{previousCount, number}} en las 6 anteriores',
      noneReported: 'Sin reportes en las últimas 12 horas',
    },
  },
  forecast: {
    title: 'Probabilidad de al menos uno más',
    period: 'Pronóstico del USGS del {{from}} al {{to}}',
    minMagnitude: 'M{{magnitude}}+',
    spokenChance: 'Magnitud {{magnitude}} o mayor: {{chance}}',
    percent: '{{percent}}%',
    belowPercent: '< {{percent}}%',
    abovePercent: '> {{percent}}%',
  },
};
