export const safety = {
  title: 'Safety steps',
  topicLabel: 'Situation',
  footnote:
    'Instructions from your local authorities come first. Quakeglass gives no early warning and no tsunami warning.',
  during: {
    label: 'During',
    steps: [
      { title: 'Drop', detail: 'Get on your hands and knees before you are knocked down.' },
      {
        title: 'Cover',
        detail:
          'Protect your head and neck. Get under a sturdy table, or by an inside wall away from windows.',
      },
      {
        title: 'Hold on',
        detail:
          'Keep hold of your shelter until the shaking stops. Don’t run outside or stand in a doorway.',
      },
    ],
    notes: [
      { title: 'In bed', detail: 'Stay face down with a pillow over your head and neck.' },
      {
        title: 'In a wheelchair',
        detail: 'Lock the wheels and cover your head and neck.',
      },
      {
        title: 'Outdoors',
        detail:
          'Stay outside. Get clear of buildings, trees and power lines if you can, then drop.',
      },
      {
        title: 'Driving',
        detail:
          'Pull over away from bridges and power lines. Put the handbrake on and stay inside.',
      },
    ],
  },
  after: {
    label: 'After',
    steps: [
      {
        title: 'Check for injuries',
        detail: 'Give first aid if you can. Call the emergency number if someone is badly hurt.',
      },
      {
        title: 'Leave a damaged building',
        detail: 'Put on shoes, take the stairs and move well clear. Don’t go back in.',
      },
      {
        title: 'Expect aftershocks',
        detail: 'Drop, cover and hold on each time the ground shakes.',
      },
    ],
    notes: [
      {
        title: 'Near the sea',
        detail: 'After long or strong shaking, go to high ground at once. A tsunami may follow.',
      },
      {
        title: 'If you smell gas',
        detail: 'Use no flames or switches. Get out, then report it.',
      },
      {
        title: 'If you are trapped',
        detail: 'Cover your mouth against dust. Send a text, or bang on a pipe or wall.',
      },
      { title: 'To reach family', detail: 'Text instead of calling, to keep the lines free.' },
    ],
  },
  coast: {
    label: 'On the coast',
    steps: [
      {
        title: 'Protect yourself first',
        detail: 'Drop, cover and hold on until you can move safely.',
      },
      {
        title: 'Go to high ground',
        detail:
          'If the shaking was long or strong, go uphill or inland at once, on foot if you can. Don’t wait for a tsunami warning.',
      },
      {
        title: 'Stay there',
        detail:
          'Waves can come for hours, and the first may not be the largest. Wait for the official all-clear.',
      },
    ],
    notes: [
      {
        title: 'If the sea changes',
        detail: 'A sudden rise or fall, or a loud roar, means leave now, even if you felt nothing.',
      },
      {
        title: 'If you can’t reach high ground',
        detail: 'Climb as high as you can in a tall, reinforced concrete building.',
      },
      {
        title: 'In a boat',
        detail: 'At sea, stay in deep water. In harbour, leave the boat and go to high ground.',
      },
    ],
  },
} as const;
