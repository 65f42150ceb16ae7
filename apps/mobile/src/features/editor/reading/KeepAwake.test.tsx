import { act } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { openTestApp } from '@/testing/openTestApp';
import { KeepAwake } from './KeepAwake';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

test('the screen is asked to stay awake, and asked again on coming back to the app', async () => {
  const locks = () => new Set(jest.mocked(useKeepAwake).mock.calls.map(([tag]) => tag)).size;
  const { render, ports, workspace } = await openTestApp();
  render(<KeepAwake />);
  expect(locks()).toBe(1);

  await act(async () => ports.emit('foreground'));
  expect(locks()).toBe(2);
  await workspace.close();
});
