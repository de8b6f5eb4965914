import { screen } from '@testing-library/react-native';
import {
  confirmTransfer,
  enterPin,
  enterTransfer,
  findBalance,
  findButton,
  pasteText,
  pressControl,
  scanCode,
} from '@wallet/mobile/test/app-driver.tsx';
import { backend, openApp } from './support/backend.ts';

async function confirmPayment(user) {
  await pressControl('Confirm and send');
  await enterPin(user.pin);
}

it('receives an external payment to the Lightning address as dollars', async () => {
  const user = await backend.createUser();
  const { lightningAddress } = await user.api.getWallet();
  await openApp(user);
  await pressControl('Receive');
  await pressControl('Receive bitcoin as: Bitcoin');
  await pressControl(/^Dollars, Converted/);
  await findButton('Receive bitcoin as: Dollars');

  await backend.callSimulator('POST', '/lnurl/payments', { address: lightningAddress, amountSats: 200_000 });

  await pressControl(/^You received \$100\.00/);
  expect(await screen.findByLabelText('Rate: 1 BTC = $50,000.00')).toBeOnTheScreen();
});

it('debits one cent for a 10-sat invoice of another user', async () => {
  const recipient = await backend.createUser();
  const { paymentRequest } = await recipient.api.createInvoice({ rail: 'lightning', amountSats: 10 });
  const user = await backend.createUser({ usdCents: 100 });
  await scanCode(await openApp(user), paymentRequest);

  await confirmPayment(user);

  await pressControl('Done');
  expect(await findBalance('USD', '$0.99')).toBeOnTheScreen();
});

it.each([
  { outcome: 'succeed', status: 'Completed', usdCents: 600 },
  { outcome: 'fail', status: 'Failed · money returned', usdCents: 1000 },
])(
  'leaves $usdCents cents after a payment to an address with outcome=$outcome',
  async ({ outcome, status, usdCents }) => {
    const user = await backend.createUser({ usdCents: 1000 });
    const { address } = await backend.callSimulator('POST', '/lnurl/pay-links', { outcome });
    await openApp(user);

    await confirmTransfer(address, '4');
    await enterPin(user.pin);

    await screen.findByLabelText(`Status: ${status}`);
    expect(await user.api.getWallet()).toMatchObject({ usdCents, btcSats: 0 });
  },
);

it.each([{ usdCents: 1003 }, { btcSats: 20_001 }])('sends all of %j to a Lightning address', async (balance) => {
  const user = await backend.createUser(balance);
  const { address } = await backend.callSimulator('POST', '/lnurl/pay-links', {});
  await scanCode(await openApp(user), address);

  await pressControl('Send all');
  await pressControl('Review');
  await confirmPayment(user);

  expect(await screen.findByText(`Sent to ${address}`)).toBeOnTheScreen();
});

it('delivers the exact amount of an on-chain request from dollars', async () => {
  const user = await backend.createUser({ usdCents: 5000 });
  await scanCode(await openApp(user), 'bitcoin:bcrt1qmqxfh7gs79z88rhesdeyhszt667n797943rquq?amount=0.00020001');

  await confirmPayment(user);

  await findButton('Done');
  const { items } = await user.api.listTransactions({ type: ['send'] });
  expect(items).toMatchObject([{ currency: 'USD', amount: 1001, counterAmount: 20_001 }]);
});

it('offers no payment when a service returns an invoice for another amount', async () => {
  const { address } = await backend.callSimulator('POST', '/lnurl/pay-links', { behavior: 'wrongAmount' });
  await openApp(await backend.createUser({ usdCents: 1000 }));

  await enterTransfer(address, '4');
  await pressControl('Review');

  expect(await screen.findByText(/asked for a different amount/)).toBeOnTheScreen();
  expect(screen.queryByText('Confirm and send')).toBeNull();
});

it('redeems an LNURL-withdraw code', async () => {
  const { lnurl } = await backend.callSimulator('POST', '/lnurl/withdraw-links', { maxSats: 5000 });
  const { device } = await openApp(await backend.createUser());
  await pasteText(device, lnurl);

  await pressControl('Receive this money');

  await screen.findByText('Paid to your Bitcoin balance');
  await pressControl('Done');
  expect(await findBalance('BTC', '5,000 sats')).toBeOnTheScreen();
});
