import type { Lifecycle } from '@notebook/client';
import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

export const lifecycle: Lifecycle = {
  subscribe(listener) {
    let lastNetwork: string | undefined;
    const subscriptions = [
      // "Inactive" counts as background: the app switcher can kill the app from there.
      AppState.addEventListener('change', (state) =>
        listener(state === 'active' ? 'foreground' : 'background'),
      ),
      addNetworkStateListener(({ type, isConnected, isInternetReachable }) => {
        // Android also reports each change of bandwidth, which breaks no connection.
        const network = `${type} ${isConnected} ${isInternetReachable}`;
        if (network === lastNetwork) return;
        lastNetwork = network;
        listener(isConnected ? 'online' : 'offline');
      }),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
