import type Joi from 'joi';
import { settingsSchema } from '../../foundations/settings';
import { commands, type Command } from './commands';

export function usageOf({ name, operands = [] }: Command): string {
  return [name, ...operands].join(' ');
}

export function helpText(): string {
  const row = (term: string, meaning: string) => `  ${term.padEnd(21)} ${meaning}`;
  const settings = Object.entries<Joi.Description>(settingsSchema.describe().keys);
  return [
    'Usage: bible-study-notebook [command]',
    '',
    'Commands:',
    ...commands.map((command) => row(usageOf(command), command.summary)),
    row('-h, --help', 'Show this'),
    row('-v, --version', 'Show the version'),
    '',
    'Settings, as environment variables:',
    ...settings.map(([name, { flags }]) => {
      const { description, default: fallback } = flags as { description: string; default: unknown };
      const shown = ['string', 'number'].includes(typeof fallback);
      return row(name, shown ? `${description} (${fallback})` : description);
    }),
  ].join('\n');
}
