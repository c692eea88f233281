import type { Strings } from '../strings';

export const home: Strings['home'] = {
  nearby: {
    user: 'Dekat Anda',
    town: 'Dekat {{name}}',
    noneReported_other: '{{count, number}}\u00a0hari tanpa laporan',
  },
  felt: {
    offset: {
      user: '{{distance}} {{direction}} dari Anda',
      named: '{{distance}} {{direction}} dari {{name}}',
      unnamed: '{{distance}} ke arah {{direction}}',
    },
    shaking: {
      user: {
        II: 'Guncangan lemah di lokasi Anda',
        III: 'Guncangan lemah di lokasi Anda',
        IV: 'Guncangan ringan di lokasi Anda',
        V: 'Guncangan tingkat sedang di lokasi Anda',
        VI: 'Guncangan kuat di lokasi Anda',
        VII: 'Guncangan sangat kuat di lokasi Anda',
        VIII: 'Guncangan hebat di lokasi Anda',
        IX: 'Guncangan sangat hebat di lokasi Anda',
        X: 'Guncangan ekstrem di lokasi Anda',
      },
      named: {
        II: 'Guncangan lemah di {{name}}',
        III: 'Guncangan lemah di {{name}}',
        IV: 'Guncangan ringan di {{name}}',
        V: 'Guncangan tingkat sedang di {{name}}',
        VI: 'Guncangan kuat di {{name}}',
        VII: 'Guncangan sangat kuat di {{name}}',
        VIII: 'Guncangan hebat di {{name}}',
        IX: 'Guncangan sangat hebat di {{name}}',
        X: 'Guncangan ekstrem di {{name}}',
      },
    },
    basis: {
      modeled: 'ShakeMap USGS untuk {{name}}',
      reported: 'Dilaporkan ke USGS dari {{name}}',
      estimated: 'Perkiraan untuk {{name}}',
      rough: 'Perkiraan kasar untuk {{name}}',
    },
  },
};
