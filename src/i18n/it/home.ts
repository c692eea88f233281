import type { Strings } from '../strings';

export const home: Strings['home'] = {
  nearby: {
    user: 'Vicino a te',
    town: 'Zona {{name}}',
    noneReported_one: 'Nessuno segnalato da\u00a0{{count, number}}\u00a0giorno',
    noneReported_many: 'Nessuno segnalato da\u00a0{{count, number}}\u00a0giorni',
    noneReported_other: 'Nessuno segnalato da\u00a0{{count, number}}\u00a0giorni',
  },
  felt: {
    offset: {
      user: '{{distance}} a {{direction}} di te',
      named: '{{distance}} a {{direction}} di {{name}}',
      unnamed: '{{distance}} a {{direction}}',
    },
    shaking: {
      user: {
        II: 'Scuotimento debole dove sei',
        III: 'Scuotimento debole dove sei',
        IV: 'Scuotimento leggero dove sei',
        V: 'Scuotimento moderato dove sei',
        VI: 'Scuotimento forte dove sei',
        VII: 'Scuotimento molto forte dove sei',
        VIII: 'Scuotimento severo dove sei',
        IX: 'Scuotimento violento dove sei',
        X: 'Scuotimento estremo dove sei',
      },
      named: {
        II: 'Scuotimento debole a {{name}}',
        III: 'Scuotimento debole a {{name}}',
        IV: 'Scuotimento leggero a {{name}}',
        V: 'Scuotimento moderato a {{name}}',
        VI: 'Scuotimento forte a {{name}}',
        VII: 'Scuotimento molto forte a {{name}}',
        VIII: 'Scuotimento severo a {{name}}',
        IX: 'Scuotimento violento a {{name}}',
        X: 'Scuotimento estremo a {{name}}',
      },
    },
    basis: {
      modeled: 'ShakeMap USGS per {{name}}',
      reported: 'Riferito all’USGS da {{name}}',
      estimated: 'Stimato per {{name}}',
      rough: 'Stima approssimativa per {{name}}',
    },
  },
};
