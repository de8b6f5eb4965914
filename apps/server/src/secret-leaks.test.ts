import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { createApiClient } from '@wallet/api';
import { createConsoleClient } from '@wallet/api/console';
import { fundWallet } from '@wallet/dev/sample-data/funds.ts';
import { buildKycRequest } from '@wallet/dev/sample-data/identity.ts';
import { sql } from 'kysely';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { createTestAtm } from '../test/dollar-transfers.ts';
import { createTestOperator, getTotpCode, inviteOperator } from '../test/operators.ts';
import { buildPaymentRequest, buildTransferRequest } from '../test/requests.ts';
import { advanceTime, createTestUser, testContext } from '../test/test-server.ts';
import { createLogger } from './create-logger.ts';
import { createServer } from './create-server.ts';
import { runDueWork } from './create-worker.ts';
import { decideKyc } from './features/kyc/index.ts';

const PHONE = '+50371824936';
const kycRequest = buildKycRequest({ fullName: 'Ximena Portillo' });

/** The scenario adds each value that the server generates. */
const secrets = {
  pin: '738294',
  wrongPin: '647183',
  newPin: '592847',
  nationalId: kycRequest.nationalId,
  bankAccountNumber: '481516234299',
  operatorPassword: 'volcan-de-izalco-1770',
  treasuryKey: testContext.config.treasuryApiKey,
  signInCode: undefined,
  sessionToken: undefined,
  biometricToken: undefined,
  cashCode: undefined,
  atmCredential: undefined,
  activationToken: undefined,
  unusedActivationToken: undefined,
  totpSecret: undefined,
  operatorToken: undefined,
};

const outputs = { log: '', dump: '' };
const logger = createLogger('trace', { write: (line) => (outputs.log += line) });
const server = await createServer({ ...testContext, logger });
const baseUrl = await server.listen({ host: '127.0.0.1', port: 0 });
afterAll(() => server.close());

async function signUp() {
  const publicApi = createApiClient({ baseUrl });
  await publicApi.requestSignInCode({ phone: PHONE });
  const [code] = /\d{6}/.exec(testContext.fakes.sms.listMessages(PHONE)[0].text);
  secrets.sessionToken = (await publicApi.verifySignInCode({ phone: PHONE, code })).token;
  // A used code is deleted, so the dump gets an unused one. The log gets it in a refused request.
  await publicApi.requestSignInCode({ phone: PHONE });
  [secrets.signInCode] = /\d{6}/.exec(testContext.fakes.sms.listMessages(PHONE)[0].text);
  await expect(publicApi.verifySignInCode({ phone: '+50370000001', code: secrets.signInCode })).rejects.toThrow();

  const api = createApiClient({ baseUrl, token: secrets.sessionToken });
  await api.submitKyc(kycRequest);
  await api.setPin({ pin: secrets.pin });
  const { id } = await testContext.database.selectFrom('kycSubmissions').select('id').executeTakeFirstOrThrow();
  await decideKyc(testContext, id, { status: 'approved' });
  await fundWallet(testContext, (await api.getWallet()).id, { usdCents: 10_000 });
  secrets.biometricToken = (await api.enableBiometrics({ pin: secrets.pin })).biometricToken;
  return api;
}

async function moveMoney(api) {
  const authorization = { pin: secrets.pin };
  const { biometricToken, nationalId, bankAccountNumber: accountNumber } = secrets;
  await api.createTransfer(buildTransferRequest(await createTestUser(), { authorization: { biometricToken } }));

  const account = await testContext.fakes.bank.openAccount({ holderDocumentNumber: nationalId, accountNumber });
  const { id: bankAccountId } = await api.linkBankAccount({ ...account, authorization });
  await api.createBankTransfer(buildPaymentRequest({ bankAccountId, type: 'withdraw', usdCents: 100, authorization }));

  const atm = await createTestAtm();
  const request = buildPaymentRequest({ atmId: atm.id, type: 'withdraw', usdCents: 2000, authorization });
  secrets.cashCode = (await api.createCashCode(request)).code;
  secrets.atmCredential = atm.credential;
  await createApiClient({ baseUrl, token: atm.credential }).sendAtmHeartbeat({ cashAvailable: true });
  await createApiClient({ baseUrl, token: secrets.treasuryKey }).getInventory();
}

