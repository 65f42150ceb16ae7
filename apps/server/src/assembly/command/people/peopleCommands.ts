import type { Command } from '../Command';
import { withContext, withDevicesTold } from '../withContext';
import { confirmLink, reinstate, resetLink, suspend } from './accountCommands';
import { closeAccount } from './closeAccount';
import { findAccounts } from './findAccounts';
import { allowAgain, listReports, resolveReport, showReport, takeDown } from './reportCommands';
import { setQuota } from './setQuota';

export const peopleCommands: Command[] = [
  { name: 'reports', summary: 'List the open reports', run: withContext(listReports) },
  {
    name: 'report',
    operands: ['REPORT'],
    summary: 'Show one report whole',
    run: withContext(showReport),
  },
  {
    name: 'resolve',
    operands: ['REPORT'],
    summary: 'Close a report, and change nothing else',
    run: withContext(resolveReport),
  },
  {
    name: 'take-down',
    operands: ['REPORT'],
    summary: 'Remove what was reported; a note cannot be shared again',
    run: withDevicesTold(takeDown),
  },
  {
    name: 'allow',
    operands: ['REPORT'],
    summary: 'Let the author share a note that was taken down',
    run: withContext(allowAgain),
  },
  {
    name: 'find',
    operands: ['TEXT'],
    summary: 'Find accounts by a part of their name or email',
    details:
      '"find @" shows the newest. An id from here can stand for EMAIL in the commands on an account.',
    run: withContext(findAccounts),
  },
  {
    name: 'suspend',
    operands: ['EMAIL'],
    summary: 'Stop an account from signing in and syncing; nothing is deleted',
    run: withDevicesTold(suspend),
  },
  {
    name: 'close',
    operands: ['EMAIL'],
    summary: 'Delete an account, bar its address and renew the invite codes it knew',
    run: withDevicesTold(closeAccount),
  },
  {
    name: 'reinstate',
    operands: ['EMAIL'],
    summary: "End a suspension, or let a closed account's address sign up again",
    run: withContext(reinstate),
  },
  {
    name: 'reset-link',
    operands: ['EMAIL'],
    summary: 'Print a link to choose a new password',
    details: 'It works once, for an hour. Whoever has it can open the account.',
    run: withContext(resetLink),
  },
  {
    name: 'confirm-link',
    operands: ['EMAIL'],
    summary: 'Print a link that confirms the email address',
    details: 'It works for three days.',
    run: withContext(confirmLink),
  },
  {
    name: 'quota',
    operands: ['EMAIL', 'MB'],
    summary: 'Set how much one account may store',
    details: 'With "default" for MB, it follows ACCOUNT_QUOTA_MB again. Nothing is ever removed.',
    run: withDevicesTold(setQuota),
  },
];
