import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { fakeLnd, getSats, mineAndScan, sendBitcoin } from '../../../test/bitcoin.ts';
import { approveResolution, proposeResolution, resolvePayment } from '../../../test/overdue-payments.ts';
import { advanceTime, createTestUser, testContext } from '../../../test/test-server.ts';
import { runWorkerAfter } from '../../../test/worker.ts';
import { pauseAfterRestore } from '../pauses/index.ts';

let user;
beforeEach(async () => {
  user = await createTestUser({ btcSats: 100_000 });
});

describe('Lightning payment', () => {
  /** Sends 1,000 sats with a fee of 3, which the recipient holds for 10 minutes. */
  async function prepareHeldPayment() {
    const invoice = await fakeLnd.createInvoice({ amountMsat: 1_000_000, feeMsat: 3000, outcome: 'hold' });
    const { id, externalRef: paymentHash } = await sendBitcoin(user, invoice, { maxFeeAmount: 10 });
    await runWorkerAfter({ minutes: 10 });
    return { id, paymentHash };
  }

  function deleteNodeRecords() {
    vi.spyOn(fakeLnd.gateway, 'findPayment').mockResolvedValue(null);
  }

  it.each(['settle', 'release'])('in flight rejects %s', async (action) => {
    const { id } = await prepareHeldPayment();

    await expect(proposeResolution(id, action)).rejects.toMatchObject({ code: 'rail_can_still_pay' });
  });

  it.each([
    { outcome: 'succeed', action: 'settle', expectedSats: 98_997 },
    { outcome: 'reject', action: 'release', expectedSats: 100_000 },
  ])('is booked once if the worker runs after a manual $action', async ({ outcome, action, expectedSats }) => {
    const { id, paymentHash } = await prepareHeldPayment();
    await fakeLnd.resolveHeldPayment(paymentHash, outcome);

    await resolvePayment(id, action);
    await runWorkerAfter({ minutes: 2 });

    expect(await getSats(user)).toBe(expectedSats);
  });

  it('cannot be released if the node is unreachable at the approval', async () => {
    const { id, paymentHash } = await prepareHeldPayment();
    await fakeLnd.resolveHeldPayment(paymentHash, 'reject');
    const proposal = await proposeResolution(id, 'release');

    await fakeLnd.setOnline(false);

    await expect(approveResolution(proposal)).rejects.toMatchObject({ code: 'rail_unreachable' });
  });

  it('that the node has lost cannot be released within 14 days', async () => {
    const { id } = await prepareHeldPayment();
    deleteNodeRecords();

    await advanceTime({ days: 13 });

    await expect(proposeResolution(id, 'release')).rejects.toMatchObject({ code: 'rail_can_still_pay' });
  });

  it('that the node has lost can be released after 14 days', async () => {
    const { id } = await prepareHeldPayment();
    deleteNodeRecords();
    await advanceTime({ days: 14 });

    await resolvePayment(id, 'release');

    expect(await getSats(user)).toBe(100_000);
  });

  it('that the node has lost is settled by its preimage, with no fee', async () => {
    const { id, paymentHash } = await prepareHeldPayment();
    await fakeLnd.resolveHeldPayment(paymentHash, 'succeed');
    const { preimage } = await fakeLnd.gateway.findPayment(paymentHash);
    deleteNodeRecords();

    await resolvePayment(id, 'settle', { preimage });

    expect(await user.api.getTransaction(id)).toMatchObject({ status: 'completed', feeAmount: 0, preimage });
  });

  it('that the node has lost is not settled by another preimage', async () => {
    const { id } = await prepareHeldPayment();
    deleteNodeRecords();

    const response = proposeResolution(id, 'settle', { preimage: 'ab'.repeat(32) });

    await expect(response).rejects.toMatchObject({ code: 'preimage_required' });
  });
});

describe('on-chain withdrawal', () => {
  // Confirms the change of earlier withdrawals, so that the node has a coin to spend.
  beforeEach(() => mineAndScan(2));

  async function prepareOverdueWithdrawal() {
    const address = fakeLnd.createAddress();
    const transaction = await sendBitcoin(user, address, { amount: 20_000, feeAmount: 846 });
    await advanceTime({ minutes: 90 });
    return { ...transaction, address };
  }

  async function prepareUnsignedWithdrawal() {
    vi.spyOn(fakeLnd.gateway, 'signWithdrawal').mockRejectedValueOnce(new Error('the wallet is locked'));
    return prepareOverdueWithdrawal();
  }

  it('cannot be released while its transaction can confirm', async () => {
    const { id } = await prepareOverdueWithdrawal();

    await expect(proposeResolution(id, 'release')).rejects.toMatchObject({ code: 'rail_can_still_pay' });
  });

  it('is booked once if the scan runs after a manual settlement', async () => {
    const { id } = await prepareOverdueWithdrawal();
    await fakeLnd.mineBlocks(2);

    await resolvePayment(id, 'settle');
    await mineAndScan(1);

    expect(await user.api.getTransaction(id)).toMatchObject({ status: 'completed', confirmationCount: 3 });
    expect(await getSats(user)).toBe(79_154);
  });

  it('can be released once a conflicting transaction has confirmed', async () => {
    const { id, txid } = await prepareOverdueWithdrawal();
    await fakeLnd.replaceTransaction(txid, []);
    await fakeLnd.mineBlocks(2);

    await resolvePayment(id, 'release');

    expect(await getSats(user)).toBe(100_000);
  });

  it('is never signed after a release', async () => {
    const { id, address } = await prepareUnsignedWithdrawal();

    await resolvePayment(id, 'release');
    await runWorkerAfter({ minutes: 2 });
    await mineAndScan(2);

    expect([await getSats(user), fakeLnd.getReceivedSats(address)]).toEqual([100_000, 0]);
  });

  it('that appears unsigned cannot be released after a restore', async () => {
    const { id } = await prepareUnsignedWithdrawal();
    onTestFinished(() => testContext.database.deleteFrom('pauses').execute());

    await pauseAfterRestore(testContext);

    await expect(proposeResolution(id, 'release')).rejects.toMatchObject({ code: 'rail_can_still_pay' });
  });

  it('cannot be released if it is signed after the proposal', async () => {
    const proposal = await proposeResolution((await prepareUnsignedWithdrawal()).id, 'release');

    await runWorkerAfter({ minutes: 2 });

    await expect(approveResolution(proposal)).rejects.toMatchObject({ code: 'rail_can_still_pay' });
  });
});
