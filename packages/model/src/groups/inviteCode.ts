import Joi from 'joi';

export const inviteCodeLength = 8;

/** One character of each look-alike set, so that a code survives being read across a room. */
export const inviteCodeAlphabet = '0123456789ACDEFGHJKMNPQRTVWXY';

const lookAlikes: Record<string, string> = {
  O: '0',
  I: '1',
  L: '1',
  Z: '2',
  S: '5',
  B: '8',
  U: 'V',
};

const codeInLink = /\/join\/([\w-]+)/;
const half = `[${inviteCodeAlphabet}]{4}`;
/** The last one, since our messages end with it. */
const codeInMessage = new RegExp(`^.*\\b(${half}\\s${half})\\b`, 's');
const wholeCode = new RegExp(`^[${inviteCodeAlphabet}]{${inviteCodeLength}}$`);

/** Reads a code as people type or paste it, also in a link or a message. Null when it is none. */
export function readInviteCode(typed: string): string | null {
  const code = ((codeInLink.exec(typed) ?? codeInMessage.exec(typed))?.[1] ?? typed)
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\s._\u200b-\u2015\u2212-]/g, '')
    .replace(/[A-Z]/g, (letter) => lookAlikes[letter] ?? letter);
  return wholeCode.test(code) ? code : null;
}

export function formatInviteCode(code: string): string {
  return `${code.slice(0, 4)} ${code.slice(4)}`;
}

/** Any text passes: one that is no code gets the same answer as a code that nobody has. */
export const typedCodeSchema = Joi.string().max(500);
