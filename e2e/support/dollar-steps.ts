import { buildPaymentRequest } from './create-backend-driver.ts';

/** Opens an account with `outcome` at the fake bank, links it through the API, and returns it. */
export async function linkBankAccount(backend, user, outcome) {
  const account = await backend.callSimulator('POST', '/bank/accounts', {
    holderDocumentNumber: user.nationalId,
    outcome,
  });
  await user.api.linkBankAccount({ ...account, authorization: { pin: user.pin } });
  return account;
}

/** Creates a $100 code for the sample ATM Plaza Central through the API. */
export async function createCashCode(user, type) {
  const atm = (await user.api.listAtms()).items.find(({ name }) => name.startsWith('Plaza Central'));
  return user.api.createCashCode(buildPaymentRequest(user, { atmId: atm.id, type, usdCents: 10_000 }));
}

/** Presses the list row whose accessible name starts with `title`. */
export function pressRow(app, title) {
  return app.pressControl(new RegExp(`^${RegExp.escape(title)},`));
}
