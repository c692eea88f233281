import type { Strings } from '../strings';

export const safety: Strings['safety'] = {
  title: 'Cómo protegerte',
  whatToDo: 'Qué hacer',
  topicLabel: 'Situación',
  topic: { during: 'Durante', after: 'Después', coast: 'En la costa' },
  footnote:
    'Las indicaciones de las autoridades locales tienen prioridad. Quakeglass no emite alertas tempranas ni alertas de tsunami.',
  safe: 'Estoy bien',
  safeMessage: 'Estoy bien después del sismo.',
  safeAfterEvent: 'Estoy bien después del sismo de M{{magnitude}} ({{place}}).',
  steps: {
    drop: {
      title: 'Agáchate',
      detail: 'Apoya manos y rodillas en el suelo antes de que el sismo te derribe.',
    },
    cover: {
      title: 'Cúbrete',
      detail:
        'Protégete la cabeza y el cuello bajo una mesa resistente, o junto a una pared interior lejos de vidrios.',
    },
    holdOn: {
      title: 'Sujétate',
      detail:
        'Sujétate de lo que te cubre hasta que deje de temblar. No salgas corriendo ni te pongas bajo el marco de una puerta.',
    },
    checkInjuries: {
      title: 'Revisa si hay heridos',
      detail: 'Da primeros auxilios. Pide ayuda si alguien tiene heridas graves.',
    },
    leaveBuilding: {
      title: '¿Edificio dañado?',
      detail: 'Ponte zapatos y sal por las escaleras. Aléjate bien y no vuelvas a entrar.',
    },
    expectAftershocks: {
      title: 'Prepárate para réplicas',
      detail: 'Agáchate, cúbrete y sujétate cada vez que tiemble.',
    },
    protectFirst: {
      title: 'Primero, protégete',
      detail: 'Agáchate, cúbrete y sujétate hasta que puedas moverte sin peligro.',
    },
    highGround: {
      title: 'Ve a una zona alta',
      detail:
        'Tras una sacudida larga o fuerte, ve de inmediato a una zona alta o tierra adentro, a pie si puedes. No esperes una alerta de tsunami.',
    },
    waves: {
      title: 'Quédate allí',
      detail:
        'Pueden llegar olas durante horas, y la primera puede no ser la mayor. Espera a que las autoridades indiquen que puedes volver.',
    },
  },
  notes: {
    bed: {
      title: 'En la cama',
      detail: 'Ponte boca abajo, con una almohada sobre la cabeza y el cuello.',
    },
    wheelchair: {
      title: 'En silla de ruedas',
      detail: 'Bloquea las ruedas. Cúbrete la cabeza y el cuello.',
    },
    outdoors: {
      title: 'Al aire libre',
      detail: 'Aléjate de edificios y cables eléctricos, y agáchate.',
    },
    driving: {
      title: 'Al volante',
      detail: 'Detente a un lado, lejos de puentes y cables. No salgas del vehículo.',
    },
    nearSea: {
      title: 'Cerca del mar, tras una sacudida larga o fuerte',
      detail: 'Ve de inmediato a una zona alta.',
    },
    gas: {
      title: 'Si huele a gas',
      detail: 'No enciendas fuego ni toques interruptores. Sal y luego reporta la fuga.',
    },
    trapped: {
      title: 'Si no puedes salir',
      detail: 'Cúbrete la boca. Envía un mensaje de texto o golpea una tubería.',
    },
    family: {
      title: 'Para contactar a tu familia',
      detail: 'Envía mensajes de texto en vez de llamar.',
    },
    seaChange: {
      title: 'Si el mar cambia',
      detail:
        'Si sube o se retira de repente, o si oyes un estruendo, aléjate ya, aunque no hayas sentido nada.',
    },
    noHighGround: {
      title: 'Si no puedes llegar a una zona alta',
      detail: 'Sube todo lo que puedas en un edificio alto de hormigón (concreto) armado.',
    },
    boat: {
      title: 'En una embarcación',
      detail:
        'En el mar, quédate en aguas profundas. En puerto, deja la embarcación y ve a una zona alta.',
    },
  },
};
