import { CrashLog } from '@notebook/client';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { shareFile } from '@/platform/otherApps/shareSheet';
import { openTestApp } from '@/testing/openTestApp';
import { Text } from '@/ui';
import { CrashBoundary } from './CrashBoundary';

jest.mock('@/platform/otherApps/shareSheet', () => ({ shareFile: jest.fn() }));

test('a fatal error stores the open draft, and its log leaves only when it is shared', async () => {
  ErrorUtils.setGlobalHandler(() => {});
  const { ports, workspace, render } = await openTestApp();
  workspace.notes.open(workspace.notes.create()).update({ body: 'A private thought' });
  render(
    <CrashBoundary>
      <Text>The app</Text>
    </CrashBoundary>,
  );
  await act(async () => ErrorUtils.getGlobalHandler()(new TypeError('A private thought'), true));

  await screen.findByText(/Your writing is saved on this device/, {}, { timeout: 20_000 });
  expect(JSON.stringify(await workspace.area.scan(''))).toContain('A private thought');
  expect(await new CrashLog(ports).read()).toHaveLength(1);
  expect(shareFile).not.toHaveBeenCalled();

  await act(() => fireEvent.press(screen.getByRole('button', { name: 'Share crash log' })));
  const [{ content }] = jest.mocked(shareFile).mock.calls[0];
  expect(content).toContain('TypeError');
  expect(content).not.toContain('private');
  await act(() => workspace.close());
});
