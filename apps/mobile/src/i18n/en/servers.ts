export const servers = {
  server: 'Server',
  change: 'Change',
  changeServer: 'Change server',
  which: 'Which server?',
  noneYet:
    'An account is kept on a server, such as your church’s. Ask whoever runs it for its address or an invitation.',
  choose: 'Choose a server',
  address: 'Address or invitation',
  addressHint: 'Type the address that your church gave you, or paste an invitation link.',
  backTo: 'Back to {{host}}',
  question: 'Use this server?',
  trust:
    'Whoever runs it gets the password that you type, and can read the notes of your account there. Go on only if you know this address.',
  use: 'Use this server',
  otherTitle: 'This link is for another server',
  signedIn:
    'You are signed in at {{host}}. Open the link in a browser, or sign out in Profile and open it again.',
  openInBrowser: 'Open in a browser',
  otherInvitation:
    'This invitation is for {{host}}, and your account is on another server. Open it in a browser.',
  badLink: 'This link cannot be opened',
  unchosen: 'an address that you choose',
  problems: {
    'not-an-address': 'That is not a server’s address. One looks like notes.example.org.',
    'not-https': 'The app needs an address that starts with https. Use this one in a browser.',
    silent: 'Nothing answered there over HTTPS. Check the address and your connection.',
    foreign:
      'What answered is not a server for this app, or is too old. Check the address, and that this Wi-Fi needs no sign-in.',
  },
};
