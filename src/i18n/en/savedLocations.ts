export const savedLocations = {
  title: 'Saved places',
  count: '{{count}} of {{limit}} places',
  add: 'Add a place',
  footnote:
    'Earthquakes near these places show their distance and estimated shaking, and an alert can watch any of them. Your places never leave this phone.',
  empty: {
    title: 'No saved places yet',
    message: 'Add home, or a city where family live, to see the estimated shaking there.',
  },
  deleteLabel: 'Delete {{name}}',
  deleteTitle: 'Delete {{name}}?',
  deleteMessage_one:
    'The alert {{ruleNames}} watches this place. It will pause until you give it another area.',
  deleteMessage_other:
    'The alerts {{ruleNames}} watch this place. They will pause until you give them another area.',
  ruleName: '“{{name}}”',
  deleted: '{{name}} deleted',
  undo: 'Undo',
  searchLabel: 'Search for a city',
  searchPrompt: {
    title: 'Add a place',
    message: 'Type a city’s name. The search works offline and needs no location access.',
  },
  saved: 'Saved',
  duplicate: '{{name}} is already saved.',
  limitReached: 'You can save up to {{limit}} places. Delete one to add another.',
} as const;
