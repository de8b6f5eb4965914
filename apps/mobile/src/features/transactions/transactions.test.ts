import { screen } from '@testing-library/react-native';
import { stubRoute } from '../../../test/api-stub.ts';
import { pressControl } from '../../../test/app-driver.tsx';
import { buildPage, buildTransaction } from '../../../test/records.ts';
import { startApp } from '../../../test/start-app.ts';

/** Starts the app with one transaction in Home's recent activity. */
async function startWithTransaction(overrides) {
  const transaction = buildTransaction(overrides);
  stubRoute('GET', '/transactions', () => buildPage([transaction]));
  stubRoute('GET', '/transactions/:id', () => transaction);
  const app = await startApp();
  await screen.findByLabelText(/\$4\.00$/);
  return { ...app, transaction };
}

function openDetail() {
  return pressControl(/\$4\.00$/);
}

const ATM_WITHDRAWAL = { type: 'atmOut', rail: 'atm', counterparty: 'Plaza Central', counterpartyUsername: null };

it('names the ATM in the row of a cash withdrawal', async () => {
  await startWithTransaction(ATM_WITHDRAWAL);

  expect(screen.getByText('Plaza Central · 9:41 AM')).toBeOnTheScreen();
});

describe('the detail', () => {
  it('opens offline', async () => {
    const { device } = await startWithTransaction({ note: 'Pupusas' });
    device.setOnline(false);

    await openDetail();

    expect(await screen.findByLabelText('Note: Pupusas')).toBeOnTheScreen();
  });

  it('says where the money of an expired withdrawal is', async () => {
    await startWithTransaction({ ...ATM_WITHDRAWAL, status: 'expired' });

    await openDetail();

    expect(await screen.findByText('The money is back in your balance.')).toBeOnTheScreen();
  });

  it('puts the transaction id in an email to support', async () => {
    const { services, transaction } = await startWithTransaction();
    await openDetail();
    await pressControl('Get help');

    await pressControl(/^Email us/);

    expect(services.links.openUrl.mock.lastCall[0]).toBe(
      `mailto:support@example.com?subject=Help%20with%20transaction%20${transaction.id}`,
    );
  });
});

describe('a shared receipt', () => {
  it('has the complete transaction id', async () => {
    const { services, transaction } = await startWithTransaction();
    await openDetail();

    await pressControl('Share receipt');

    expect(services.documents.sharePdf.mock.lastCall[0].html).toContain(transaction.id);
  });

  it('states that a failed payment proves nothing', async () => {
    const { services } = await startWithTransaction({ status: 'failed' });
    await openDetail();

    await pressControl('Share receipt');

    expect(services.documents.sharePdf.mock.lastCall[0].html).toContain('This is not proof of payment.');
  });
});
