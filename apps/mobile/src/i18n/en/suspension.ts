export const suspension = {
  deleting: 'This note is shared with {{names}}. Deleting it takes it from them too.',
  deletingReplies_one:
    'Its reply will be hidden, and returns if you restore the note and share it again within {{days}} days.',
  deletingReplies_other:
    'Its {{count, number}} replies will be hidden, and return if you restore the note and share it again within {{days}} days.',
  was: {
    deletion: 'This note was shared with {{name}} until it was deleted.',
    restore: 'This note was shared with {{name}} in the backup from which the server was restored.',
  },
  repliesReturn_one: 'Its reply returns if you share it again.',
  repliesReturn_other: 'Its {{count, number}} replies return if you share it again.',
  held: 'Your groups cannot see this note: “{{word}}” is not allowed there. It returns once you change that.',
  shareAgain: 'Share again',
  keepPrivate: 'Don’t share',
  keepPrivateTitle: 'Delete the replies?',
  keepPrivateWhy_one: 'If you don’t share again, the hidden reply is deleted for good.',
  keepPrivateWhy_other:
    'If you don’t share again, the {{count, number}} hidden replies are deleted for good.',
  deleteReplies: 'Delete replies',
  review: {
    ask_one:
      'The server was restored from a backup. A note you shared is hidden until you confirm it.',
    ask_other:
      'The server was restored from a backup. Your {{count, number}} shares are hidden until you confirm them.',
    open: 'Review',
    title: 'Share these again?',
    why: 'The backup may include notes that you had since stopped sharing. Those you share again return with their replies.',
    all: 'Select all',
  },
  group: {
    row: { you: 'Waiting for you to confirm', other: 'Paused until it is confirmed' },
    confirmTitle: 'Are these the right members?',
    confirmWhy:
      'The server was restored from a backup, so people who had left or been removed may be back. Remove them, then confirm. Anyone missing needs the new invite code.',
    confirm: 'Confirm members',
    friendTitle: 'Still friends with {{name}}?',
    friendWhy:
      'The server was restored from a backup, which can bring back a friendship that had ended. The notes between you show once you have both confirmed. If it had ended, remove them from the menu above.',
    confirmFriend: 'Yes, still friends',
    pausedTitle: 'Paused for now',
    paused: {
      owner:
        'The server was restored from a backup. Notes show here again once the group’s owner confirms its members.',
      friend:
        'The server was restored from a backup. The notes between you show again once your friend confirms too.',
      operator:
        'The server was restored from a backup, and the group’s owner has left. Ask whoever runs this service to confirm its members.',
    },
  },
};
