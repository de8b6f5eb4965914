import { screen, waitFor } from '@testing-library/react-native';
import { buildErrorResponse, dropConnection, stubRoute } from '../../../test/api-stub.ts';
import { findButton, pressControl } from '../../../test/app-driver.tsx';
import { buildCashierStatus, startCashierApp, TERMINAL } from '../../../test/business-stubs.ts';
import { pollUntil } from '../../../test/polls.ts';
import { startApp } from '../../../test/start-app.ts';

const CASHIER_SESSION = { userId: 'user-id', role: 'cashier', nextStep: 'unlock' };
const LOCKED_SESSION = { ...CASHIER_SESSION, role: 'user' };

function setCashierStatus(overrides) {
  const status = buildCashierStatus(overrides);
  stubRoute('GET', '/cashier/status', () => status);
  return status;
}

beforeEach(() => {
  stubRoute('PUT', '/auth/session/terminal', () => CASHIER_SESSION);
  stubRoute('DELETE', '/auth/session/terminal', () => LOCKED_SESSION);
  stubRoute('GET', '/auth/session', () => LOCKED_SESSION);
});

it('never requests a wallet in cashier mode', async () => {
  const getWallet = stubRoute('GET', '/wallet', dropConnection);
  await startCashierApp();

  await pressControl('Menu');
  await pressControl('Today’s sales, $7.25');

  await findButton(/^Carlos R\./);
  expect(getWallet).not.toHaveBeenCalled();
});

it('erases the cached balances when a terminal is opened', async () => {
  const { device } = await startApp();
  await waitFor(() => expect(device.dumpStorage()).toContain('btcSats'));

  await pressControl(/^Open terminal/);

  await findButton('Charge');
  await waitFor(() => expect(device.dumpStorage()).toContain('currentTerminal'));
  expect(device.dumpStorage()).not.toContain('btcSats');
});

it('reopens in cashier mode', async () => {
  const { restartApp } = await startApp();
  await pressControl(/^Open terminal/);
  await findButton('Charge');

  await restartApp();

  expect(await screen.findByText('Counter · Sofía')).toBeOnTheScreen();
});

it('enters cashier mode after the response to Open terminal is lost', async () => {
  stubRoute('PUT', '/auth/session/terminal', () => {
    stubRoute('GET', '/wallet', () => buildErrorResponse('forbidden'));
    stubRoute('GET', '/auth/session', () => CASHIER_SESSION);
    return dropConnection();
  });
  await startApp();

  await pressControl(/^Open terminal/);

  await pollUntil(() => expect(screen.queryByRole('button', { name: 'Charge' })).toBeOnTheScreen());
});

it('requires the PIN for the cashier’s own wallet', async () => {
  await startCashierApp();
  await findButton('Charge');
  await pressControl('Menu');

  await pressControl('Open my own wallet');

  expect(await screen.findByLabelText('0 of 6 digits entered')).toBeOnTheScreen();
});

it('returns from the PIN screen to the terminal', async () => {
  await startApp({ session: { nextStep: 'unlock', previousTerminalId: TERMINAL.id } });

  await pressControl('Back to terminal');

  expect(await findButton('Charge')).toBeOnTheScreen();
});

it.each([
  ['This terminal is suspended', { access: 'suspended' }],
  ['This terminal is no longer yours', { access: 'removed', currentTerminal: null, terminals: [] }],
])('replaces the keypad with "%s"', async (title, status) => {
  await startCashierApp();
  await findButton('Charge');

  setCashierStatus(status);

  await screen.findByText(title);
  expect(screen.queryByLabelText('Charge')).toBeNull();
});

it('closes the list of sales when the terminal is suspended', async () => {
  await startCashierApp();
  await pressControl('Menu');
  await pressControl('Today’s sales, $7.25');

  setCashierStatus({ access: 'suspended' });

  expect(await screen.findByText('This terminal is suspended')).toBeOnTheScreen();
});

it('opens the terminal that the cashier picks from several', async () => {
  const patio = { ...TERMINAL, id: 'patio-id', name: 'Patio' };
  const terminals = [TERMINAL, patio];
  setCashierStatus({ access: 'unselected', currentTerminal: null, terminals });
  stubRoute('PUT', '/auth/session/terminal', ({ body }) => {
    setCashierStatus({ currentTerminal: terminals.find(({ id }) => id === body.terminalId), terminals });
    return CASHIER_SESSION;
  });
  await startCashierApp();

  await pressControl(/^Patio/);

  expect(await screen.findByText('Patio · Sofía')).toBeOnTheScreen();
});

it('marks the current terminal in Switch terminal', async () => {
  setCashierStatus({ terminals: [TERMINAL, { ...TERMINAL, id: 'patio-id', name: 'Patio' }] });
  await startCashierApp();
  await findButton('Charge');
  await pressControl('Menu');

  await pressControl('Switch terminal');

  expect(await findButton(/In use$/)).toHaveAccessibleName('Counter, La Ceiba, In use');
});

it('leaves a terminal', async () => {
  stubRoute('DELETE', '/cashier/terminals/terminal-id', () =>
    setCashierStatus({ access: 'unselected', currentTerminal: null, terminals: [] }),
  );
  await startCashierApp();
  await findButton('Charge');
  await pressControl('Menu');

  await pressControl('Leave this terminal');

  expect(await screen.findByText('You have no terminal')).toBeOnTheScreen();
});

it('offers Open terminal on Home after the invite is accepted', async () => {
  setCashierStatus({ terminals: [{ ...TERMINAL, status: 'invited' }] });
  stubRoute('POST', '/cashier/terminals/terminal-id/accept', () => setCashierStatus());
  await startApp();

  await pressControl('Accept');

  expect(await findButton('Open terminal, La Ceiba · Counter')).toBeOnTheScreen();
});
