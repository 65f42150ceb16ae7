export const links = {
  insert: 'Link to a note',
  lookUp: 'Look up a note',
  search: 'Search words or a passage',
  none: 'No other note was found.',
  linkTo: 'Link to {{title}}',
  view: 'View {{title}}',
  edit: 'Open to edit',
  copy: 'Copy text',
  allOnPassage: 'Show in Passages',
  backlinks_one: '{{count, number}} note links here',
  backlinks_other: '{{count, number}} notes link here',
  absent: {
    title: 'Note not found',
    message: 'It may be in Recently deleted, or may not have reached this device yet.',
  },
};
