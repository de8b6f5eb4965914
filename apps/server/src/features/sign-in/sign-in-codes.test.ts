import { generatePhone } from '@wallet/dev/sample-data/identity.ts';
import { expect, it, vi } from 'vitest';
import { countConcurrentOutcomes, receiveSignInCode } from '../../../test/requests.ts';
import { advanceTime, createTestClient, publicApi, testContext } from '../../../test/test-server.ts';

async function requestCode() {
  const phone = generatePhone();
  return { phone, code: await receiveSignInCode(phone) };
}

it('sends the code in the language of the request', async () => {
  const phone = generatePhone();

  await createTestClient(undefined, 'es').requestSignInCode({ phone });

  expect(testContext.fakes.sms.listMessages(phone)).toMatchObject([
    { text: expect.stringMatching(/^\d{6} es tu código/) },
  ]);
});

it('accepts the phone number and code as people type them', async () => {
  const code = await receiveSignInCode('+50370123456');

  const session = await publicApi.verifySignInCode({
    phone: '7012-3456',
    code: ` ${code.slice(0, 3)} ${code.slice(3)}`,
  });

  expect(session).toMatchObject({ role: 'user', token: expect.stringMatching(/^[\w-]{43}$/) });
});

it('accepts a code once among concurrent requests', async () => {
  const request = await requestCode();

  expect(await countConcurrentOutcomes(5, () => publicApi.verifySignInCode(request))).toMatchObject({ ok: 1 });
});

it('rejects another phone’s code', async () => {
  const [request, otherRequest] = [await requestCode(), await requestCode()];

  await expect(publicApi.verifySignInCode({ ...request, code: otherRequest.code })).rejects.toMatchObject({
    code: 'wrong_code',
  });
});

it('rejects a code after 5 minutes', async () => {
  const request = await requestCode();

  await advanceTime({ minutes: 5 });

  await expect(publicApi.verifySignInCode(request)).rejects.toMatchObject({ code: 'code_expired' });
});

it('rejects the correct code after 5 wrong attempts', async () => {
  const request = await requestCode();

  await countConcurrentOutcomes(5, () => publicApi.verifySignInCode({ ...request, code: 'wrong' }));

  await expect(publicApi.verifySignInCode(request)).rejects.toMatchObject({ code: 'code_expired' });
});

it('sends at most 5 codes to one phone in 15 minutes', async () => {
  const phone = generatePhone();

  expect(await countConcurrentOutcomes(8, () => publicApi.requestSignInCode({ phone }))).toEqual({
    ok: 5,
    rate_limited: 3,
  });
});

it('sends codes again when the window has passed', async () => {
  const phone = generatePhone();
  await countConcurrentOutcomes(6, () => publicApi.requestSignInCode({ phone }));

  await advanceTime({ minutes: 15 });

  expect(await receiveSignInCode(phone)).toHaveLength(6);
});

it('limits code requests from one IP address across phones', async () => {
  await advanceTime({ hours: 1 });
  testContext.config.hourlySignInLimitPerIp = 3;

  const counts = await countConcurrentOutcomes(5, () => publicApi.requestSignInCode({ phone: generatePhone() }));

  expect(counts).toEqual({ ok: 3, rate_limited: 2 });
});

it('responds 503 when the SMS gateway fails', async () => {
  vi.spyOn(testContext.fakes.sms, 'sendMessage').mockRejectedValueOnce(new Error('connection refused'));

  await expect(publicApi.requestSignInCode({ phone: generatePhone() })).rejects.toMatchObject({
    status: 503,
    code: 'sms_unavailable',
  });
});
