import { describe, expect, it } from 'vitest';
import { listRoutes } from '../../test/protected-routes.ts';
import { getField, listRequestFields, replaceField } from '../../test/request-fields.ts';
import { createUserWithRecords } from '../../test/sample-records.ts';
import { SAMPLE_REQUESTS } from '../../test/sample-requests.ts';
import { sendToRoute } from '../../test/send-to-route.ts';

/** The outcome for another user's id, where it is not 404. A pattern is the body of a successful response. */
const EXPECTED_OUTCOMES = {
  'GET /transactions query.cursor': /"items":\[\]/,
  'GET /tax/payments query.cursor': /"items":\[\]/,
  'GET /sales query.cursor': /"items":\[\]/,
  'GET /sales query.terminalId': /"items":\[\]/,
  'GET /sales query.cashierId': /"items":\[\]/,
  'GET /sales/summary query.terminalId': /^{"saleCount":0,/,
  'GET /sales/summary query.cashierId': /^{"saleCount":0,/,
  // A terminal that is not the caller's, whether or not it exists, is reported like one that was reassigned.
  'PUT /auth/session/terminal body.terminalId': 403,
  'POST /cashier/terminals/:id/accept params.id': 403,
  'DELETE /cashier/terminals/:id params.id': 403,
  // The refund of a dollar sale ignores the quote.
  'POST /refunds body.quoteId': /"rateUsdPerBtc":null/,
  // Machines belong to no user, and each has its own claim ids.
  'POST /cashcodes body.atmId': /"status":"active"/,
  'POST /atm/claims body.id': /"status":"claimed"/,
};

// Operators may see every user, so the console's routes have no foreign ids.
const routes = (await listRoutes())
  .filter(({ url }) => !url.startsWith('/console/') && !url.startsWith('/treasury/'))
  .map((route) => ({
    ...route,
    idPaths: listRequestFields(route)
      .filter(({ jsonSchema }) => jsonSchema.format === 'uuid')
      .map(({ path }) => path),
  }))
  .filter(({ idPaths }) => idPaths.length > 0);

// The other user's records are newer, so a cursor that worked would list the caller's records.
const caller = await createUserWithRecords();
const otherUser = await createUserWithRecords();

function readOtherUserRecords() {
  const { api, business, charge } = otherUser;
  return Promise.all([
    api.getWallet(),
    api.getWallet({ walletId: business.walletId }),
    api.listTransactions(),
    api.listBankAccounts(),
    api.listOpenCashCodes(),
    api.listDevices(),
    api.getBusiness(business.id),
    api.listTerminals(),
    api.getCashierStatus(),
    api.getCharge(charge.id),
  ]);
}

/** Builds the caller's valid request, with the other user's id at `path`. */
async function buildForeignRequest(routeName, path) {
  const buildRequest = SAMPLE_REQUESTS[routeName];
  // `body.id` is an idempotency key, so the other user's is one that a payment has used.
  const foreignId = path === 'body.id' ? otherUser.transfer.id : getField(await buildRequest(otherUser), path);
  expect(foreignId, `the sample request lacks ${path}`).toBeDefined();
  return replaceField({ token: caller.token, ...(await buildRequest(caller)) }, path, foreignId);
}

function getExpectedOutcome(routeName, path) {
  const outcome = EXPECTED_OUTCOMES[`${routeName} ${path}`] ?? (path === 'body.id' ? 409 : 404);
  return outcome instanceof RegExp ? expect.stringMatching(outcome) : outcome;
}

describe.each(routes.map((route) => [route.name, route]))('%s', (name, { idPaths, config }) => {
  it('accepts the caller’s own ids', async () => {
    // A request that changes a record gets a user whose records no other test needs.
    const isDestructive = !name.startsWith('GET') && /:id|\/atm\//.test(name);
    const user = isDestructive ? await createUserWithRecords() : caller;

    const response = await sendToRoute(name, { token: user.token, ...(await SAMPLE_REQUESTS[name](user)) });

    expect(response).toMatchObject({ status: 200, code: undefined });
  });

  const cashierPaths = config.roles.includes('cashier') ? idPaths.filter((path) => path === 'params.id') : [];

  it.each([
    ...idPaths.map((path) => ({ path, callerName: 'its caller', overrides: {} })),
    ...cashierPaths.map((path) => ({ path, callerName: 'a cashier', overrides: { token: caller.cashier.token } })),
  ])('gives $callerName no access through another user’s $path', async ({ path, overrides }) => {
    const request = { ...(await buildForeignRequest(name, path)), ...overrides };
    const otherUserRecords = await readOtherUserRecords();

    const { status, text } = await sendToRoute(name, request);

    expect(status === 200 ? text : status, text).toEqual(getExpectedOutcome(name, path));
    expect(await readOtherUserRecords()).toEqual(otherUserRecords);
  });
});
