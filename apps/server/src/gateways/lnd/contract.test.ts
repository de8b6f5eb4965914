import { hash, randomBytes, randomUUID } from 'node:crypto';
import { Address } from '@scure/btc-signer';
import { decodePaymentRequest } from '@wallet/dev/fakes/lnd/payment-requests.ts';
import { generateHash, REGTEST } from '@wallet/dev/fakes/lnd/raw-transactions.ts';
import { generateTlsCertificate } from '@wallet/dev/fakes/tls-certificate.ts';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';
import { connectRealLnd } from '../../../test/real-lnd.ts';
import { testContext } from '../../../test/test-server.ts';
import { waitUntil } from '../../../test/wait-until.ts';
import { createLndGateway } from './index.ts';

// What the ledger assumes about LND. It runs against the fake, or against real nodes as docs/bitcoin.md describes.
const network = process.env.CONTRACT_LND_ADDRESS ? connectRealLnd() : testContext.fakes.lnd;
const { gateway } = network;
afterAll(() => network.stop());

/** One hop with LND's default policy charges 1 sat plus 1 part per million. */
const ROUTED_INVOICE = { amountMsat: 1_000_000, feeMsat: 1001 };

describe('connection', () => {
  it.each([
    ['another network', async () => ({ network: 'mainnet' })],
    ['a wrong macaroon', async () => ({ macaroon: randomBytes(32) })],
    ['another certificate', async () => ({ tlsCertificate: (await generateTlsCertificate()).cert })],
  ])('is unavailable with %s', async (_name, buildOverrides) => {
    const otherGateway = createLndGateway({ ...network.getSettings(), ...(await buildOverrides()) });
    onTestFinished(otherGateway.close);

    await expect(otherGateway.createAddress()).rejects.toMatchObject({ code: 'bitcoin_unavailable' });
  });
});

describe('incoming payments', () => {
  function addInvoice(overrides) {
    return gateway.addInvoice({ amountMsat: 1_000_000n, memo: 'Café ☕', expirySeconds: 900, ...overrides });
  }

  it('signs an invoice with the key of the node', async () => {
    const { paymentRequest, paymentHash } = await addInvoice();

    expect(decodePaymentRequest(paymentRequest)).toMatchObject({
      paymentHash,
      amountMsat: 1_000_000n,
      description: 'Café ☕',
      payeePublicKey: (await gateway.requireSyncedNode()).publicKey,
    });
  });

  it('reports the millisatoshis that an invoice with no amount received', async () => {
    const { paymentRequest, paymentHash } = await addInvoice({ amountMsat: null });

    await network.payInvoice({ invoice: paymentRequest, amountMsat: 12_345 });

    await waitUntil(async () => {
      expect(await gateway.findInvoice(paymentHash)).toEqual({ paymentHash, status: 'settled', receivedMsat: 12_345n });
    });
  });

  it('finds no invoice for an unknown hash', async () => {
    expect(await gateway.findInvoice(generateHash())).toBeNull();
  });

  it('streams a settlement', async () => {
    const settlements = gateway.watchSettledInvoices(new AbortController().signal);
    const firstSettlement = settlements.next();
    const { paymentRequest, paymentHash } = await addInvoice();

    await network.payInvoice({ invoice: paymentRequest });

    expect((await firstSettlement).value).toEqual({ paymentHash, status: 'settled', receivedMsat: 1_000_000n });
    await settlements.return();
  });

  it('makes a canceled invoice unpayable', async () => {
    const { paymentRequest, paymentHash } = await addInvoice();

    await gateway.cancelInvoice(paymentHash);

    await expect(network.payInvoice({ invoice: paymentRequest })).rejects.toThrow();
  });

  it('accepts a repeated cancellation', async () => {
    const { paymentHash } = await addInvoice();
    await gateway.cancelInvoice(paymentHash);

    expect(await gateway.cancelInvoice(paymentHash)).toBe('canceled');
  });

  it('refuses to cancel a settled invoice', async () => {
    const paymentHash = await network.payInvoice({ invoice: (await addInvoice()).paymentRequest });

    expect(await gateway.cancelInvoice(paymentHash)).toBe('alreadySettled');
  });
});

