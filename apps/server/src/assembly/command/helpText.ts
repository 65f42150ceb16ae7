import type Joi from 'joi';
import { settingsSchema } from '../../foundations/settings';
import type { Command } from './Command';
import { commands } from './commands';

export function usageOf({ name, operands = [] }: Command): string {
  return [name, ...operands].join(' ');
}

export function helpFor(command: Command): string {
  const usage = `Usage: bible-study-notebook ${usageOf(command)}`;
  return [usage, '', `${command.summary}.`, command.details ?? []].flat().join('\n');
}

export function helpText(): string {
  const row = (term: string, meaning: string) => `  ${term.padEnd(21)} ${meaning}`;
  const settings = Object.entries<Joi.Description>(settingsSchema.describe().keys);
  return [
    'Usage: bible-study-notebook [command]',
    '',
    'Commands:',
    ...commands.map((command) => row(usageOf(command), command.summary)),
    row('-y, --yes', 'Go ahead where a command would ask first'),
    row('-h, --help', 'Show this, or after a command its own help'),
    row('-v, --version', 'Show the version'),
    '',
    'Settings, as environment variables or lines of DATA_DIR/settings.env:',
    ...settings.map(([name, { flags }]) => {
      const { description, default: fallback } = flags as { description: string; default: unknown };
      const shown = ['string', 'number'].includes(typeof fallback);
      return row(name, shown ? `${description} (${fallback})` : description);
    }),
  ].join('\n');
}
