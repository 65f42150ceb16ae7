import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { renderSVG } from 'uqr';
import { expect, test } from 'vitest';
import { addGroup, refused } from '../../subjects/groups/testing/people';
import { describeServer } from '../../testing';
import { commands } from './commands';
import { runCommand } from './runCommand';

test.each(commands.slice(1))('$name has its own help', async ({ name }) => {
  expect(await runCommand([name, '--help'], {})).toContain(`Usage: bible-study-notebook ${name}`);
});

describeServer(
  'setting a server up',
  (server) => {
    async function run(args: string[], more = {}) {
      // A refused request may still hold SQLite's lock, in this same thread.
      await server().context.transaction(async () => {});
      return runCommand(args, { ...server().environment, ...more });
    }
    const fileOf = (name: string, content: string | Buffer) => {
      const file = join(server().environment.DATA_DIR, name);
      writeFileSync(file, content);
      return file;
    };
    const signUp = (inviteCode?: string) =>
      server().post('/auth/sign-up', {
        email: `${crypto.randomUUID()}@example.org`,
        password: 'a long test password',
        inviteCode,
      });

    test("the invitation's code and a group's admit people, until renewed", async () => {
      const page = await run(['invite'], { OPERATOR_CONTACT: '<b>Office</b>' });
      const code = /<code>(.+)<\/code>/.exec(page)![1]!;
      const link = `https://notes.example.org/sign-in?mode=sign-up&invite=${code.replace(' ', '')}`;
      expect(page).toContain(renderSVG(link, { ecc: 'M', border: 4 }));
      expect(page).toMatch(/Home Screen[^]*Tela de Início[^]*pantalla de inicio/);
      expect(page).not.toContain('<b>');
      expect(await run(['invite'])).toContain(code);

      expect(await signUp()).toMatchObject(refused(403, 'invite-needed'));
      expect((await signUp(code.toLowerCase())).status).toBe(200);
      expect((await signUp((await addGroup(server(), 0)).inviteCode)).status).toBe(200);
      await run(['renew-invite', '--yes']);
      expect(await signUp(code)).toMatchObject(refused(403, 'invite-unknown'));
    });

    test('status names what is unsafe, by the environment and the settings file', async () => {
      expect(await run(['status'])).toMatch(/writable: true[^]*- TRUST_PROXY[^]*- SMTP_URL/);
      fileOf('settings.env', '# The proxy\r\nTRUST_PROXY=127.0.0.1\r\nSIGN_UP=open\r\n');
      expect(await run(['status'])).not.toMatch(/TRUST_PROXY|SIGN_UP/);
      fileOf('settings.env', 'SIGNUP=closed');
      await expect(run(['status'])).rejects.toThrow('cannot set "SIGNUP"');
      fileOf('settings.env', '');
    });

    test('status still runs where nothing can be written, and says so', async () => {
      const { DATABASE_URL } = server().environment;
      const unwritable = DATABASE_URL
        ? {
            DATABASE_URL: `${DATABASE_URL}${DATABASE_URL.includes('?') ? '&' : '?'}options=-cdefault_transaction_read_only%3Don`,
          }
        : { DISK_RESERVE_MB: '1000000000' };
      expect(await run(['status'], unwritable)).toContain('writable: false');
    });

    test("themes load from a spreadsheet's file, whole or not at all", async () => {
      const load = (content, ...more) =>
        run(['load-themes', fileOf('themes.csv', content), ...more]);
      const served = async () => (await server().get('/themes/guests')).body;
      expect(await load(await run(['themes']))).toContain('0 added, 0 changed');

      const sheet =
        'Our themes\r\n\r\nID;Title EN;Passages\r\nguests;Guests;"Rom 12:13; Heb 13:2"\r\n;;\r\n';
      await expect(load(`${sheet}bad;Bad;Hezekiah 3\r\nguests;;Ps 1`)).rejects.toThrow(
        /Row 6: not a passage: Hezekiah 3\n {2}Row 7: title_en is empty/,
      );
      await expect(load(Buffer.from(`${sheet}a;Fé;Ps 1`, 'latin1'))).rejects.toThrow('UTF-8');
      expect((await served()).code).toBe('not-found');
      await load(sheet);
      expect((await served()).references).toHaveLength(2);
      await expect(load(sheet.replace('Guests', 'Welcome'))).rejects.toThrow('add --yes');
      await load(sheet.replace('Guests', 'Welcome'), '--yes');
      expect((await served()).title.en).toBe('Welcome');
    });
  },
  { settings: { SIGN_UP: 'invited', PUBLIC_URL: 'https://notes.example.org' } },
);
