import { expect, expectAccessible, signIn, test } from './support';
import { EditorPage } from './support/EditorPage';
import { GroupsPage, wednesdayGroup } from './support/GroupsPage';
import { submitCredentials } from './support/signIn';

test.describe('a server for invited people', () => {
  test.use({ serverSettings: { SIGN_UP: 'invited' } });

  test("the printed page's link fills in the code, and a void one is explained", async ({
    page,
    server,
  }) => {
    const screen = new GroupsPage(page);
    await page.setContent(server.run('invite'));
    const printed = await page.locator('code').innerText();
    await page.getByRole('link', { name: 'QR code' }).click();
    const code = page.getByRole('textbox', { name: 'Invite code' });
    await expect(code).toHaveValue(printed);
    await expectAccessible(page);

    server.run('renew-invite', '--yes');
    await submitCredentials(page, 'Create account', 'reader@example.org');
    await expect(screen.text('That code does not work')).toBeVisible();
    await code.fill(/<code>(.+)<\/code>/.exec(server.run('invite'))![1]);
    await code.press('Enter');
    await expect(page).not.toHaveURL(/sign-in/);
    expect(server.run('status')).toContain('people: 1');
  });
});

test.describe('a moderated server', () => {
  test.use({ serverSettings: { BLOCKED_WORDS: 'casino', OPERATOR_CONTACT: 'office@example.org' } });

  test('an author learns of a blocked word and a suspension, and loses nothing', async ({
    page,
    server,
  }) => {
    const { member } = await wednesdayGroup(server);
    await member.create('notes', [{ id: 'n', title: 'Outing', body: 'To the Casino' }]);
    await page.goto('/notes/n');
    await signIn(page, member.email);
    const [screen, editor] = [new GroupsPage(page), new EditorPage(page)];
    await editor.button('Share').click();
    await page.getByRole('checkbox', { name: /Wednesday group/ }).click();
    await screen.choice('I agree').click();
    await expect(page.getByRole('dialog').getByText('“casino” is not allowed')).toBeVisible();
    await screen.choice('Done').click();

    server.run('suspend', member.email, '--yes');
    await expect(screen.text('This account is suspended')).toBeVisible();
    await editor.title.fill('Written meanwhile');
    await screen.button('Learn more').click();
    await expect(screen.text('Contact: office@example.org')).toBeVisible();

    server.run('reinstate', member.email);
    await page.reload();
    await expect.poll(() => member.list('notes')).toMatchObject([{ title: 'Written meanwhile' }]);
  });
});
