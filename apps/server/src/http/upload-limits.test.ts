import { createApiClient } from '@wallet/api';
import { buildKycRequest } from '@wallet/dev/sample-data/identity.ts';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { startExtraServer } from '../../test/extra-server.ts';
import { signInWithCode } from '../../test/requests.ts';
import { waitUntil } from '../../test/wait-until.ts';
import { MAX_BUFFERED_UPLOAD_BYTES, PROGRESS_INTERVAL_MS } from './upload-limits.ts';

const MAX_BODY_BYTES = 15 * 1024 * 1024;
const HALF_BUFFER_BYTES = MAX_BUFFERED_UPLOAD_BYTES / 2;

/** Starts, for each of `bodySizes`, an upload from a new account that declares that size and sends nothing. */
async function startUploads(bodySizes) {
  const extraServer = await startExtraServer();
  const sockets = [];
  extraServer.server.server.on('connection', (socket) => sockets.push(socket));
  const uploads = await Array.fromAsync(bodySizes, async (bodyBytes) => {
    const { token } = await signInWithCode();
    return { ...extraServer.sendHeaders('/kyc', { token, bodyBytes }), token, bodyBytes };
  });
  await extraServer.waitForAdmissions(uploads.length);

  /** Sends all but the last byte of each body. */
  async function sendBodies() {
    const countReadBytes = () => sockets.reduce((sum, socket) => sum + socket.bytesRead, 0);
    const expectedBytes = uploads.reduce((sum, { bodyBytes }) => sum + bodyBytes - 1, countReadBytes());
    uploads.forEach(({ clientRequest, bodyBytes }) => clientRequest.write(Buffer.alloc(bodyBytes - 1, ' ')));
    await waitUntil(() => expect(countReadBytes()).toBe(expectedBytes));
  }
  return { ...extraServer, uploads, sendBodies };
}

async function bufferUploads(bodySizes) {
  const scenario = await startUploads(bodySizes);
  await scenario.sendBodies();
  return scenario;
}

function submitKyc(baseUrl, { token }) {
  return createApiClient({ baseUrl, token }).submitKyc(buildKycRequest());
}

it('accepts an upload while others have only declared their length', async () => {
  const { url } = await startUploads([HALF_BUFFER_BYTES, HALF_BUFFER_BYTES]);

  expect(await submitKyc(url, await signInWithCode())).toEqual({});
});

it('rejects an admitted upload whose bytes no longer fit', async () => {
  const { sendHeaders, waitForAdmissions, sendBodies } = await startUploads([HALF_BUFFER_BYTES, HALF_BUFFER_BYTES]);
  const { clientRequest, response } = sendHeaders('/kyc', { token: (await signInWithCode()).token, bodyBytes: 1000 });
  await waitForAdmissions(3);
  await sendBodies();

  clientRequest.end(' '.repeat(1000));

  expect((await response).statusCode).toBe(503);
});

it('rejects an upload above 15 MiB before its body arrives', async () => {
  const { sendHeaders } = await startExtraServer();

  const { response } = sendHeaders('/kyc', { token: (await signInWithCode()).token, bodyBytes: MAX_BODY_BYTES + 1 });

  expect((await response).statusCode).toBe(413);
});

it('rejects an upload before its body arrives if the buffer is full', async () => {
  const { sendHeaders } = await bufferUploads([HALF_BUFFER_BYTES, HALF_BUFFER_BYTES]);

  const { response } = sendHeaders('/kyc', { token: (await signInWithCode()).token, bodyBytes: 1000 });

  expect((await response).statusCode).toBe(503);
});

describe('while one account holds 15 MiB of the buffer', () => {
  it('rejects another upload from that account', async () => {
    const { url, uploads } = await bufferUploads([MAX_BODY_BYTES]);

    await expect(submitKyc(url, uploads[0])).rejects.toMatchObject({ status: 503 });
  });

  it('accepts an upload from another account', async () => {
    const { url } = await bufferUploads([MAX_BODY_BYTES]);

    expect(await submitKyc(url, await signInWithCode())).toEqual({});
  });
});

it('frees the buffer of an upload whose client disconnects', async () => {
  const { url, uploads } = await bufferUploads([HALF_BUFFER_BYTES, HALF_BUFFER_BYTES]);
  const session = await signInWithCode();

  uploads[0].clientRequest.destroy();

  expect(await waitUntil(() => submitKyc(url, session))).toEqual({});
});

it('disconnects an upload that makes no progress', async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => vi.useRealTimers());
  const { uploads } = await startUploads([1000]);

  vi.advanceTimersByTime(PROGRESS_INTERVAL_MS);

  expect(await uploads[0].response).toMatchObject({ code: 'ECONNRESET' });
});
