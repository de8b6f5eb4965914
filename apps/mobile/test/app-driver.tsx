import { fireEvent, render, screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { App } from '../src/App.tsx';
import { expectNamedControls } from './expect-named-controls.ts';

// Actions on the rendered `<App>`, shared by the phone tests and the acceptance checks.

export function storeSession(
  device,
  { token, userId, role = 'user', nextStep = 'home', biometricType, previousTerminalId, recoveryType },
) {
  const session = { token, userId, role, nextStep, biometricType, previousTerminalId, recoveryType };
  return device.services.secureStorage.setItem('session', JSON.stringify({ state: { session }, version: 0 }));
}

/** Passes the app lock if the stored session has one: by the phone's own check, by biometrics or with `pin`. */
export async function unlockApp(device, pin) {
  const session = JSON.parse(await device.services.secureStorage.getItem('session'))?.state.session;
  if (session?.role !== 'user' || session.nextStep !== 'home') {
    return;
  }
  if (!device.isOnline()) {
    await pressControl('Unlock with this phone');
  } else if (session.biometricType) {
    await waitFor(() => expect(device.services.biometrics.readToken).toHaveBeenCalled());
  } else {
    await pressKeys(pin, within(await screen.findByTestId('app-lock')));
  }
  await waitFor(() => expect(screen.queryAllByTestId('app-lock').length).toBe(0));
}

/** Starts the app on `device` and unlocks it, unless `pin` is absent. Returns a function that does both again. */
export async function launchApp(device, apiServices, pin) {
  const services = { ...device.services, ...apiServices };
  async function openApp() {
    await render(<App services={services} />);
    if (pin) {
      await unlockApp(device, pin);
    }
  }

  await openApp();
  return async function restartApp() {
    await screen.unmount();
    await openApp();
  };
}

export function findButton(name) {
  return screen.findByRole('button', { name });
}

const PRESS_INTERVAL_MS = 1000;
let touchTimeMs = 0;

/** Like userEvent, this ignores a control that cannot be touched, but it does not wait 130 ms for the release. */
function tapElement(element, delayMs) {
  touchTimeMs += delayMs;
  return fireEvent.press(element, { nativeEvent: { timestamp: touchTimeMs } });
}

async function findEnabledControl(name, container) {
  // A failed getBy query formats the whole tree, which is too slow to repeat at each poll.
  await waitFor(() => {
    const control = container.queryByLabelText(name);
    if (!control) {
      throw new Error(`no control has name=${name}`);
    }
    expect(control).toBeEnabled();
  });
  return container.getByLabelText(name);
}

/**
 * Waits until the control with the accessible `name` is enabled, and presses it. Also checks the names of all other
 * controls, so that every screen through which a test passes is checked.
 */
export async function pressControl(name, container = screen) {
  const control = await findEnabledControl(name, container);
  expectNamedControls();
  await tapElement(control, PRESS_INTERVAL_MS);
}

/** Presses the control `name` twice, with touches that are 100 ms apart. */
export async function doubleTapControl(name) {
  const control = await findEnabledControl(name, screen);
  await tapElement(control, PRESS_INTERVAL_MS);
  await tapElement(control, 100);
}

export async function pressControls(...names) {
  for (const name of names) {
    await pressControl(name);
  }
}

export async function pressKeys(keys, container = screen) {
  for (const key of keys) {
    await pressControl(key === '.' ? 'Decimal point' : key, container);
  }
}

export async function fillField(label, text) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

/** Opens the `DateField` with `label`, and selects `date`, which has the form `YYYY-MM-DD`. */
export async function pickDate(label, date) {
  await pressControl(new RegExp(`^${label}, `));
  await fireEvent.changeText(screen.getByLabelText('Date picker'), date);
}

export async function enterPin(pin) {
  await screen.findByLabelText('0 of 6 digits entered');
  const prompt = screen.queryByTestId('pin-prompt');
  await pressKeys(pin, prompt ? within(prompt) : screen);
}

export async function openScanner() {
  await pressControl('Scan');
  await pressControl('Turn on camera');
  await screen.findByText('Point the camera at a QR code');
}

export async function scanCode({ device }, text) {
  await openScanner();
  device.scanCode(text);
}

export async function pasteText({ services }, text) {
  await services.clipboard.writeText(text);
  await pressControl('Send');
  await pressControl('Paste');
}

export async function openLink({ device }, url) {
  await findButton('Send');
  device.openLink(url);
}

/** Goes from Home to the amount screen of a payment to `destination`, and types `amountKeys`. */
export async function enterTransfer(destination, amountKeys) {
  await pressControl('Send');
  await fillField(/^Name, /, destination);
  await pressControl('Continue');
  await pressKeys(amountKeys);
}

export async function confirmTransfer(destination, amountKeys) {
  await enterTransfer(destination, amountKeys);
  await pressControl('Review');
  await pressControl('Confirm and send');
}

export async function requestQuote(amountKeys) {
  await pressControl('Convert');
  await pressKeys(amountKeys);
  await pressControl('Review');
  await screen.findByText('Rate locked');
}

/** Waits until Home shows `text` in the tile of `currency`. */
export async function findBalance(currency, text) {
  return within(await screen.findByTestId(`balance-${currency}`)).findByText(text);
}
