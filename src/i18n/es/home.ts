import type { Strings } from '../strings';

export const home: Strings['home'] = {
  nearby: {
    user: 'Cerca de ti',
    town: 'Cerca de {{name}}',
    noneReported_one: 'Sin reportes en\u00a0{{count, number}}\u00a0día',
    noneReported_many: 'Sin reportes en\u00a0{{count, number}}\u00a0días',
    noneReported_other: 'Sin reportes en\u00a0{{count, number}}\u00a0días',
  },
  felt: {
    offset: {
      user: '{{distance}} al {{direction}} de ti',
      named: '{{distance}} al {{direction}} de {{name}}',
      unnamed: '{{distance}} al {{direction}}',
    },
    shaking: {
      user: {
        II: 'Sacudida débil donde estás',
        III: 'Sacudida débil donde estás',
        IV: 'Sacudida ligera donde estás',
        V: 'Sacudida moderada donde estás',
        VI: 'Sacudida fuerte donde estás',
        VII: 'Sacudida muy fuerte donde estás',
        VIII: 'Sacudida severa donde estás',
        IX: 'Sacudida violenta donde estás',
        X: 'Sacudida extrema donde estás',
      },
      named: {
        II: 'Sacudida débil en {{name}}',
        III: 'Sacudida débil en {{name}}',
        IV: 'Sacudida ligera en {{name}}',
        V: 'Sacudida moderada en {{name}}',
        VI: 'Sacudida fuerte en {{name}}',
        VII: 'Sacudida muy fuerte en {{name}}',
        VIII: 'Sacudida severa en {{name}}',
        IX: 'Sacudida violenta en {{name}}',
        X: 'Sacudida extrema en {{name}}',
      },
    },
    basis: {
      modeled: 'ShakeMap del USGS para {{name}}',
      reported: 'Reportada al USGS desde {{name}}',
      estimated: 'Estimada para {{name}}',
      rough: 'Estimación aproximada para {{name}}',
    },
  },
};
