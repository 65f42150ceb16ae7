import { parseArgs } from 'node:util';
import { OperatorError } from '../../foundations/OperatorError';
import { readSettings, type Environment } from '../../foundations/settings';
import { version } from '../../foundations/version';
import { commands } from './commands';
import { helpText, usageOf } from './helpText';

export async function runCommand(args: string[], environment: Environment): Promise<string> {
  const { values, positionals } = parseArgs({
    args,
    options: { help: { type: 'boolean', short: 'h' }, version: { type: 'boolean', short: 'v' } },
    strict: false,
  });
  if (values.help) return helpText();
  if (values.version) return version;
  const [option] = Object.keys(values);
  if (option) throw new OperatorError(`There is no option "${option}". See --help.`);

  const [name = 'serve', ...operands] = positionals;
  const command = commands.find((command) => command.name === name);
  if (!command) throw new OperatorError(`There is no command "${name}". See --help.`);
  if (operands.length !== (command.operands?.length ?? 0)) {
    throw new OperatorError(`Usage: bible-study-notebook ${usageOf(command)}`);
  }
  return command.run(readSettings(environment), ...operands);
}
