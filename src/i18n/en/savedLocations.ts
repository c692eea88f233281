export const savedLocations = {
  count_one: '{{count, number}} of {{limit, number}} places',
  count_other: '{{count, number}} of {{limit, number}} places',
  add: 'Add a place',
  footnote:
    'Earthquakes near these places show their distance and estimated shaking, and an alert can watch any of them. Your places never leave this phone.',
  empty: {
    title: 'No saved places',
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
  searchPlaceholder: 'Town or coordinates',
  searchPrompt: {
    title: 'Any town, anywhere',
    message:
      'Type a town’s name, or coordinates such as 42.63,\u00a013.29. The search works offline.',
  },
  renameLabel: 'Rename {{name}}',
  nameDialog: {
    addTitle: 'Name this place',
    renameTitle: 'Rename this place',
    field: 'Name',
    placeholder: 'Home',
  },
  saved: 'Saved',
  errors: {
    duplicate: '{{name}} is already saved.',
    limitReached: 'You can save up to {{limit, number}} places. Delete one to add another.',
    emptyName: 'Enter a name.',
    longName: 'Use at most {{maxLength, number}} characters.',
    duplicateName: 'Another place already has this name.',
    readOnly: 'Your places were saved by a newer Quakeglass. Update the app to change them.',
  },
} as const;
