import { AppState } from 'react-native';
import type { DeviceServices } from '../device-services.ts';

export const lifecycle: DeviceServices['lifecycle'] = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  },
};
