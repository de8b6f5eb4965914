import { render } from '@testing-library/react-native';
import { DeviceContext } from '../src/device/device-services.ts';
import { I18nProvider } from '../src/i18n/I18nProvider.tsx';
import { loadPreferencesStore, PreferencesContext } from '../src/state/preferences.ts';
import { createFakeDevice } from './fake-device.ts';

/** Renders a component of `ui/` without the rest of the app. Returns the fake device. */
export async function renderPrimitive(element, deviceOptions) {
  const device = createFakeDevice(deviceOptions);
  await render(
    <DeviceContext value={device.services}>
      <PreferencesContext value={await loadPreferencesStore(device.services.storage)}>
        <I18nProvider>{element}</I18nProvider>
      </PreferencesContext>
    </DeviceContext>,
  );
  return device;
}
