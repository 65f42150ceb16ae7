export const themes = {
  search: 'Search themes',
  all: 'All',
  savedFilter: 'Saved',
  save: 'Save',
  saved: 'Saved',
  copy: 'Copy to a list',
  copied: 'Copied. This list is yours to change.',
  offline: 'Offline. These are the themes kept on this device.',
  showAll: 'Show all themes',
  choose: {
    title: 'Choose a theme',
    message: 'Each one gathers passages to study, to save, or to copy into a list of your own.',
  },
  nonePublished: {
    title: 'No themes yet',
    message: 'None is published at the moment. You can gather passages of your own in Lists.',
  },
  noneSaved: {
    title: 'No saved themes',
    message: 'Open a theme and save it to find it here.',
  },
  noneFound: {
    title: 'No themes found',
    message: 'Try another word, or a book of the Bible.',
  },
  missing: {
    title: 'This theme is not available',
    message:
      'It is no longer published, or has not reached this device yet. Lists you copied from it are unchanged.',
  },
};
