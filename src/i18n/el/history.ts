import type { Strings } from '../strings';

export const history: Strings['history'] = {
  seeAll_one: 'Δείτε {{count, number}} σεισμό',
  seeAll_other: 'Δείτε και τους {{count, number}}',
  scope: 'M{{magnitude, number}}+ σε ακτίνα {{distance}}',
  footnote: 'Ο κατάλογος του USGS είναι ελλιπής για τις πρώτες δεκαετίες.',
  event: {
    title: 'Ιστορικό',
    radius: 'Σε ακτίνα {{distance}}',
    locked: 'Συγκρίνετε με έναν αιώνα σεισμών',
    rank: {
      largest: 'Ο μεγαλύτερος που έχει καταγραφεί εδώ',
      jointLargest: 'Ίσος με τον μεγαλύτερο που έχει καταγραφεί εδώ',
      largestSince: 'Ο μεγαλύτερος εδώ από το {{year}}',
      exceeded_one: 'Εδώ έχει καταγραφεί {{count, number}} μεγαλύτερος',
      exceeded_other: 'Εδώ έχουν καταγραφεί {{count, number}} μεγαλύτεροι',
    },
    thisOne: 'Αυτός',
    offset: '{{distance}} {{direction}} από αυτόν',
    chartLabel: 'Χρονολόγιο από το 1900 με αυτόν τον σεισμό και τους μεγαλύτερους κοντά του',
  },
  place: {
    title: 'Από το 1900',
    locked: 'Δείτε τους μεγαλύτερους σεισμούς που έχουν καταγραφεί εδώ',
    none: 'Καμία καταγραφή M{{magnitude, number}}+ εδώ',
    now: 'Τώρα',
    chartLabel_one: 'Γράφημα με {{count, number}} σεισμό από το 1900: M{{magnitude}} το {{year}}',
    chartLabel_other:
      'Γράφημα με {{count, number}} σεισμούς από το 1900, με μεγαλύτερο M{{magnitude}} το {{year}}',
  },
  search: {
    title: 'Σεισμοί του {{year}}',
    count_one: '{{count, number}} με M{{magnitude, number}}+',
    count_other: '{{count, number}} με M{{magnitude, number}}+',
    noResults:
      'Οι παλαιότεροι σεισμοί εμφανίζονται από M{{magnitude, number}} και άνω. Δοκιμάστε τη χώρα ή μόνο το έτος.',
  },
};
