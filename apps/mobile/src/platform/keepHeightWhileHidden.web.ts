import type { View } from 'react-native';

const usualRowHeight = 100;

/**
 * A covered screen is `display: none`, where every `clientHeight` is 0. FlashList would conclude
 * that all of a list fits on the screen, and mount ten thousand rows.
 */
export function keepHeightWhileHidden(row: View): void {
  const element = row as unknown as HTMLElement;
  let height = usualRowHeight;
  Object.defineProperty(element, 'clientHeight', {
    configurable: true,
    get: () => (element.offsetParent ? (height = element.offsetHeight) : height),
  });
}
