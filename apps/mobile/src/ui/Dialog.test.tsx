import { fireEvent, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { openTestApp } from '@/testing/openTestApp';
import { Dialog } from './Dialog';

test("Android's Back closes a dialog without taking its action", async () => {
  const { render, workspace } = await openTestApp();
  const [onPress, onClose] = [jest.fn(), jest.fn()];
  render(
    <Dialog title="Delete this note?" actions={[{ label: 'Delete', onPress }]} onClose={onClose} />,
  );

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  expect(onClose).toHaveBeenCalledTimes(1);
  expect(onPress).not.toHaveBeenCalled();
  await workspace.close();
});
