import type { Command } from './Command';
import { dataCommands } from './dataCommands';
import { invite, renewInvite } from './invite/invite';
import { peopleCommands } from './people/peopleCommands';
import { serve } from './serve';
import { status } from './status/status';
import { loadThemes, printThemes } from './themeCommands';
import { withContext } from './withContext';

export const commands: Command[] = [
  {
    name: 'serve',
    summary: 'Serve the app and its API (the default)',
    run: ({ settings }) => serve(settings),
  },
  {
    name: 'status',
    summary: 'Show people, disk, backups, mail, open reports, and what is unsafe',
    run: withContext(status),
  },
  {
    name: 'invite',
    summary: 'Print a page with a QR code and install steps, in three languages',
    details: 'Save it with "invite > invite.html", then open that in a browser and print it.',
    run: withContext(invite),
  },
  {
    name: 'renew-invite',
    summary: 'Void the code on the invitations printed so far',
    run: withContext(renewInvite),
  },
  ...peopleCommands,
  { name: 'themes', summary: 'Print the themes as CSV', run: withContext(printThemes) },
  {
    name: 'load-themes',
    operands: ['FILE'],
    summary: 'Add and change themes from a CSV file',
    details: 'Start from "themes > themes.csv". With any error nothing is loaded.',
    run: withContext(loadThemes),
  },
  ...dataCommands,
];
