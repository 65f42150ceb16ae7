import { fireEvent, screen, within } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter } from 'react-native';

const patienceMs = 30_000;

const hostsOf = (type) => screen.UNSAFE_root.findAll((node) => node.type === type);
const topModal = () => hostsOf('Modal').at(-1);
const pause = (ms = 30) => new Promise((resolve) => setTimeout(resolve, ms));

/** Queries for what can be reached: a modal hides all that is beneath it. */
export const inFront = () => within(topModal() ?? screen.UNSAFE_root);

export async function eventually(check) {
  const deadline = Date.now() + patienceMs;
  // Ever more rarely, since looking takes the thread from the app.
  for (let ms = 30; ; ms = Math.min(ms * 2, 500)) {
    await pause(ms);
    try {
      return await check();
    } catch (error) {
      if (Date.now() < deadline) continue;
      throw new Error(`${error.message}\n\nOn the screen: ${wordsInFront()}`, { cause: error });
    }
  }
}

function wordsInFront() {
  const textOf = (node) => (typeof node === 'string' ? node : node.children.map(textOf).join(''));
  const labels = inFront()
    .queryAllByLabelText(/./)
    .map(({ props }) => `[${props['aria-label'] ?? props.accessibilityLabel}]`);
  return [...inFront().queryAllByText(/./).map(textOf), ...labels].join(' | ');
}

/** The last match, which is the topmost. */
function find(name, query) {
  return eventually(() => {
    const found = query(inFront()).at(-1);
    if (!found) throw new Error(`Not found: ${name}`);
    return found;
  });
}

export const see = (words) => find(words, (page) => page.queryAllByText(words));
export const field = (label) => find(label, (page) => page.queryAllByLabelText(label));
export const control = (name, role = 'button') =>
  find(name, (page) => page.queryAllByRole(role, { name }));
export const seeNo = (words) =>
  eventually(() => expect(inFront().queryAllByText(words).length).toBe(0));

export async function tap(name, role = 'button') {
  fireEvent.press(await find(name, (page) => page.queryAllByRole(role, { name, disabled: false })));
}

export async function hold(name) {
  fireEvent(await control(name), 'longPress');
}

export async function type(label, text, { submit = false } = {}) {
  fireEvent.changeText(await field(label), text);
  if (submit) fireEvent(await field(label), 'submitEditing');
}

/** Android gives Back to the top modal, or else to the app, which may pass it on and so be left. */
export async function pressBack(): Promise<'stayed' | 'left'> {
  await pause();
  const exitApp = jest.spyOn(BackHandler, 'exitApp').mockReset().mockReturnValue();
  const modal = topModal();
  if (modal) fireEvent(modal, 'requestClose');
  else DeviceEventEmitter.emit('hardwareBackPress');
  return exitApp.mock.calls.length > 0 ? 'left' : 'stayed';
}
