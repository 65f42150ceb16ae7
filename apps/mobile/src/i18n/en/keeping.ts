export const keeping = {
  warning: 'Only this browser has your notes, lists and reading, and it may erase them.',
  earlyWarning: 'This browser may erase your notes after a week without a visit.',
  action: 'Keep them',
  title: 'Keep your notes',
  why: 'A browser may erase what a site has stored, when space runs low or after some time without a visit. Safari does so after seven days.',
  account: {
    title: 'Create an account',
    message: 'It is free. Your notes come with you, and reach your other devices too.',
  },
  install: {
    title: 'Or install the notebook',
    message: 'Your notes come along, and the browser is more likely to keep them.',
    action: 'Install',
  },
  offer: {
    title: 'Install the notebook',
    message: 'Open the notebook with one tap, even with no signal.',
    signIn: 'Open the notebook from there and sign in. Everything that has synced will be there.',
  },
  homeScreen: {
    title: 'Or move to the Home Screen',
    message: 'The notebook lasts there, but starts empty, so take your notes along:',
    export: 'Export your notes to a file, with the button below.',
    add: 'In the browser’s Share menu, choose Add to Home Screen (on a Mac, Add to Dock).',
    import: 'Open the notebook from there, choose Import notes and pick the file.',
  },
  startThere: {
    title: 'Or start on the Home Screen',
    message:
      'The notebook lasts there. In the browser’s Share menu, choose Add to Home Screen (on a Mac, Add to Dock), and write in that app.',
  },
  copy: {
    title: 'Or keep a copy',
    message: 'Export a file now and then. Import notes brings it back.',
  },
  arriving: {
    notice: 'Wrote notes in the browser? This app does not have them yet.',
    action: 'Bring them',
    title: 'Bring your notes',
    why: 'This app and the browser store their notes apart.',
    open: 'Open the notebook in the browser where you wrote them.',
    export: 'In Profile, choose {{export}}.',
    import: 'Come back here and import that file.',
    signIn: 'I have an account',
  },
};
