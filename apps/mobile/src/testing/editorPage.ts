import { act, screen } from '@testing-library/react-native';
import { injected } from './WebViewStandIn';

export const webView = () => screen.getByTestId('web-view', { includeHiddenElements: true });

const post = (type, data) =>
  act(() => webView().props.onMessage({ nativeEvent: { data: JSON.stringify({ type, data }) } }));

/** The app's messages to the editor. */
export const received = () =>
  injected.flatMap((script) => JSON.parse(/\.receive\((.*)\)$/.exec(script)?.[1] ?? '[]'));

/** As the editor, about the note that was opened last. */
export const say = (message) =>
  post('$$native_action', {
    actionId: 'send',
    args: [{ visit: received().findLast(({ type }) => type === 'open')?.visit, ...message }],
  });

export function loadEditorPage() {
  injected.splice(0);
  post('$$register_dom_imperative_handle_props', ['receive']);
  say({ type: 'ready' });
}
