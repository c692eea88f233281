import type { Strings } from '../strings';

export const layers: Strings['layers'] = {
  title: 'Capas',
  colorBy: 'Color de los marcadores',
  modes: { magnitude: 'Magnitud', depth: 'Profundidad', age: 'Tiempo' },
  scale: {
    range: '{{from}}–{{to}}',
    andAbove: '{{value}}+',
    ages: ['Última hora', '24 horas', '7 días', 'Antes'],
    shortAges: ['1 h', '1 d', '7 d', 'Antes'],
  },
  plates: 'Placas y fallas',
  types: { convergent: 'Chocan', divergent: 'Se separan', transform: 'Se deslizan' },
  motion: { title: 'Movimiento de placas', subtitle: 'Flecha más larga, más rápido' },
  lookBeneath: 'Ver el interior',
  legend: {
    title: 'Leyenda',
    magnitudeClasses: ['Menor', 'Ligero', 'Moderado', 'Fuerte', 'Mayor'],
    notes: {
      magnitude:
        'Cada unidad libera unas 32 veces más energía que la anterior. Donde se juntan muchos marcadores, los más débiles se reducen a un punto.',
      depth:
        'Los sismos profundos señalan una placa que se hunde. El gris indica profundidad desconocida.',
      age: 'En Animación, el tiempo se cuenta desde el momento que se reproduce.',
    },
    lines: 'En el mapa',
    convergent: { title: 'Límite convergente', subtitle: 'Las placas se empujan entre sí' },
    subduction: {
      title: 'Zona de subducción',
      subtitle: 'Una placa se hunde hacia donde apuntan los dientes',
    },
    divergent: {
      title: 'Límite divergente',
      subtitle: 'Las placas se separan y se forma corteza nueva',
    },
    transform: {
      title: 'Límite transformante',
      subtitle: 'Las placas se deslizan una junto a otra',
    },
    band: {
      title: 'Franja rayada',
      subtitle: 'De cerca: un límite o una falla pasa por algún punto de ella',
    },
    motion: {
      title: 'Movimiento de placas',
      subtitle: 'Respecto al promedio de todas. Flecha más larga, más rápido',
    },
    user: { title: 'Tu ubicación', subtitle: 'Aproximada, y solo si lo permites' },
    linesNote:
      'Las fallas principales aparecen al acercarte, con los mismos trazos. Toca una línea para saber más.',
  },
  boundary: {
    kinds: {
      subduction: 'Límite convergente · Zona de subducción',
      convergent: 'Límite convergente',
      divergent: 'Límite divergente',
      transform: 'Límite transformante',
    },
    faultKinds: {
      convergent: 'Falla inversa',
      divergent: 'Falla normal',
      transform: 'Falla de rumbo',
    },
    approximate: 'Traza aproximada',
    descriptions: {
      subduction: 'La {{second}} se hunde bajo la {{first}}.',
      convergent: 'La {{first}} y la {{second}} chocan.',
      divergent: 'La {{first}} y la {{second}} se separan.',
      transform: 'La {{first}} y la {{second}} se deslizan una junto a otra.',
    },
    faultDescriptions: {
      convergent: 'Los dos lados se empujan y uno sube sobre el otro.',
      divergent: 'Los dos lados se separan y uno desciende.',
      transform: 'Los dos lados se deslizan uno junto al otro.',
    },
    trench: 'Fosa',
    sides: {
      N: 'Norte',
      NE: 'Noreste',
      E: 'Este',
      SE: 'Sureste',
      S: 'Sur',
      SW: 'Suroeste',
      W: 'Oeste',
      NW: 'Noroeste',
    },
    rates: { convergent: 'Se acercan', divergent: 'Se separan', transform: 'Se deslizan' },
    rateUnit: 'mm',
    perYear: 'al año',
    activity: 'En 30 días',
    within: 'hasta {{distance}}',
    largest: 'El mayor',
    magnitude: 'M{{magnitude}}',
    noValue: '–',
    noneReported: 'Sin reportes',
    notLoaded: 'Sin cargar',
    incomplete: 'No se cargó parte de los últimos 30 días.',
  },
  nearest: {
    within: 'A {{distance}} o menos, aprox.',
    offsets: {
      N: 'Aprox. {{distance}} al norte',
      NE: 'Aprox. {{distance}} al noreste',
      E: 'Aprox. {{distance}} al este',
      SE: 'Aprox. {{distance}} al sureste',
      S: 'Aprox. {{distance}} al sur',
      SW: 'Aprox. {{distance}} al suroeste',
      W: 'Aprox. {{distance}} al oeste',
      NW: 'Aprox. {{distance}} al noroeste',
    },
    rates: {
      convergent: 'Converge {{speed, number}} mm al año',
      divergent: 'Se abre {{speed, number}} mm al año',
      transform: 'Se desliza {{speed, number}} mm al año',
    },
  },
};
