import type { Strings } from '../strings';

export const history: Strings['history'] = {
  seeAll_one: 'Vedi {{count, number}}',
  seeAll_many: 'Vedi tutti ({{count, number}})',
  seeAll_other: 'Vedi tutti ({{count, number}})',
  scope: 'M{{magnitude, number}}+ entro {{distance}}',
  footnote: 'Il catalogo USGS dei primi decenni è incompleto.',
  event: {
    title: 'Nella storia',
    radius: 'Entro {{distance}}',
    locked: 'Confronta con un secolo di terremoti',
    rank: {
      largest: 'Il più forte registrato qui',
      jointLargest: 'Pari al più forte registrato qui',
      largestSince: 'Il più forte qui dal {{year}}',
      exceeded_one: 'Qui ne risulta {{count, number}} più forte',
      exceeded_many: 'Qui ne risultano {{count, number}} più forti',
      exceeded_other: 'Qui ne risultano {{count, number}} più forti',
    },
    thisOne: 'Questo',
    offset: '{{distance}} a {{direction}} di questo',
    chartLabel: 'Cronologia dal 1900 con questo terremoto e i più forti nelle vicinanze',
  },
  place: {
    title: 'Dal 1900',
    locked: 'Scopri i terremoti più forti registrati qui',
    none: 'Nessun M{{magnitude, number}}+ registrato qui',
    now: 'Oggi',
    chartLabel_one: 'Grafico di {{count, number}} terremoto dal 1900: M{{magnitude}} nel {{year}}',
    chartLabel_many:
      'Grafico di {{count, number}} terremoti dal 1900; il più forte è stato di M{{magnitude}} nel {{year}}',
    chartLabel_other:
      'Grafico di {{count, number}} terremoti dal 1900; il più forte è stato di M{{magnitude}} nel {{year}}',
  },
  search: {
    title: 'Terremoti del {{year}}',
    count_one: '{{count, number}} di M{{magnitude, number}}+',
    count_many: '{{count, number}} di M{{magnitude, number}}+',
    count_other: '{{count, number}} di M{{magnitude, number}}+',
    noResults:
      'I terremoti del passato sono elencati da M{{magnitude, number}}. Prova con il Paese o solo con l’anno.',
  },
};
