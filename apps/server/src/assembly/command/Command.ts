import type { Settings } from '../../foundations/settings';

/** Whoever typed the command. A script has none. */
export interface Terminal {
  ask(question: string): Promise<string>;
  /** False when the output goes to a file or a pipe. */
  showsOutput: boolean;
}

export interface Invocation {
  settings: Settings;
  terminal?: Terminal;
  /** Rejects unless the operator agrees, or gave `--yes`. */
  confirm(consequence: string): Promise<void>;
}

export interface Command {
  name: string;
  operands?: string[];
  summary: string;
  /** What `COMMAND --help` adds. */
  details?: string;
  /** Gives the text to print at the end. */
  run(invocation: Invocation, ...operands: string[]): string | Promise<string>;
}
