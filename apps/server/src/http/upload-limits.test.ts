import { createApiClient } from '@wallet/api';
import { buildKycRequest } from '@wallet/dev/sample-data/identity.ts';
import { expect, it, onTestFinished, vi } from 'vitest';
import { startExtraServer } from '../../test/extra-server.ts';
import { signInWithCode } from '../../test/requests.ts';
import { waitUntil } from '../../test/wait-until.ts';
import { MAX_BUFFERED_UPLOAD_BYTES, PROGRESS_INTERVAL_MS } from './upload-limits.ts';

/** Starts two uploads that together reserve the whole buffer and send nothing. */
async function fillUploadBuffer() {
  const extra = await startExtraServer();
  const { token } = await signInWithCode();
  const uploads = [1, 2].map(() => extra.sendHeaders('/kyc', { token, bodyBytes: MAX_BUFFERED_UPLOAD_BYTES / 2 }));
  await extra.waitForAdmissions(2);
  return { ...extra, token, uploads };
}

it('refuses an upload above 15 MiB before its body arrives', async () => {
  const { sendHeaders } = await startExtraServer();
  const { token } = await signInWithCode();

  const { response } = sendHeaders('/kyc', { token, bodyBytes: 15 * 1024 * 1024 + 1 });

  expect((await response).statusCode).toBe(413);
});

it('refuses an upload before its body arrives if the buffer is full', async () => {
  const { sendHeaders, token } = await fillUploadBuffer();

  const { response } = sendHeaders('/kyc', { token, bodyBytes: 1000 });

  expect((await response).statusCode).toBe(503);
});

it('frees the buffer of an upload whose client disconnects', async () => {
  const { url, token, uploads } = await fillUploadBuffer();

  uploads[0].clientRequest.destroy();

  expect(await waitUntil(() => createApiClient({ baseUrl: url, token }).submitKyc(buildKycRequest()))).toEqual({});
});

it('disconnects an upload that makes no progress', async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => vi.useRealTimers());
  const { uploads } = await fillUploadBuffer();

  vi.advanceTimersByTime(PROGRESS_INTERVAL_MS);

  expect(await uploads[0].response).toMatchObject({ code: 'ECONNRESET' });
});
