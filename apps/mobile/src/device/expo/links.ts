import { Linking } from 'react-native';
import type { DeviceServices } from '../device-services.ts';
import { clearDenials } from './permissions.ts';

export const links: DeviceServices['links'] = {
  subscribe(listener) {
    void Linking.getInitialURL().then((url) => url && listener(url));
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
  openSettings() {
    clearDenials();
    return Linking.openSettings();
  },
  openUrl: (url) => Linking.openURL(url),
};
