import { sampleReference } from '@notebook/client';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import { Linking, Platform } from 'react-native';
import { links } from '@/platform/otherApps/links';
import { openTestApp } from '@/testing/openTestApp';
import { MissingAppPrompt } from '../bibleApp';
import { ReferenceChip } from './ReferenceChip';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(() => new Promise(() => {})) }));

async function showChipOnPhoneWith(scheme) {
  const isHandled = (url) => url.startsWith(`${scheme}:`);
  Linking.canOpenURL.mockImplementation(async (url) => isHandled(url));
  Linking.openURL.mockImplementation(
    async (url) => isHandled(url) || Promise.reject(new Error('No app')),
  );
  const { render, workspace } = await openTestApp({ links });
  await workspace.bibleLinks.findInstalledApps();
  render(
    <>
      <ReferenceChip reference={sampleReference} />
      <MissingAppPrompt />
    </>,
  );
  return workspace;
}

const tap = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));

test("a chip opens the installed app, in this platform's form of its link", async () => {
  const workspace = await showChipOnPhoneWith('blb');

  await tap('John 3:16');

  expect(Linking.openURL).toHaveBeenLastCalledWith(
    Platform.OS === 'ios' ? 'blb://jhn/3/16' : 'blb://bible/jhn/3/16',
  );
  expect(screen.queryByText("Your Bible app isn't installed")).toBeNull();
  await workspace.close();
});

test('a missing app is said, and the in-app browser opens the passage instead', async () => {
  const workspace = await showChipOnPhoneWith('blb');
  act(() => workspace.bibleLinks.choose('olive-tree', { thisDeviceOnly: false }));

  await tap('John 3:16');
  expect(screen.getByText("Your Bible app isn't installed")).toBeTruthy();
  await tap('Open in a web reader');

  await waitFor(() =>
    expect(openBrowserAsync).toHaveBeenCalledWith('https://www.bible.com/bible/111/JHN.3.16'),
  );
  await workspace.close();
});
