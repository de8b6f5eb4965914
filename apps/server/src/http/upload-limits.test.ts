import { createApiClient } from '@wallet/api';
import { buildKycRequest } from '@wallet/dev/sample-data/identity.ts';
import { expect, it, onTestFinished, vi } from 'vitest';
import { startExtraServer } from '../../test/extra-server.ts';
import { signInWithCode } from '../../test/requests.ts';
import { waitUntil } from '../../test/wait-until.ts';
import { MAX_BUFFERED_UPLOAD_BYTES, PROGRESS_INTERVAL_MS } from './upload-limits.ts';

const UPLOAD_BYTES = MAX_BUFFERED_UPLOAD_BYTES / 2;

/** Starts two uploads that together declare the size of the buffer, and send nothing. */
async function startUploads() {
  const extra = await startExtraServer();
  const { token } = await signInWithCode();
  const sockets = [];
  extra.server.server.on('connection', (socket) => sockets.push(socket));
  const uploads = [1, 2].map(() => extra.sendHeaders('/kyc', { token, bodyBytes: UPLOAD_BYTES }));
  await extra.waitForAdmissions(2);

  async function fillBuffer() {
    uploads.forEach(({ clientRequest }) => clientRequest.write(Buffer.alloc(UPLOAD_BYTES - 1, ' ')));
    await waitUntil(() => expect(sockets.filter((socket) => socket.bytesRead > UPLOAD_BYTES)).toHaveLength(2));
  }
  return { ...extra, token, uploads, fillBuffer };
}

async function fillUploadBuffer() {
  const scenario = await startUploads();
  await scenario.fillBuffer();
  return scenario;
}

it('accepts an upload while others have only declared their length', async () => {
  const { url, token } = await startUploads();

  expect(await createApiClient({ baseUrl: url, token }).submitKyc(buildKycRequest())).toEqual({});
});

it('refuses an admitted upload whose bytes no longer fit', async () => {
  const { sendHeaders, token, waitForAdmissions, fillBuffer } = await startUploads();
  const { clientRequest, response } = sendHeaders('/kyc', { token, bodyBytes: 1000 });
  await waitForAdmissions(3);
  await fillBuffer();

  clientRequest.end(' '.repeat(1000));

  expect((await response).statusCode).toBe(503);
});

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
  const { uploads } = await startUploads();

  vi.advanceTimersByTime(PROGRESS_INTERVAL_MS);

  expect(await uploads[0].response).toMatchObject({ code: 'ECONNRESET' });
});