describe('outgoing payments', () => {
  async function startPayment(invoiceOverrides, paymentOverrides) {
    const paymentRequest = await network.createInvoice({ ...ROUTED_INVOICE, ...invoiceOverrides });
    const payment = { paymentRequest, amountSats: null, feeLimitSats: 10, ...paymentOverrides };
    const { paymentHash } = await gateway.decodePaymentRequest(paymentRequest);
    return { payment, paymentHash, ...(await gateway.sendPayment(payment)) };
  }

  function waitForResult(paymentHash) {
    return waitUntil(async () => {
      const result = await gateway.findPayment(paymentHash);
      expect(result.status).not.toBe('pending');
      return result;
    });
  }

  it('decodes no malformed invoice', async () => {
    expect(await gateway.decodePaymentRequest('lnbcrt1malformed')).toBeNull();
  });

  it('probes the routing fee', async () => {
    expect(await gateway.probeFeeMsat(await network.createInvoice(ROUTED_INVOICE))).toBe(1001n);
  });

  it('reports the routing fee of a payment', async () => {
    const { paymentHash } = await startPayment();

    expect(await waitForResult(paymentHash)).toMatchObject({ status: 'succeeded', feeMsat: 1001n });
  });

  it('obtains the preimage of an invoice with no amount', async () => {
    const { paymentHash } = await startPayment({ amountMsat: 0 }, { amountSats: 1000 });

    const { preimage } = await waitForResult(paymentHash);

    expect(hash('sha256', Buffer.from(preimage, 'hex'))).toBe(paymentHash);
  });

  it.each([0, 1])('finds no route with a fee limit of %i sats', async (feeLimitSats) => {
    const { paymentHash } = await startPayment({}, { feeLimitSats });

    expect(await waitForResult(paymentHash)).toMatchObject({ status: 'failed', failure: 'noRoute' });
  });

  it('reports a canceled invoice as rejected by the recipient', async () => {
    const { paymentHash } = await startPayment({ outcome: 'reject' });

    expect(await waitForResult(paymentHash)).toMatchObject({ status: 'failed', failure: 'rejectedByRecipient' });
  });

  it('gives the retry of a failed payment another attempt id', async () => {
    const { payment, paymentHash } = await startPayment({}, { feeLimitSats: 0 });
    const { attemptId } = await waitForResult(paymentHash);

    await gateway.sendPayment(payment);

    expect((await waitForResult(paymentHash)).attemptId).not.toBe(attemptId);
  });

  it('does not report a duplicate of a successful payment as a rejection', async () => {
    const { payment, paymentHash } = await startPayment();
    await waitForResult(paymentHash);

    expect(await gateway.sendPayment(payment)).toEqual({ rejection: null });
  });

  it('keeps no record of a request that fails validation', async () => {
    const { rejection, paymentHash } = await startPayment({ amountMsat: 0 });

    expect(rejection).toContain('amount');
    expect(await gateway.findPayment(paymentHash)).toBeNull();
  });

  it.each([
    ['succeed', 'succeeded'],
    ['reject', 'failed'],
  ])('keeps a held payment pending after its stream ends, until the outcome %s', async (outcome, status) => {
    const { paymentHash } = await startPayment({ outcome: 'hold' });
    expect(await gateway.findPayment(paymentHash)).toEqual({ status: 'pending' });

    await network.resolveHeldPayment(paymentHash, outcome);

    expect(await waitForResult(paymentHash)).toMatchObject({ status });
  });
});

function waitForTransaction(isMatch) {
  return waitUntil(async () => {
    const { blockHeight } = await gateway.requireSyncedNode();
    const transaction = (await gateway.listChainTransactions(blockHeight - 1)).find(isMatch);
    expect(transaction).toBeDefined();
    return transaction;
  });
}

describe('deposits', () => {
  async function receiveDeposit() {
    const address = await gateway.createAddress();
    const txid = await network.payAddresses([{ address, amountSats: 50_000 }]);
    return { address, ...(await waitForTransaction((transaction) => transaction.txid === txid)) };
  }

  it('never repeats an unused address', async () => {
    expect(await gateway.createAddress()).not.toBe(await gateway.createAddress());
  });

  it('lists an unconfirmed deposit with no block', async () => {
    expect(await receiveDeposit()).toMatchObject({
      confirmationCount: 0,
      blockHash: null,
      isCoinbase: false,
      feeSats: 0,
    });
  });

  it('distinguishes its own output from the change of the payer', async () => {
    const { address, outputs } = await receiveDeposit();

    expect(outputs.filter((output) => output.isOwnAddress)).toMatchObject([{ address, amountSats: 50_000 }]);
  });

  it('counts the confirmations of a deposit at the start height', async () => {
    const { txid } = await receiveDeposit();

    await network.mineBlocks(2);

    expect(await waitForTransaction((transaction) => transaction.txid === txid)).toMatchObject({
      confirmationCount: 2,
    });
  });

  it('lists a deposit once, in its new block, after a reorganization that keeps it', async () => {
    const { txid } = await receiveDeposit();
    await network.mineBlocks(2);
    const { blockHash } = await waitForTransaction((transaction) => transaction.txid === txid);

    await network.reorganizeBlocks(2, { keepsTransactions: true });

    const records = (await gateway.listChainTransactions(0)).filter((transaction) => transaction.txid === txid);
    expect(records).toMatchObject([{ confirmationCount: 3, blockHash: expect.not.stringMatching(blockHash) }]);
  });

  it('counts a deposit among its assets', async () => {
    const { assetsSats: previousSats } = await gateway.getAssets();

    await receiveDeposit();

    expect((await gateway.getAssets()).assetsSats).toBe(previousSats + 50_000);
  });
});

