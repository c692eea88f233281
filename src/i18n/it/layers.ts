import type { Strings } from '../strings';

export const layers: Strings['layers'] = {
  title: 'Livelli',
  colorBy: 'Colora i simboli per',
  modes: { magnitude: 'Magnitudo', depth: 'Profondità', age: 'Tempo' },
  scale: {
    range: '{{from}}–{{to}}',
    andAbove: '{{value}}+',
    ages: ['Ultima ora', '24 ore', '7 giorni', 'Prima'],
    shortAges: ['1 h', '1 g', '7 gg', 'Prima'],
  },
  plates: 'Placche e faglie',
  types: { convergent: 'Convergono', divergent: 'Divergono', transform: 'Scorrono' },
  motion: { title: 'Moto delle placche', subtitle: 'Freccia più lunga, più veloce' },
  lookBeneath: 'Guarda sotto',
  legend: {
    title: 'Legenda',
    magnitudeClasses: ['Minore', 'Leggero', 'Moderato', 'Forte', 'Grande'],
    notes: {
      magnitude:
        'Ogni unità in più libera circa 32 volte più energia. Dove i simboli si affollano, i più deboli si riducono a un punto.',
      depth:
        'I terremoti profondi indicano una placca che sprofonda. Il grigio indica una profondità non nota.',
      age: 'In Replay, il tempo si conta dal momento in riproduzione.',
    },
    lines: 'Sulla mappa',
    convergent: {
      title: 'Margine convergente',
      subtitle: 'Le placche spingono l’una contro l’altra',
    },
    subduction: {
      title: 'Zona di subduzione',
      subtitle: 'Una placca sprofonda nel verso dei dentelli',
    },
    divergent: {
      title: 'Margine divergente',
      subtitle: 'Le placche si allontanano e si forma nuova crosta',
    },
    transform: {
      title: 'Margine trasforme',
      subtitle: 'Le placche scorrono l’una accanto all’altra',
    },
    band: {
      title: 'Fascia tratteggiata',
      subtitle: 'Da vicino: al suo interno passa un margine o una faglia',
    },
    motion: {
      title: 'Moto delle placche',
      subtitle: 'Rispetto alla media di tutte. Freccia più lunga, più veloce',
    },
    user: { title: 'La tua posizione', subtitle: 'Approssimativa, e solo se lo consenti' },
    linesNote:
      'Le faglie principali compaiono ingrandendo, con gli stessi tratti. Tocca una linea per saperne di più.',
  },
  boundary: {
    kinds: {
      subduction: 'Margine convergente · Zona di subduzione',
      convergent: 'Margine convergente',
      divergent: 'Margine divergente',
      transform: 'Margine trasforme',
    },
    faultKinds: {
      convergent: 'Faglia inversa',
      divergent: 'Faglia normale',
      transform: 'Faglia trascorrente',
    },
    approximate: 'Traccia approssimativa',
    descriptions: {
      subduction: 'La {{second}} sprofonda sotto la {{first}}.',
      convergent: 'La {{first}} e la {{second}} si scontrano.',
      divergent: 'La {{first}} e la {{second}} si allontanano.',
      transform: 'La {{first}} e la {{second}} scorrono l’una accanto all’altra.',
    },
    faultDescriptions: {
      convergent: 'I due lati si comprimono e uno sale sopra l’altro.',
      divergent: 'I due lati si allontanano e uno si abbassa.',
      transform: 'I due lati scorrono l’uno accanto all’altro.',
    },
    trench: 'Fossa',
    sides: {
      N: 'Nord',
      NE: 'Nord-est',
      E: 'Est',
      SE: 'Sud-est',
      S: 'Sud',
      SW: 'Sud-ovest',
      W: 'Ovest',
      NW: 'Nord-ovest',
    },
    rates: { convergent: 'Converge di', divergent: 'Si apre di', transform: 'Scorre di' },
    rateUnit: 'mm',
    perYear: 'all’anno',
    activity: 'Ultimi 30 gg',
    within: 'entro {{distance}}',
    largest: 'Il più forte',
    magnitude: 'M{{magnitude}}',
    noValue: '–',
    noneReported: '0 segnalati',
    notLoaded: 'Non caricati',
    incomplete: 'Parte degli ultimi 30 giorni non è stata caricata.',
  },
  nearest: {
    within: 'Entro circa {{distance}}',
    offsets: {
      N: 'Circa {{distance}} a nord',
      NE: 'Circa {{distance}} a nord-est',
      E: 'Circa {{distance}} a est',
      SE: 'Circa {{distance}} a sud-est',
      S: 'Circa {{distance}} a sud',
      SW: 'Circa {{distance}} a sud-ovest',
      W: 'Circa {{distance}} a ovest',
      NW: 'Circa {{distance}} a nord-ovest',
    },
    rates: {
      convergent: 'Converge di {{speed, number}} mm all’anno',
      divergent: 'Si apre di {{speed, number}} mm all’anno',
      transform: 'Scorre di {{speed, number}} mm all’anno',
    },
  },
};
