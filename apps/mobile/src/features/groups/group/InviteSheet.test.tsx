import { DeviceSettings, openWorkspace } from '@notebook/client';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import { WorkspaceContext } from '@/components/client';
import { openTestApp } from '@/testing/openTestApp';
import { InviteSheet } from './InviteSheet';

const details = { id: 'g', kind: 'group', name: 'Quarta', ownerId: 'me', inviteCode: 'A0C1D5E8' };

const service = {
  community: async () => ({ groups: [{ ...details, cursor: '0' }], friends: [], blocked: [] }),
  feed: async () => ({ items: [], next: null, cursor: '0' }),
  roster: async () => ({ members: [], invited: [] }),
};

test("the invite link and code go out through the phone's share sheet", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const server = { url: 'https://chosen.example', ownUrl: 'https://own.example' };
  const app = await openTestApp({ server }, 'pt');
  const ports = { ...app.ports, services: { ...app.ports.services, groups: () => service } };
  const owner = { userId: 'me', token: () => 'token' };
  const workspace = await openWorkspace(ports, await DeviceSettings.open(ports), owner);
  await workspace.community.refresh();
  app.render(
    <WorkspaceContext value={workspace}>
      <InviteSheet group={workspace.community.find('g')} onClose={() => {}} />
    </WorkspaceContext>,
  );

  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Enviar link' })));

  expect(screen.getByLabelText('QR code do link de convite')).toBeTruthy();
  const { message } = share.mock.lastCall[0];
  expect(message).toContain('https://chosen.example/join/A0C1D5E8');
  expect(message).toContain('A0C1 D5E8');
  screen.unmount();
  await Promise.all([workspace.close(), app.workspace.close()]);
});
