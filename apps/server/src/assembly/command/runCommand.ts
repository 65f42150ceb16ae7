import { parseArgs } from 'node:util';
import { OperatorError } from '../../foundations/OperatorError';
import type { Environment } from '../../foundations/settings';
import { readSettingsWithFile } from '../../foundations/settings/settingsFile';
import { version } from '../../foundations/version';
import type { Terminal } from './Command';
import { commands } from './commands';
import { helpFor, helpText, usageOf } from './helpText';

const options = {
  help: { type: 'boolean', short: 'h' },
  version: { type: 'boolean', short: 'v' },
  yes: { type: 'boolean', short: 'y' },
} as const;

export async function runCommand(
  args: string[],
  environment: Environment,
  terminal?: Terminal,
): Promise<string> {
  const { values, positionals } = parseArgs({ args, options, strict: false });
  const [name = 'serve', ...operands] = positionals;
  const command = commands.find((command) => command.name === name);
  if (values.help) return command && name !== 'serve' ? helpFor(command) : helpText();
  if (values.version) return version;
  const option = Object.keys(values).find((given) => !(given in options));
  if (option) throw new OperatorError(`There is no option "${option}". See --help.`);
  if (!command) throw new OperatorError(`There is no command "${name}". See --help.`);
  if (operands.length !== (command.operands?.length ?? 0)) {
    throw new OperatorError(`Usage: bible-study-notebook ${usageOf(command)}`);
  }

  async function confirm(consequence: string) {
    if (values.yes === true) return;
    if (!terminal)
      throw new OperatorError(`${consequence}\nNothing was changed. To go ahead, add --yes.`);
    const answer = await terminal.ask(`${consequence}\nGo ahead? [y/N] `);
    if (!/^y(es)?$/i.test(answer.trim())) throw new OperatorError('Nothing was changed.');
  }
  return command.run(
    { settings: readSettingsWithFile(environment), terminal, confirm },
    ...operands,
  );
}
