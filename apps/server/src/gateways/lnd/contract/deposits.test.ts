import { expect, it } from 'vitest';
import { startLndNetwork } from '../../../../test/lnd-network.ts';

const network = await startLndNetwork();
const { gateway, waitForTransaction } = network;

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
