import { randomBytes, randomUUID } from 'node:crypto';
import { Address } from '@scure/btc-signer';
import { REGTEST } from '@wallet/dev/fakes/lnd/raw-transactions.ts';
import { expect, it, onTestFinished } from 'vitest';
import { startLndNetwork } from '../../../../test/lnd-network.ts';

const network = await startLndNetwork();
const { gateway, waitForTransaction } = network;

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