describe('withdrawals', () => {
  async function signWithdrawal(overrides) {
    const request = {
      withdrawalId: randomUUID(),
      address: await network.createAddress(),
      amountSats: 20_000,
      satsPerKw: 500,
      ...overrides,
    };
    onTestFinished(() => gateway.releaseInputs(request.withdrawalId));
    return { ...request, ...(await gateway.signWithdrawal(request)) };
  }

  async function publishWithdrawal(overrides) {
    const withdrawal = await signWithdrawal(overrides);
    await gateway.publishTransaction(withdrawal.rawTransaction);
    return { withdrawal, transaction: await waitForTransaction(({ txid }) => txid === withdrawal.txid) };
  }

  it('signs with the estimated fee', async () => {
    const payout = { address: await network.createAddress(), amountSats: 20_000 };
    const { feeSats, satsPerKw } = await gateway.estimateChainFee({ ...payout, targetBlockCount: 6 });

    expect(await signWithdrawal({ ...payout, satsPerKw })).toMatchObject({ minerFeeSats: feeSats });
  });

  it('broadcasts nothing when it signs', async () => {
    const { txid } = await signWithdrawal();

    expect(await gateway.listChainTransactions(0)).not.toContainEqual(expect.objectContaining({ txid }));
  });

  it('gives two withdrawals different inputs', async () => {
    const first = await signWithdrawal();

    expect((await signWithdrawal()).inputs).not.toContain(first.inputs[0]);
  });

  it('deducts exactly the amount and fee of a broadcast withdrawal from its assets', async () => {
    const { assetsSats: previousSats } = await gateway.getAssets();

    const { withdrawal } = await publishWithdrawal();

    expect((await gateway.getAssets()).assetsSats).toBe(previousSats - 20_000 - withdrawal.minerFeeSats);
  });

  it('publishes the inputs and the fee that it reported at signing', async () => {
    const { withdrawal, transaction } = await publishWithdrawal();

    expect(transaction).toMatchObject({ inputs: withdrawal.inputs, feeSats: withdrawal.minerFeeSats });
  });

  it.each([
    [546, { type: 'pkh', hash: randomBytes(20) }],
    [540, { type: 'sh', hash: randomBytes(20) }],
    [294, { type: 'wpkh', hash: randomBytes(20) }],
    [330, { type: 'wsh', hash: randomBytes(32) }],
    [330, { type: 'tr', pubkey: Buffer.from('01'.padStart(64, '0'), 'hex') }],
  ])('pays the dust limit of %i sats to address type %#', async (amountSats, script) => {
    const address = Address(REGTEST).encode(script);

    const { transaction } = await publishWithdrawal({ address, amountSats });
    await network.mineBlocks(2);

    expect(transaction.outputs).toContainEqual(expect.objectContaining({ address, amountSats }));
  });

  it('accepts the same bytes again', async () => {
    const { withdrawal } = await publishWithdrawal();

    await expect(gateway.publishTransaction(withdrawal.rawTransaction)).resolves.toBeUndefined();
  });

  it('keeps listing a confirmed withdrawal that is published again', async () => {
    const { withdrawal } = await publishWithdrawal();
    await network.mineBlocks(1);

    await Promise.allSettled([gateway.publishTransaction(withdrawal.rawTransaction)]);

    expect(await waitForTransaction(({ txid }) => txid === withdrawal.txid)).toMatchObject({ confirmationCount: 1 });
  });

  it('bumps a fee within the budget, with a child that pays only the node', async () => {
    const { withdrawal } = await publishWithdrawal();

    await gateway.bumpFee(withdrawal.changeOutpoint, 1200);

    const child = await waitForTransaction(({ inputs }) => inputs.includes(withdrawal.changeOutpoint));
    await network.mineBlocks(2);
    expect(child).toMatchObject({ outputs: [{ isOwnAddress: true }] });
    expect(child.feeSats).toSatisfy((feeSats) => feeSats > 0 && feeSats <= 1200);
  });
});
