import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { promisify } from 'node:util';
import { decodePaymentRequest, generatePreimage } from '@wallet/dev/fakes/lnd/payment-requests.ts';
import { expect } from 'vitest';
import { createLndConnection } from '../src/gateways/lnd/connection.ts';
import { createLndGateway } from '../src/gateways/lnd/index.ts';
import { INVOICES, LIGHTNING, ROUTER } from '../src/gateways/lnd/protos.ts';
import { waitUntil } from './wait-until.ts';

function readSettings(prefix) {
  return {
    address: process.env[`${prefix}_ADDRESS`],
    tlsCertificate: readFileSync(process.env[`${prefix}_TLS_CERT_FILE`], 'utf8'),
    macaroon: readFileSync(process.env[`${prefix}_MACAROON_FILE`]),
    network: 'regtest',
  };
}

function createLightningControls(peer) {
  const preimagesByHash = new Map();

  function cancelInvoice(paymentHash) {
    return peer.callUnary(INVOICES.CancelInvoice, { paymentHash: Buffer.from(paymentHash, 'hex') });
  }

  return {
    async createInvoice({ amountMsat = 0, outcome }) {
      const { preimage, paymentHash } = generatePreimage();
      preimagesByHash.set(paymentHash, Buffer.from(preimage, 'hex'));
      const { paymentRequest } = await (outcome === 'hold'
        ? peer.callUnary(INVOICES.AddHoldInvoice, { hash: Buffer.from(paymentHash, 'hex'), valueMsat: amountMsat })
        : peer.callUnary(LIGHTNING.AddInvoice, { rPreimage: preimagesByHash.get(paymentHash), valueMsat: amountMsat }));
      if (outcome === 'reject') {
        await cancelInvoice(paymentHash);
      }
      return paymentRequest;
    },

    resolveHeldPayment: (paymentHash, outcome) =>
      outcome === 'reject'
        ? cancelInvoice(paymentHash)
        : waitUntil(() => peer.callUnary(INVOICES.SettleInvoice, { preimage: preimagesByHash.get(paymentHash) })),

    async payInvoice({ invoice, amountMsat }) {
      const request = { paymentRequest: invoice, amtMsat: amountMsat, feeLimitSat: 100, noInflightUpdates: true };
      const { status, failureReason } = await peer.readFirstMessage(ROUTER.SendPaymentV2, request, 30_000);
      if (status !== 'SUCCEEDED') {
        throw new Error(`the payment has failureReason=${failureReason}`);
      }
      return decodePaymentRequest(invoice).paymentHash;
    },
  };
}

/** Connects to the regtest nodes in the `CONTRACT_*` variables, with the controls of the fake that the contract uses. */
export function connectRealLnd() {
  const settings = readSettings('CONTRACT_LND');
  const gateway = createLndGateway(settings);
  const peer = createLndConnection(readSettings('CONTRACT_PEER'));

  async function runChainCommand(command, blockCount, heightIncrease) {
    const { blockHeight } = await gateway.requireSyncedNode();
    await promisify(execFile)(command, [String(blockCount)]);
    await waitUntil(async () => {
      expect(await gateway.requireSyncedNode()).toMatchObject({ blockHeight: blockHeight + heightIncrease });
    });
  }

  return {
    ...createLightningControls(peer),
    gateway,
    getSettings: () => settings,
    createAddress: async () => (await peer.callUnary(LIGHTNING.NewAddress, {})).address,

    async payAddresses(outputs) {
      const AddrToAmount = Object.fromEntries(outputs.map(({ address, amountSats }) => [address, amountSats]));
      return (await peer.callUnary(LIGHTNING.SendMany, { AddrToAmount, satPerVbyte: 5 })).txid;
    },

    mineBlocks: (blockCount) => runChainCommand(process.env.CONTRACT_MINE_COMMAND, blockCount, blockCount),
    reorganizeBlocks: (blockCount) => runChainCommand(process.env.CONTRACT_REORGANIZE_COMMAND, blockCount, 1),

    stop() {
      gateway.close();
      peer.close();
    },
  };
}
