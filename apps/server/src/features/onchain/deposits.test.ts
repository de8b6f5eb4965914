import { beforeEach, describe, expect, it, vi } from 'vitest';
import { createRecipient, fakeLnd, getSats, mineAndScan, sendBitcoin, sumPostings } from '../../../test/bitcoin.ts';
import { countConcurrentOutcomes } from '../../../test/requests.ts';
import { createTestUser, testContext } from '../../../test/test-server.ts';
import { runWorkerAfter } from '../../../test/worker.ts';
import { scanChain } from './scan-chain.ts';

let recipient, invoice, output;
beforeEach(async () => {
  ({ recipient, invoice } = await createRecipient({ rail: 'onchain' }));
  output = { address: invoice.address, amountSats: 50_000 };
});

async function sendDeposit(outputs = [output], options) {
  const txid = await fakeLnd.payAddresses(outputs, options);
  await scanChain(testContext);
  return txid;
}

async function listStatuses() {
  return (await recipient.api.listTransactions()).items.map((transaction) => transaction.status);
}

describe('confirmation', () => {
  it.each([
    [1, 0],
    [2, 50_000],
    [500, 50_000],
  ])('after %i blocks credits %i sats', async (blockCount, expectedSats) => {
    await fakeLnd.payAddresses([output]);

    await mineAndScan(blockCount);

    expect(await getSats(recipient)).toBe(expectedSats);
  });

  it('keeps the invoice open, with its progress, beyond its expiry', async () => {
    const txid = await sendDeposit();
    await fakeLnd.mineBlocks(1);

    await runWorkerAfter({ minutes: 20 });

    expect(await recipient.api.getInvoice(invoice.id)).toMatchObject({
      status: 'open',
      transaction: { status: 'pending', txid, confirmationCount: 1, requiredConfirmationCount: 2 },
    });
  });

  it('credits each output of one transaction to its own user', async () => {
    const other = await createRecipient({ rail: 'onchain' });
    await sendDeposit([output, output, { address: other.invoice.address, amountSats: 700 }]);

    await mineAndScan(2);

    expect([await getSats(recipient), await getSats(other.recipient)]).toEqual([100_000, 700]);
  });

  it('credits an address that is reused after its invoice has expired', async () => {
    await sendDeposit();
    await mineAndScan(2);
    await runWorkerAfter({ days: 1 });

    await sendDeposit();
    await mineAndScan(2);

    expect(await getSats(recipient)).toBe(100_000);
  });

  it('credits once when several workers scan together', async () => {
    await fakeLnd.payAddresses([output]);
    await fakeLnd.mineBlocks(2);

    expect(await countConcurrentOutcomes(5, () => scanChain(testContext))).toEqual({ ok: 5 });
    expect(await getSats(recipient)).toBe(50_000);
  });

  it('is not undone by a slower scan with an older snapshot', async () => {
    await sendDeposit();
    const oldTransactions = await fakeLnd.gateway.listChainTransactions(0);
    vi.spyOn(fakeLnd.gateway, 'listChainTransactions').mockImplementationOnce(async () => {
      await mineAndScan(2);
      return oldTransactions;
    });

    await scanChain(testContext);

    expect(await getSats(recipient)).toBe(50_000);
  });

  it.each([
    [99, 0],
    [100, 50_000],
  ])('of a coinbase output after %i blocks credits %i sats', async (blockCount, expectedSats) => {
    await sendDeposit([output], { isCoinbase: true });
    await mineAndScan(blockCount - 1);

    await mineAndScan(1);

    expect(await getSats(recipient)).toBe(expectedSats);
  });
});

