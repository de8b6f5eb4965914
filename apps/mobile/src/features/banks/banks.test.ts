import { screen, waitFor } from '@testing-library/react-native';
import { buildErrorResponse, stubRoute } from '../../../test/api-stub.ts';
import {
  doubleTapControl,
  enterPin,
  fillField,
  findButton,
  pressControl,
  pressKeys,
} from '../../../test/app-driver.tsx';
import { BANK_ACCOUNT } from '../../../test/dollar-transfer-stubs.ts';
import { buildPage, buildTransaction, PIN } from '../../../test/records.ts';
import { startApp } from '../../../test/start-app.ts';

async function submitAccountNumber(accountNumber) {
  const app = await startApp();
  await pressControl('Deposit');
  await pressControl('Link an account');
  await pressControl('Caja Torogoz');
  await fillField('Account number', accountNumber);
  await pressControl('Checking');
  await pressControl('Verify and link');
  return app;
}

async function enterWithdrawal(amountKeys) {
  await startApp();
  await pressControl('Withdraw');
  await pressControl('Banco del Volcán, Savings ••4821');
  await pressKeys(amountKeys);
}

async function submitRejectedWithdrawal() {
  const withdrawal = buildTransaction({ type: 'bankOut', rail: 'bank', status: 'pending' });
  const failure = { status: 'failed', failureReason: 'bank_account_closed' };
  stubRoute('POST', '/bank/transfers', ({ body }) => ({ ...withdrawal, id: body.id }));
  stubRoute('GET', '/transactions/:id', ({ params }) => ({ ...withdrawal, ...failure, id: params.id }));
  await enterWithdrawal('4');
  await pressControl('Review');
  await pressControl('Confirm withdrawal');
  await enterPin(PIN);
}

describe('linking', () => {
  it('explains an invalid number', async () => {
    await submitAccountNumber('123');

    expect(await screen.findByText('An account number has 8 to 20 digits.')).toBeOnTheScreen();
  });

  it('returns to a list that has the new account', async () => {
    stubRoute('POST', '/bank/accounts', ({ body }) => {
      const account = { ...BANK_ACCOUNT, bankName: body.bankName, accountType: body.accountType };
      stubRoute('GET', '/bank/accounts', () => buildPage([account]));
      return account;
    });
    await submitAccountNumber('0031004821');

    await enterPin(PIN);

    expect(await findButton('Caja Torogoz, Checking ••4821')).toBeOnTheScreen();
  });

  it('sends the number without its separators', async () => {
    const linkRoute = stubRoute('POST', '/bank/accounts', () => BANK_ACCOUNT);
    await submitAccountNumber('003-100 4821');

    await enterPin(PIN);

    await waitFor(() => expect(linkRoute.mock.lastCall?.[0].body.accountNumber).toBe('0031004821'));
  });

  it('keeps the typed number if the user declines to discard it', async () => {
    const { services } = await submitAccountNumber('123');
    services.alerts.requestConfirmation.mockResolvedValue(false);

    await pressControl('Back');

    expect(screen.getByLabelText('Account number')).toHaveDisplayValue('123');
  });

  it('keeps the typed number when the bank rejects it', async () => {
    stubRoute('POST', '/bank/accounts', () => buildErrorResponse('bank_holder_mismatch'));
    await submitAccountNumber('0031004821');

    await enterPin(PIN);

    await screen.findByText(/^The bank has no such account in your name/);
    expect(screen.getByLabelText('Account number')).toHaveDisplayValue('0031004821');
  });
});

it('removes an account from Profile', async () => {
  stubRoute('DELETE', `/bank/accounts/${BANK_ACCOUNT.id}`, () => {
    stubRoute('GET', '/bank/accounts', () => buildPage([]));
    return {};
  });
  await startApp();
  await pressControl('Profile');
  await pressControl('Linked banks, 1');

  await pressControl('Remove Banco del Volcán ••4821');

  expect(await screen.findByText('No linked banks')).toBeOnTheScreen();
});

describe('a withdrawal', () => {
  it('cannot be reviewed above the remaining limit', async () => {
    stubRoute('GET', '/limits/withdrawal', () => ({ limitCents: 100_000, remainingCents: 4000 }));

    await enterWithdrawal('41');

    await screen.findByText('Over the daily limit. $40.00 left today.');
    expect(await findButton('Review')).toBeDisabled();
  });

  it('takes the whole dollar balance with Max', async () => {
    await enterWithdrawal('');

    await pressControl('Max');
    await pressControl('Review');

    expect(await screen.findByLabelText('Total: $120.00')).toBeOnTheScreen();
  });

  it('is sent once after a double tap on Confirm', async () => {
    const withdrawal = buildTransaction({ type: 'bankOut', rail: 'bank' });
    const transferRoute = stubRoute('POST', '/bank/transfers', ({ body }) => ({ ...withdrawal, id: body.id }));
    stubRoute('GET', '/transactions/:id', ({ params }) => ({ ...withdrawal, id: params.id }));
    await enterWithdrawal('4');
    await pressControl('Review');

    await doubleTapControl('Confirm withdrawal');
    await enterPin(PIN);

    await screen.findByText('Confirmed by your bank');
    expect(transferRoute).toHaveBeenCalledTimes(1);
  });

  it.each(['withdrawal_limit_exceeded', 'insufficient_balance'])('returns to the amount after %s', async (code) => {
    stubRoute('POST', '/bank/transfers', () => buildErrorResponse(code));
    await enterWithdrawal('4');
    await pressControl('Review');
    await pressControl('Confirm withdrawal');
    await enterPin(PIN);

    await pressControl('Change amount');

    expect(await findButton('Review')).toBeEnabled();
  });

  it('shows the reason when the bank rejects it', async () => {
    await submitRejectedWithdrawal();

    expect(await screen.findByText(/^Your bank says this account is closed/)).toBeOnTheScreen();
    expect(screen.getByText('Back in your balance')).toBeOnTheScreen();
  });

  it('can be started again after a rejection', async () => {
    await submitRejectedWithdrawal();

    await pressControl('Other account');

    expect(await screen.findByText('To your bank')).toBeOnTheScreen();
  });
});
