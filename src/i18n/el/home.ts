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
      user: '{{distance}} {{direction}} από εσάς',
      named: '{{distance}} {{direction}} από τη θέση {{name}}',
      unnamed: '{{distance}} προς τα {{direction}}',
    },
    shaking: {
      user: {
        II: 'Ασθενής δόνηση εκεί που είστε',
        III: 'Ασθενής δόνηση εκεί που είστε',
        IV: 'Ελαφριά δόνηση εκεί που είστε',
        V: 'Μέτρια δόνηση εκεί που είστε',
        VI: 'Ισχυρή δόνηση εκεί που είστε',
        VII: 'Πολύ ισχυρή δόνηση εκεί που είστε',
        VIII: 'Σφοδρή δόνηση εκεί που είστε',
        IX: 'Βίαιη δόνηση εκεί που είστε',
        X: 'Ακραία δόνηση εκεί που είστε',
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
