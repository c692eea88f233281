import type { Strings } from '../strings';

export const home: Strings['home'] = {
  nearby: {
    user: '現在地周辺',
    town: '{{name}}周辺',
    noneReported_other: '{{count, number}}日間 報告なし',
  },
  felt: {
    offset: {
      user: '現在地の{{direction}}{{distance}}',
      named: '{{name}}の{{direction}}{{distance}}',
      unnamed: '{{direction}}へ{{distance}}',
    },
    shaking: {
      user: {
        II: '現在地で弱い揺れ',
        III: '現在地で弱い揺れ',
        IV: '現在地でやや弱い揺れ',
        V: '現在地で中程度の揺れ',
        VI: '現在地で強い揺れ',
        VII: '現在地で非常に強い揺れ',
        VIII: '現在地で激しい揺れ',
        IX: '現在地で非常に激しい揺れ',
        X: '現在地で猛烈な揺れ',
      },
      named: {
        II: '{{name}}で弱い揺れ',
        III: '{{name}}で弱い揺れ',
        IV: '{{name}}でやや弱い揺れ',
        V: '{{name}}で中程度の揺れ',
        VI: '{{name}}で強い揺れ',
        VII: '{{name}}で非常に強い揺れ',
        VIII: '{{name}}で激しい揺れ',
        IX: '{{name}}で非常に激しい揺れ',
        X: '{{name}}で猛烈な揺れ',
      },
    },
    basis: {
      modeled: 'USGS（改正メルカリ震度）：{{name}}',
      reported: 'USGS体感報告（改正メルカリ震度）：{{name}}',
      estimated: '推定（改正メルカリ震度）：{{name}}',
      rough: '概算（改正メルカリ震度）：{{name}}',
    },
  },
};
