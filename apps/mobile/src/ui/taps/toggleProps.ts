import type { KeyboardEvent } from 'react';
import { Platform, type Role } from 'react-native';

export function toggleProps(role: Role, on: boolean | undefined): object {
  if (on === undefined) return {};
  const state = { [stateAttribute(role)]: on };
  return Platform.OS === 'web' && role !== 'button' ? { ...state, onKeyDown: pressOnSpace } : state;
}

function stateAttribute(role: Role): string {
  if (role === 'checkbox' || role === 'radio' || role === 'switch') return 'aria-checked';
  if (role === 'tab' || role === 'option' || Platform.OS !== 'web') return 'aria-selected';
  return role === 'button' ? 'aria-pressed' : 'aria-current';
}

// react-native-web answers Space only on buttons.
function pressOnSpace(event: KeyboardEvent<HTMLElement>): void {
  if (event.key !== ' ') return;
  event.preventDefault();
  event.currentTarget.click();
}
