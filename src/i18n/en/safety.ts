export const safety = {
  title: 'Safety steps',
  whatToDo: 'What to do',
  topicLabel: 'Situation',
  // Three segments of one line.
  topic: { during: 'During', after: 'After', coast: 'On the coast' },
  footnote:
    'Instructions from your local authorities come first. Quakeglass gives no early warning and no tsunami warning.',
  safe: 'I’m safe',
  safeMessage: 'I’m safe after the earthquake.',
  safeAfterEvent: 'I’m safe after the M{{magnitude}} earthquake ({{place}}).',
  // Use the wording of the country's own authority for "Drop, Cover, Hold on".
  steps: {
    drop: { title: 'Drop', detail: 'Get on your hands and knees before you are knocked down.' },
    cover: {
      title: 'Cover',
      detail:
        'Protect your head and neck under a sturdy table, or by an inside wall away from glass.',
    },
    holdOn: {
      title: 'Hold on',
      detail: 'Hold your shelter until the shaking stops. Don’t run outside or stand in a doorway.',
    },
    checkInjuries: {
      title: 'Check for injuries',
      detail: 'Give first aid. Call for help if someone is badly hurt.',
    },
    leaveBuilding: {
      title: 'Damaged building?',
      detail: 'Put on shoes and leave by the stairs. Move well clear and don’t go back in.',
    },
    expectAftershocks: {
      title: 'Expect aftershocks',
      detail: 'Drop, cover and hold on each time the ground shakes.',
    },
    protectFirst: {
      title: 'Protect yourself first',
      detail: 'Drop, cover and hold on until you can move safely.',
    },
    highGround: {
      title: 'Go to high ground',
      detail:
        'After long or strong shaking, go uphill or inland at once, on foot if you can. Don’t wait for a tsunami warning.',
    },
    waves: {
      title: 'Stay there',
      detail:
        'Waves can come for hours, and the first may not be the largest. Wait for the official all-clear.',
    },
  },
  notes: {
    bed: { title: 'In bed', detail: 'Lie face down, a pillow over your head and neck.' },
    wheelchair: { title: 'In a wheelchair', detail: 'Lock the wheels. Cover your head and neck.' },
    outdoors: { title: 'Outdoors', detail: 'Get clear of buildings and power lines, then drop.' },
    driving: { title: 'Driving', detail: 'Pull over away from bridges and wires. Stay inside.' },
    nearSea: {
      title: 'Near the sea, after long or strong shaking',
      detail: 'Go to high ground at once.',
    },
    gas: {
      title: 'If you smell gas',
      detail: 'Use no flames or switches. Get out, then report it.',
    },
    trapped: {
      title: 'If you are trapped',
      detail: 'Cover your mouth. Send a text, or bang on a pipe.',
    },
    family: { title: 'To reach family', detail: 'Text instead of calling.' },
    seaChange: {
      title: 'If the sea changes',
      detail: 'A sudden rise or fall, or a loud roar, means leave now, even if you felt nothing.',
    },
    noHighGround: {
      title: 'If you can’t reach high ground',
      detail: 'Climb as high as you can in a tall, reinforced concrete building.',
    },
    boat: {
      title: 'In a boat',
      detail: 'At sea, stay in deep water. In harbour, leave the boat and go to high ground.',
    },
  },
} as const;
