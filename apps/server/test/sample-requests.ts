import { randomUUID } from 'node:crypto';
import { buildKycRequest, generatePhone } from '@wallet/dev/sample-data/identity.ts';
import { NEW_PIN, PHOTO } from './accounts.ts';
import { BUSINESS_REQUEST } from './businesses.ts';
import { openBankAccount } from './dollar-transfers.ts';
import { prepareTransfer } from './either-balance.ts';
import { buildPaymentRequest, receiveSignInCode, signInWithCode } from './requests.ts';
import { issueTaxForm } from './sample-records.ts';
import { createTestUser, testContext } from './test-server.ts';

const selectWallet = ({ walletId }) => ({ query: { walletId } });

function createOutsideInvoice() {
  return testContext.fakes.lnd.createInvoice({ amountMsat: 1_000_000 });
}

/**
 * Builds a request that succeeds, for a user from `createUserWithRecords`. A request has that user's token unless it
 * states another. Each sets every id that its route accepts.
 */
export const SAMPLE_REQUESTS = {
  'GET /wallet': selectWallet,
  'GET /limits': selectWallet,
  'GET /limits/withdrawal': selectWallet,
  'GET /recipients/recent': selectWallet,
  'GET /bank/accounts': selectWallet,
  'GET /statement': selectWallet,
  'PATCH /wallet': ({ walletId }) => ({ body: { walletId, receiveAs: 'USD' } }),
  'GET /transactions': ({ walletId, transfer }) => ({ query: { walletId, cursor: transfer.id } }),
  'GET /transactions/:id': ({ transfer }) => ({ params: { id: transfer.id } }),
  'POST /transactions/:id/resolve': ({ transfer }) => ({ params: { id: transfer.id } }),
  'POST /devices/:id/revoke': ({ device, pin }) => ({ params: { id: device.id }, body: { authorization: { pin } } }),

  'POST /recipients/lookup': ({ walletId, counterparty }) => ({ body: { walletId, destination: counterparty.phone } }),
  'POST /transfers/preview': ({ walletId, counterparty }) => ({
    body: { walletId, destination: counterparty.username, currency: 'USD', amount: 100 },
  }),
  'POST /transfers': async (user) => ({
    body: await prepareTransfer(user, await createOutsideInvoice(), { walletId: user.walletId }),
  }),
  'POST /quotes': ({ walletId }) => ({ body: { walletId, direction: 'usdToBtc', inputAmount: 100 } }),
  'POST /quotes/fixed-output': ({ walletId }) => ({ body: { walletId, direction: 'btcToUsd', outputAmount: 100 } }),
  'POST /conversions': async ({ api, walletId }) => {
    const quote = await api.createQuote({ direction: 'usdToBtc', inputAmount: 100 });
    return { body: buildPaymentRequest({ walletId, quoteId: quote.id }) };
  },
  'POST /invoices': ({ walletId }) => ({ body: { walletId, rail: 'lightning', amountSats: 1000 } }),
  'GET /invoices/:id': ({ charge }) => ({ params: { id: charge.id } }),
  'POST /invoices/:id/cancel': ({ charge }) => ({ params: { id: charge.id } }),

  'POST /bank/accounts': async (user) => {
    const { bankName, accountNumber, accountType } = await openBankAccount(user);
    return {
      body: { walletId: user.walletId, bankName, accountNumber, accountType, authorization: { pin: user.pin } },
    };
  },
  'DELETE /bank/accounts/:id': ({ bankAccount }) => ({ params: { id: bankAccount.id } }),
  'POST /bank/transfers': ({ walletId, bankAccount }) => ({
    body: buildPaymentRequest({ walletId, bankAccountId: bankAccount.id, type: 'deposit', usdCents: 100 }),
  }),
  'POST /cashcodes': ({ walletId, atm }) => ({
    body: buildPaymentRequest({ walletId, atmId: atm.id, type: 'withdraw', usdCents: 2000 }),
  }),
  'GET /cashcodes/:id': ({ cashCode }) => ({ params: { id: cashCode.id } }),
  'POST /cashcodes/:id/cancel': ({ cashCode }) => ({ params: { id: cashCode.id } }),
  'POST /atm/claims': ({ atm, phone, cashCode }) => ({
    token: atm.credential,
    body: { id: randomUUID(), phone, code: cashCode.code },
  }),
  'PUT /atm/claims/:id/report': ({ atm, claim }) => ({
    token: atm.credential,
    params: { id: claim.id },
    body: { usdCents: 2000 },
  }),

  'GET /businesses/:id': ({ business }) => ({ params: { id: business.id } }),
  'PATCH /businesses/:id': ({ business }) => ({ params: { id: business.id }, body: { tradeName: 'El Faro' } }),
  'GET /businesses/:id/verification': ({ business }) => ({ params: { id: business.id } }),
  'POST /businesses/:id/verification': ({ business }) => ({
    params: { id: business.id },
    body: { documentPhoto: PHOTO },
  }),
  'PATCH /terminals/:id': ({ cashier }) => ({ params: { id: cashier.terminalId }, body: { name: 'Bar' } }),
  'PUT /auth/session/terminal': ({ cashier }) => ({ token: cashier.token, body: { terminalId: cashier.terminalId } }),
  'POST /cashier/terminals/:id/accept': ({ invite }) => ({ params: { id: invite.id } }),
  'DELETE /cashier/terminals/:id': ({ invite }) => ({ params: { id: invite.id } }),
  'GET /sales': ({ cashier, saleId }) => ({
    query: { terminalId: cashier.terminalId, cashierId: cashier.userId, cursor: saleId },
  }),
  'GET /sales/summary': ({ cashier }) => ({ query: { terminalId: cashier.terminalId, cashierId: cashier.userId } }),
  'GET /sales/:id': ({ saleId }) => ({ params: { id: saleId } }),
  'POST /refunds/preview': ({ saleId }) => ({ body: { saleId, usdCents: 100 } }),
  'POST /refunds': async ({ api, business, saleId }) => {
    const quote = await api.createQuote({ walletId: business.walletId, direction: 'usdToBtc', inputAmount: 100 });
    return { body: buildPaymentRequest({ saleId, usdCents: 100, quoteId: quote.id }) };
  },
  'POST /tax/lookup': async (user) => ({ body: await issueTaxForm(user) }),
  'POST /tax/payments': async (user) => {
    const { walletId } = user.business;
    const quote = await user.api.createFixedOutputQuote({ walletId, direction: 'btcToUsd', outputAmount: 500 });
    return { body: buildPaymentRequest({ ...(await issueTaxForm(user)), currency: 'BTC', quoteId: quote.id }) };
  },
  'GET /tax/payments': ({ taxPayment }) => ({ query: { cursor: taxPayment.id } }),
  'GET /tax/payments/:id': ({ taxPayment }) => ({ params: { id: taxPayment.id } }),

  'POST /auth/verify': async () => {
    const phone = generatePhone();
    return { body: { phone, code: await receiveSignInCode(phone) } };
  },
  'PUT /auth/pin': async () => {
    const { token, pin } = await createTestUser();
    return { token, body: { currentPin: pin, newPin: NEW_PIN } };
  },
  'POST /kyc': async () => ({ token: (await signInWithCode()).token, body: buildKycRequest() }),
  'POST /recovery': async ({ nationalId }) => ({
    token: (await signInWithCode()).token,
    body: { type: 'lostPhone', nationalId, idPhoto: PHOTO, selfie: PHOTO },
  }),
  'POST /recovery/cancel-sign-up': async () => {
    const { token, pin } = await createTestUser({ kycStatus: 'rejected' });
    return { token, body: { authorization: { pin } } };
  },
  'POST /businesses': async () => ({ token: (await createTestUser()).token, body: BUSINESS_REQUEST }),
  'GET /.well-known/lnurlp/:name/callback': ({ username }) => ({ params: { name: username }, query: { amount: 1000 } }),
};
