import { createLndGatewayFromEnvironment, type LndGateway } from '@wallet/server/gateways/lnd/index.ts';
import type { FakeDependencies } from '../fake-dependencies.ts';

export interface FakeLnd {
  /** The production adapter, connected to this fake. */
  gateway: LndGateway;
  stop: () => Promise<void>;
}

export function startFakeLnd(_dependencies: FakeDependencies): Promise<FakeLnd> {
  return Promise.resolve({ gateway: createLndGatewayFromEnvironment({}), stop: () => Promise.resolve() });
}