async function runWorkerThroughBankOutage() {
  for (const isAvailable of [false, true]) {
    testContext.fakes.bank.server.isAvailable = isAvailable;
    await runDueWork({ ...testContext, logger });
    await advanceTime({ seconds: 5 });
  }
}

/** PostgreSQL's error quotes the user's whole row. */
async function causeConstraintViolation(api) {
  await sql`alter table users add constraint failure check (false) not valid`.execute(testContext.database);
  await expect(api.changePin({ currentPin: secrets.pin, newPin: secrets.newPin })).rejects.toThrow();
  await sql`alter table users drop constraint failure`.execute(testContext.database);
}

async function sendRejectedRequests(api) {
  await expect(api.unlockSession({ pin: secrets.wrongPin })).rejects.toThrow();
  await expect(api.unlockSession({ pin: `${secrets.pin} ` })).rejects.toThrow();
  const headers = { authorization: `Bearer ${secrets.sessionToken}`, 'content-type': 'application/json' };
  await fetch(`${baseUrl}/auth/unlock`, { method: 'POST', headers, body: `{"pin":"${secrets.pin}",}` });
  await fetch(`${baseUrl}/${secrets.sessionToken}?pin=${secrets.pin}`);
}

async function activateAndSignInOperator() {
  const consoleApi = createConsoleClient({ baseUrl });
  const administrator = await createTestOperator('administrator');
  secrets.unusedActivationToken = (await inviteOperator(administrator)).activationToken;
  const { activationToken } = await inviteOperator(administrator);
  const { email, totpSecret } = await consoleApi.startActivation({ activationToken });
  const password = secrets.operatorPassword;
  await consoleApi.completeActivation({ activationToken, password, totpSecret, totpCode: getTotpCode({ totpSecret }) });
  await advanceTime({ seconds: 30 });
  const { token } = await consoleApi.signIn({ email, password, totpCode: getTotpCode({ totpSecret }) });
  Object.assign(secrets, { activationToken, totpSecret, operatorToken: token });
}

beforeAll(async () => {
  const api = await signUp();
  await moveMoney(api);
  await runWorkerThroughBankOutage();
  await causeConstraintViolation(api);
  await sendRejectedRequests(api);
  await api.changePin({ currentPin: secrets.pin, newPin: secrets.newPin });
  await activateAndSignInOperator();
  // The schema `dev` has the state of the fake bank, which production lacks.
  const dumpArguments = ['--exclude-schema=dev', testContext.databaseUrl];
  outputs.dump = (await promisify(execFile)('pg_dump', dumpArguments, { maxBuffer: Infinity })).stdout;
});

it.each([
  { outputName: 'log', expected: '"code":"wrong_pin"' },
  { outputName: 'log', expected: 'violates check constraint' },
  { outputName: 'log', expected: 'a payment attempt ended with an unknown outcome' },
  { outputName: 'dump', expected: 'Ximena Portillo' },
])('records $expected in the $outputName', ({ outputName, expected }) => {
  expect(outputs[outputName]).toContain(expected);
});

describe.each(['log', 'dump'])('the %s', (outputName) => {
  it.each(Object.keys(secrets))('contains no %s', (secretName) => {
    const secret = secrets[secretName];
    // The boundaries exclude chance matches of a short code inside a hash or a timestamp. A dump has bytea in hex.
    const textPattern = `(?<![\\w.]|"pid":)${RegExp.escape(secret)}(?!\\w)`;

    expect(
      new RegExp(`${textPattern}|${Buffer.from(secret).toString('hex')}`).exec(outputs[outputName])?.[0],
    ).toBeUndefined();
  });

  it.each([
    { encoding: 'hex', jpegSignature: 'ffd8ffdb0043' },
    { encoding: 'Base64', jpegSignature: '/9j/2wBD' },
  ])('contains no JPEG in $encoding', ({ encoding, jpegSignature }) => {
    expect(Buffer.from(kycRequest.selfie, 'base64').toString(encoding)).toContain(jpegSignature);
    expect(outputs[outputName].includes(jpegSignature)).toBe(false);
  });
});

it('logs no phone number or name', () => {
  expect(outputs.log).not.toMatch(/71824936|Ximena/);
});
