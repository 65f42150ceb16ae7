import type { Lifecycle } from '@notebook/client';
import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

export const lifecycle: Lifecycle = {
  subscribe(listener) {
    const subscriptions = [
      // "Inactive" counts as background: the app switcher can kill the app from there.
      AppState.addEventListener('change', (state) =>
        listener(state === 'active' ? 'foreground' : 'background'),
      ),
      addNetworkStateListener(({ isConnected }) => listener(isConnected ? 'online' : 'offline')),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
