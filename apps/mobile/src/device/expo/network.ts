import NetInfo from '@react-native-community/netinfo';
import type { DeviceServices } from '../device-services.ts';
import { lifecycle } from './lifecycle.ts';

export function createNetworkService(): DeviceServices['network'] {
  // The app's own requests show whether the server is reachable, so NetInfo need not poll a third party.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  // iOS sends no event for a change that occurs while the app is in the background.
  lifecycle.subscribe((appState) => {
    if (appState === 'active') {
      void NetInfo.refresh();
    }
  });
  return { subscribe: (listener) => NetInfo.addEventListener((state) => listener(state.isConnected !== false)) };
}
