import { createLndGateway, type LndGateway } from '@wallet/server/gateways/lnd/index.ts';
import type { FakeDependencies } from '../fake-dependencies.ts';
import { registerChainKitMethods } from './chain-kit-methods.ts';
import { type ChainControls, createChainControls } from './chain.ts';
import { fundNode } from './coins.ts';
import { createGrpcServer, type GrpcServer, type RpcRegistry } from './grpc-server.ts';
import { type IncomingPaymentControls, registerIncomingPayments } from './incoming-payments.ts';
import { addChannelBalance, loadNodeState, type NodeState } from './node-state.ts';
import { type OutgoingPaymentControls, registerOutgoingPayments } from './outgoing-payments.ts';
import { registerWalletKitMethods } from './wallet-kit-methods.ts';
import { DEFAULT_CONDITIONS, type NodeConditions, registerWalletMethods } from './wallet-methods.ts';

/** A regtest LND node, together with the chain and one outside wallet, which keep working while the node is offline. */
export interface FakeLnd
  extends Omit<GrpcServer, keyof RpcRegistry>, ChainControls, IncomingPaymentControls, OutgoingPaymentControls {
  /** The production adapter, connected to this fake. */
  gateway: LndGateway;
  conditions: NodeConditions;
  state: NodeState;
  /** Adds `changeSats`, which can be negative, with no invoice or payment. */
  changeChannelBalance: (changeSats: number) => Promise<void>;
  stop: () => Promise<void>;
}

export async function startFakeLnd(dependencies: FakeDependencies): Promise<FakeLnd> {
  const state = await loadNodeState(dependencies);
  const chain = createChainControls(state);
  if (chain.getBlockHeight() === 0) {
    await fundNode(state, chain);
  }

  const server = await createGrpcServer();
  const conditions = { ...DEFAULT_CONDITIONS };
  registerWalletMethods(server, state, conditions);
  registerWalletKitMethods(server, state);
  registerChainKitMethods(server, state);
  const incomingPayments = registerIncomingPayments(server, state);
  const outgoingPayments = registerOutgoingPayments(server, state);
  await server.setOnline(true);

  const gateway = createLndGateway(server.getSettings());
  return {
    ...server,
    ...chain,
    ...incomingPayments,
    ...outgoingPayments,
    gateway,
    conditions,
    state,
    changeChannelBalance: (changeSats) => addChannelBalance(state, changeSats * 1000),
    async stop() {
      gateway.close();
      await server.setOnline(false);
    },
  };
}
