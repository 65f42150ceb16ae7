import { statSync } from 'node:fs';
import type { Settings } from '../../../foundations/settings';
import { settingsFileIn } from '../../../foundations/settings/settingsFile';

export function unsafeSettings(settings: Settings): (string | false)[] {
  const { PUBLIC_URL, HOST, TRUST_PROXY } = settings;
  const hasTls = PUBLIC_URL?.startsWith('https:') ?? false;
  const listensWidely = !['127.0.0.1', '::1', 'localhost'].includes(HOST);
  const settingsFile = settingsFileIn(settings.DATA_DIR);
  return [
    !PUBLIC_URL && 'PUBLIC_URL is not set, so links in mail and invitations may lead nowhere.',
    !hasTls &&
      (listensWidely || PUBLIC_URL !== undefined) &&
      'PUBLIC_URL is not https, so passwords and notes travel unencrypted, and the app cannot open offline.',
    hasTls && !TRUST_PROXY && 'TRUST_PROXY is not set, so everyone shares one rate limit.',
    settings.SIGN_UP === 'open' &&
      'SIGN_UP is open: anyone who reaches the server can make an account and use its disk.',
    settings.RATE_LIMIT === 'off' && 'RATE_LIMIT is off, so passwords can be guessed without end.',
    settings.CORS_ORIGINS !== undefined && 'CORS_ORIGINS is set, which is for development.',
    !settings.OPERATOR_CONTACT && 'OPERATOR_CONTACT is not set, so people do not know whom to ask.',
    isOpenToOthers(settings.DATA_DIR) &&
      isOpenToOthers(settingsFile) &&
      `Other users of this machine can read ${settingsFile}. Run chmod 600 on it.`,
  ];
}

function isOpenToOthers(path: string): boolean {
  const mode = statSync(path, { throwIfNoEntry: false })?.mode ?? 0;
  return process.platform !== 'win32' && (mode & 0o007) !== 0;
}