describe('replacement', () => {
  it('shows only the replacement as pending', async () => {
    await fakeLnd.replaceTransaction(await sendDeposit(), [output]);

    await scanChain(testContext);

    expect(await listStatuses()).toEqual(['pending', 'failed']);
  });

  it('credits only the replacement', async () => {
    await fakeLnd.replaceTransaction(await sendDeposit(), [{ ...output, amountSats: 49_000 }]);

    await mineAndScan(2);

    expect(await getSats(recipient)).toBe(49_000);
  });

  it('fails a deposit whose replacement pays someone else', async () => {
    await fakeLnd.replaceTransaction(await sendDeposit(), []);

    await mineAndScan(2);

    expect(await listStatuses()).toEqual(['failed']);
  });

  it.each([
    [1, 'pending'],
    [2, 'completed'],
  ])('after %i blocks makes a deposit that was dropped as 14 days old %s', async (blockCount, status) => {
    await sendDeposit();
    await runWorkerAfter({ days: 14 });
    expect(await listStatuses()).toEqual(['failed']);

    await mineAndScan(blockCount);

    expect(await listStatuses()).toEqual([status]);
  });
});

describe('reorganization', () => {
  async function reverseDeposit({ spentSats }) {
    await sendDeposit();
    await mineAndScan(2);
    const payee = await createTestUser();
    if (spentSats > 0) {
      await sendBitcoin(recipient, payee.username, { amount: spentSats });
    }
    await fakeLnd.reorganizeBlocks(2);
    await scanChain(testContext);
    return { payee, transaction: (await recipient.api.getInvoice(invoice.id)).transaction };
  }

  it('restarts the count of a deposit that had one confirmation', async () => {
    await sendDeposit();
    await mineAndScan(1);

    await fakeLnd.reorganizeBlocks(1);
    await mineAndScan(1);

    expect(await getSats(recipient)).toBe(0);
  });

  it('does not credit a deposit again in its new block', async () => {
    await sendDeposit();
    await mineAndScan(2);

    await fakeLnd.reorganizeBlocks(2);
    await mineAndScan(2);

    expect(await getSats(recipient)).toBe(50_000);
  });

  it('debits a credited deposit that lost its confirmations', async () => {
    const { transaction } = await reverseDeposit({ spentSats: 0 });

    expect(transaction).toMatchObject({ status: 'failed', failureReason: 'deposit_reversed' });
    expect(await getSats(recipient)).toBe(0);
  });

  it('does not count the confirmations that the node reports for an orphaned block', async () => {
    await fakeLnd.payAddresses([output]);
    await fakeLnd.mineBlocks(2);

    await fakeLnd.reorganizeBlocks(2);
    await scanChain(testContext);

    expect(await listStatuses()).toEqual(['pending']);
  });

  it('leaves a deposit credited if the new block at its height contains it', async () => {
    await sendDeposit();
    await mineAndScan(2);
    const logError = vi.spyOn(testContext.logger, 'error');

    await fakeLnd.reorganizeBlocks(2, { keepsTransactions: true });
    await scanChain(testContext);

    expect(await getSats(recipient)).toBe(50_000);
    expect(logError).not.toHaveBeenCalled();
  });

  it('debits an orphaned deposit although the node cannot list its transactions', async () => {
    await sendDeposit();
    await mineAndScan(2);
    await fakeLnd.reorganizeBlocks(2);

    fakeLnd.injectFault('GetTransactions', 'reject');
    await runWorkerAfter({ seconds: 5 });

    expect(await getSats(recipient)).toBe(0);
  });

  it('posts what was already spent to the receivable account', async () => {
    const { transaction } = await reverseDeposit({ spentSats: 30_000 });

    expect(await sumPostings('receivable:BTC', transaction.id)).toBe(-30_000);
  });

  it('freezes the wallet', async () => {
    const { payee } = await reverseDeposit({ spentSats: 30_000 });

    const response = sendBitcoin(recipient, payee.username, { amount: 1 });

    await expect(response).rejects.toMatchObject({ status: 403, code: 'wallet_frozen' });
  });

  it('makes exactly the unspent part spendable when the deposit confirms again', async () => {
    const { payee } = await reverseDeposit({ spentSats: 30_000 });

    await mineAndScan(2);
    await sendBitcoin(recipient, payee.username, { amount: 20_000 });

    expect(await getSats(recipient)).toBe(0);
  });
});
