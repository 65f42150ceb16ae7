import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Modal, Platform } from 'react-native';
import { openTestApp } from '@/testing/openTestApp';
import { Button } from '../controls/Button';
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

const dialog = (title, children) => (
  <Dialog key={title} title={title} actions={[]} onClose={() => {}}>
    {children}
  </Dialog>
);

test('on iOS a second dialog waits until the first has gone, and a nested one does not', async () => {
  const { render, workspace } = await openTestApp();
  function Two() {
    const [first, setFirst] = useState(true);
    const nested = dialog('Nested', <Button label="Leave" onPress={() => setFirst(false)} />);
    return [first && dialog('First', nested), dialog('Second')];
  }
  render(<Two />);
  const isShown = (title) => screen.queryByText(title) !== null;

  expect(isShown('Nested')).toBe(true);
  expect(isShown('Second')).toBe(Platform.OS !== 'ios');
  fireEvent.press(screen.getByText('Leave'));

  expect(isShown('Second')).toBe(Platform.OS !== 'ios');
  expect(await screen.findByText('Second')).toBeTruthy();
  await workspace.close();
});
