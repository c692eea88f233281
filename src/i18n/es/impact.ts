import type { Strings } from '../strings';

export const impact: Strings['impact'] = {
  title: 'Impacto',
  source: 'Estimación USGS, solo sacudida',
  level: {
    green: { title: 'Nivel de impacto verde', meaning: 'Víctimas y daños poco probables.' },
    yellow: {
      title: 'Nivel de impacto amarillo',
      meaning: 'Puede haber algunas víctimas o daños.',
    },
    orange: {
      title: 'Nivel de impacto naranja',
      meaning: 'Es probable una cantidad considerable de víctimas o daños.',
    },
    red: {
      title: 'Nivel de impacto rojo',
      meaning: 'Es probable que haya muchas víctimas o daños extensos.',
    },
    pending: { title: 'Impacto en revisión', meaning: 'El USGS está revisando su estimación.' },
  },
  exposure: {
    about: {
      VI: 'Personas expuestas a sacudida fuerte o mayor: cerca de {{people}}',
      V: 'Personas expuestas a sacudida moderada: cerca de {{people}}',
      IV: 'Personas expuestas a sacudida ligera: cerca de {{people}}',
    },
    atLeast: {
      VI: 'Personas expuestas a sacudida fuerte o mayor: al menos {{people}}',
      V: 'Personas expuestas a sacudida moderada: al menos {{people}}',
      IV: 'Personas expuestas a sacudida ligera: al menos {{people}}',
    },
    lowerBound: 'al menos {{people}}',
  },
  millions_one: '{{millions}} millón',
  millions_many: '{{millions}} millones',
  millions_other: '{{millions}} millones',
  spokenPeople: 'Personas: {{people}}',
  towns: { title: 'Localidades', distance: 'Distancia', people: 'Personas' },
  feltReports: {
    title_one: '{{count, number}} reporte de percepción',
    title_many: '{{count, number}} reportes de percepción',
    title_other: '{{count, number}} reportes de percepción',
    strongest: 'Máxima reportada: {{strength}}',
    source: 'Enviados al USGS por el público',
  },
  legend: {
    shakeMap: 'ShakeMap del USGS',
    estimated: 'Sacudida estimada',
    rupture: 'Ruptura',
    summary:
      'El mapa muestra la sacudida según el USGS, de intensidad {{minimum, number}} a {{maximum, number}} sobre 10.',
    estimatedSummary:
      'El mapa muestra la sacudida estimada, de intensidad {{minimum, number}} a {{maximum, number}} sobre 10.',
  },
  status: {
    noMapYet: 'Aún no hay mapa de sacudida',
    usualDelay: 'El USGS suele tardar una media hora',
    failed: 'No se pudieron cargar más detalles',
    estimatedForNow: 'Por ahora, la sacudida es estimada',
    incomplete: 'Algunos pueden faltar o estar desactualizados',
  },
  mechanism: {
    title: 'Tipo de sismo',
    beachball: 'Mecanismo focal',
    motion: 'Cómo se movió',
    strikeSlip: {
      name: 'Falla de rumbo',
      description: 'Los dos lados de una falla se deslizaron en horizontal',
    },
    reverse: { name: 'Falla inversa', description: 'Un lado de una falla subió sobre el otro' },
    normal: { name: 'Falla normal', description: 'La roca se separó y un lado descendió' },
  },
  coast: {
    title: '¿Sentiste una sacudida larga o fuerte cerca de la costa?',
    advice: 'Ve ahora a una zona alta o tierra adentro. No esperes un mensaje oficial.',
    bulletins: 'Boletines oficiales de tsunami',
    disclaimer: 'Quakeglass no puede saber si hay un tsunami.',
    noCenter: 'Sigue las indicaciones de las autoridades locales.',
    steps: 'Qué hacer en la costa',
    center: {
      noaa: 'Centros de Alerta de Tsunamis de EE. UU. (NOAA)',
      jma: 'Agencia Meteorológica de Japón, para las costas de Japón',
      bmkg: 'BMKG, para las costas de Indonesia',
      phivolcs: 'PHIVOLCS, para las costas de Filipinas',
      incois: 'Centro de Alerta Temprana de Tsunamis de la India (INCOIS)',
      ingv: 'Centro de Alerta de Tsunamis del INGV, Italia',
      koeri: 'Observatorio de Kandilli, Turquía',
      ipma: 'IPMA, Portugal',
    },
  },
  about: {
    title: 'Sobre estas cifras',
    magnitude: {
      title: 'Magnitud',
      body: 'El tamaño del sismo en sí. Cada agencia la mide por separado y la corrige al recibir más datos, por lo que las cifras pueden diferir en unas décimas.',
    },
    defaultDepth: {
      title: 'Profundidad',
      body: 'Una profundidad de {{depth}} suele ser un valor predeterminado de la agencia, no una medición.',
    },
    shaking: {
      title: 'Sacudida',
      body: 'La fuerza con que se movió el suelo en un lugar, en la escala de Mercalli modificada. El ShakeMap del USGS combina instrumentos, reportes de percepción y modelos. Sin él, Quakeglass la estima con la magnitud y la distancia, y puede equivocarse en un grado o más. El suelo blando puede sacudirse mucho más de lo estimado.',
    },
    rupture: {
      title: 'Ruptura',
      body: 'El contorno blanco del mapa es el modelo del USGS de la parte de la falla que se deslizó, vista desde arriba. La sacudida es fuerte en toda su extensión, no solo en el epicentro.',
    },
    impact: {
      title: 'Impacto',
      body: 'La estimación del USGS solo para la sacudida. No incluye tsunamis ni deslizamientos de tierra. “Al menos” señala un grado que se extiende más allá del mapa. La población de las localidades proviene de GeoNames.',
    },
    sequence: {
      title: 'Réplicas',
      body: 'Se agrupan por distancia y tiempo entre los sismos cargados. Muchas de menos de M{{magnitude}} no las registran las agencias. Una tendencia no es un pronóstico, y aún puede ocurrir un sismo mayor.',
    },
    forecast: {
      title: 'Pronóstico',
      body: 'Las probabilidades del USGS abarcan las fechas indicadas, desde que se hizo el pronóstico. Nadie puede predecir cuándo ni dónde ocurrirá un sismo.',
    },
    mechanism: {
      title: 'Mecanismo focal',
      body: 'La fuente vista desde arriba, con el norte en la parte superior. El primer movimiento de la roca fue hacia fuera en los cuadrantes oscuros y hacia dentro en los claros. Cualquiera de las dos líneas que los separan puede ser la falla. Los bloques solo muestran el tipo de movimiento.',
    },
  },
};
