import type { Strings } from '../strings';

export const home: Strings['home'] = {
  nearby: {
    user: 'Yakınınızda',
    town: '{{name}} çevresi',
    noneReported_one: '{{count, number}}\u00a0gündür bildirilen\u00a0yok',
    noneReported_other: '{{count, number}}\u00a0gündür bildirilen\u00a0yok',
  },
  felt: {
    offset: {
      user: 'Sizden {{distance}} {{direction}}',
      named: '{{name}} konumundan {{distance}} {{direction}}',
      unnamed: '{{distance}} {{direction}} yönünde',
    },
    shaking: {
      user: {
        II: 'Konumunuzda zayıf sarsıntı',
        III: 'Konumunuzda zayıf sarsıntı',
        IV: 'Konumunuzda hafif sarsıntı',
        V: 'Konumunuzda orta düzeyde sarsıntı',
        VI: 'Konumunuzda güçlü sarsıntı',
        VII: 'Konumunuzda çok güçlü sarsıntı',
        VIII: 'Konumunuzda şiddetli sarsıntı',
        IX: 'Konumunuzda çok şiddetli sarsıntı',
        X: 'Konumunuzda aşırı şiddetli sarsıntı',
      },
      named: {
        II: '{{name}}: zayıf sarsıntı',
        III: '{{name}}: zayıf sarsıntı',
        IV: '{{name}}: hafif sarsıntı',
        V: '{{name}}: orta düzeyde sarsıntı',
        VI: '{{name}}: güçlü sarsıntı',
        VII: '{{name}}: çok güçlü sarsıntı',
        VIII: '{{name}}: şiddetli sarsıntı',
        IX: '{{name}}: çok şiddetli sarsıntı',
        X: '{{name}}: aşırı şiddetli sarsıntı',
      },
    },
    basis: {
      modeled: '{{name}} için USGS ShakeMap',
      reported: '{{name}} için USGS’ye bildirilen',
      estimated: '{{name}} için tahmin',
      rough: '{{name}} için kaba tahmin',
    },
  },
};
