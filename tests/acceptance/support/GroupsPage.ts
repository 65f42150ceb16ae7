import type { Page } from '@playwright/test';
import type { RunningServer } from './RunningServer';

/** The Groups tab and its sheets, in English. */
export class GroupsPage {
  constructor(readonly page: Page) {}

  button(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** A button of the topmost sheet or dialog. */
  choice(name: string | RegExp) {
    return this.page.getByRole('dialog').last().getByRole('button', { name, exact: true });
  }

  text(words: string | RegExp) {
    return this.page.getByText(words).filter({ visible: true }).first();
  }

  note(title: string) {
    const heading = this.page.getByTestId('note-title').getByText(title, { exact: true });
    return this.page.getByRole('button').filter({ has: heading });
  }

  show(tab: string | RegExp) {
    return this.page.getByRole('tab', { name: tab }).last().click();
  }

  /** Picks an item of a menu, and confirms the question that follows under the same words. */
  async confirmFromMenu(menu: string, item: string) {
    await this.button(menu).click();
    await this.choice(item).click();
    await this.page
      .getByRole('dialog', { name: /\?$/ })
      .getByRole('button', { name: item })
      .click();
  }
}

export async function namedAccount(server: RunningServer, email: string, displayName: string) {
  const account = await server.account(email);
  await account.call('PATCH', '/account', { displayName });
  return account;
}

/** "Wednesday group", with a leader and one member. */
export async function wednesdayGroup(server: RunningServer) {
  const leader = await namedAccount(server, 'leader@example.org', 'Group leader');
  const member = await namedAccount(server, 'member@example.org', 'Youth pastor');
  const { id, inviteCode } = await leader.call('POST', '/groups', { name: 'Wednesday group' });
  await member.call('POST', '/groups/join', { inviteCode });
  return { leader, member, path: `/groups/${id}` };
}
