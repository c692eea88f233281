import type { Strings } from '../strings';

export const home: Strings['home'] = {
  nearby: {
    user: 'Κοντά σας',
    town: '{{name}}',
    noneReported_one: 'Καμία αναφορά για\u00a0{{count, number}}\u00a0ημέρα',
    noneReported_other: 'Καμία αναφορά για\u00a0{{count, number}}\u00a0ημέρες',
  },
  felt: {
    offset: {
      user: '{{distance}} {{direction}} από\u00a0εσάς',
      named: '{{distance}} {{direction}} από τη θέση {{name}}',
      unnamed: '{{distance}} προς τα {{direction}}',
    },
    shaking: {
      user: {
        II: 'Ασθενής δόνηση στη θέση σας',
        III: 'Ασθενής δόνηση στη θέση σας',
        IV: 'Ελαφριά δόνηση στη θέση σας',
        V: 'Μέτρια δόνηση στη θέση σας',
        VI: 'Ισχυρή δόνηση στη θέση σας',
        VII: 'Πολύ ισχυρή δόνηση στη θέση σας',
        VIII: 'Σφοδρή δόνηση στη θέση σας',
        IX: 'Βίαιη δόνηση στη θέση σας',
        X: 'Ακραία δόνηση στη θέση σας',
      },
      named: {
        II: '{{name}}: ασθενής δόνηση',
        III: '{{name}}: ασθενής δόνηση',
        IV: '{{name}}: ελαφριά δόνηση',
        V: '{{name}}: μέτρια δόνηση',
        VI: '{{name}}: ισχυρή δόνηση',
        VII: '{{name}}: πολύ ισχυρή δόνηση',
        VIII: '{{name}}: σφοδρή δόνηση',
        IX: '{{name}}: βίαιη δόνηση',
        X: '{{name}}: ακραία δόνηση',
      },
    },
    basis: {
      modeled: 'USGS ShakeMap ({{name}})',
      reported: 'Μαρτυρίες στο USGS ({{name}})',
      estimated: 'Εκτίμηση ({{name}})',
      rough: 'Χονδρική εκτίμηση ({{name}})',
    },
  },
};
