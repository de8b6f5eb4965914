import { describe, expect, it } from 'vitest';
import { buildTransferRequest, countConcurrentOutcomes } from '../../test/requests.ts';
import { createTestUser } from '../../test/test-server.ts';

async function prepareTransfer() {
  const sender = await createTestUser({ usdCents: 1000 });
  const recipient = await createTestUser({ usdCents: 1000 });
  return { sender, recipient, request: buildTransferRequest(recipient) };
}

describe('a repeated id', () => {
  it('moves money once when it is sent 50 times at once', async () => {
    const { sender, request } = await prepareTransfer();

    const counts = await countConcurrentOutcomes(50, () => sender.api.createTransfer(request));

    expect(counts).toEqual({ ok: 50 });
    expect(await sender.api.getWallet()).toMatchObject({ usdCents: 900 });
  });

  it('returns the original transaction after the balance is spent', async () => {
    const { sender, request } = await prepareTransfer();
    const transaction = await sender.api.createTransfer({ ...request, amount: 1000 });

    expect(await sender.api.createTransfer({ ...request, amount: 1000 })).toEqual(transaction);
  });

  it('returns the original transaction under another kind of authorization', async () => {
    const { sender, request } = await prepareTransfer();
    const transaction = await sender.api.createTransfer(request);
    const authorization = await sender.api.enableBiometrics({ pin: sender.pin });

    expect(await sender.api.createTransfer({ ...request, authorization })).toEqual(transaction);
  });

  it('is a conflict with another amount', async () => {
    const { sender, request } = await prepareTransfer();
    await sender.api.createTransfer(request);

    await expect(sender.api.createTransfer({ ...request, amount: 101 })).rejects.toMatchObject({ status: 409 });
  });

  it('is a conflict from another user', async () => {
    const { sender, request } = await prepareTransfer();
    await sender.api.createTransfer(request);
    const otherUser = await createTestUser({ usdCents: 1000 });

    await expect(otherUser.api.createTransfer(request)).rejects.toMatchObject({ status: 409 });
  });

  it('is a conflict if an incoming transaction has it', async () => {
    const { sender, request } = await prepareTransfer();
    const [deposit] = (await sender.api.listTransactions()).items;

    await expect(sender.api.createTransfer({ ...request, id: deposit.id })).rejects.toMatchObject({ status: 409 });
  });

  it('is accepted after a rejected request', async () => {
    const { sender, request } = await prepareTransfer();
    await expect(sender.api.createTransfer({ ...request, amount: 5000 })).rejects.toMatchObject({ status: 422 });

    expect(await sender.api.createTransfer(request)).toMatchObject({ status: 'completed' });
  });
});

describe('resolving an id', () => {
  it('returns the transaction of an executed request', async () => {
    const { sender, request } = await prepareTransfer();
    const transaction = await sender.api.createTransfer(request);

    expect(await sender.api.resolveTransaction(request.id)).toEqual({ transaction });
  });

  it('returns null every time for a request that never arrived', async () => {
    const { sender, request } = await prepareTransfer();

    expect(await sender.api.resolveTransaction(request.id)).toEqual({ transaction: null });
    expect(await sender.api.resolveTransaction(request.id)).toEqual({ transaction: null });
  });

  it('makes a late request a conflict', async () => {
    const { sender, request } = await prepareTransfer();
    await sender.api.resolveTransaction(request.id);

    await expect(sender.api.createTransfer(request)).rejects.toMatchObject({ status: 409, code: 'transaction_void' });
  });

  it('agrees with the balance when it races the request', async () => {
    const { sender, recipient } = await prepareTransfer();
    const requests = Array.from({ length: 40 }, () => buildTransferRequest(recipient, { amount: 1 }));

    const transfers = Promise.allSettled(requests.map((request) => sender.api.createTransfer(request)));
    let executedCount = 0;
    for (const request of requests.toReversed()) {
      executedCount += (await sender.api.resolveTransaction(request.id)).transaction ? 1 : 0;
    }
    await transfers;

    expect(await sender.api.getWallet()).toMatchObject({ usdCents: 1000 - executedCount });
  });

  it('hides another user’s transaction', async () => {
    const { sender, recipient, request } = await prepareTransfer();
    await sender.api.createTransfer(request);

    await expect(recipient.api.resolveTransaction(request.id)).rejects.toMatchObject({ status: 404 });
  });
});
