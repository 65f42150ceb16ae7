import type { Command } from './Command';
import { dataCommands } from './dataCommands';
import { serve } from './serve';
import { loadThemes, printThemes } from './themeCommands';
import { withContext } from './withContext';

export const commands: Command[] = [
  {
    name: 'serve',
    summary: 'Serve the app and its API (the default)',
    run: ({ settings }) => serve(settings),
  },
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
