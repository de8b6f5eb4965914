import { DEV_CONFIG } from '@wallet/dev/dev-config.ts';
import { createCashier, createOwner } from './businesses.ts';
import { createTestAtm } from './dollar-transfers.ts';
import { createTestOperator } from './operators.ts';
import { signInWithCode } from './requests.ts';
import { createTestUser } from './test-server.ts';

/** Creates a bearer token for each role. */
export const TOKEN_FACTORIES = {
  anonymous: () => undefined,
  newUser: async () => (await signInWithCode()).token,
  lockedUser: async () => (await signInWithCode((await createTestUser()).phone)).token,
  user: async () => (await createTestUser()).token,
  cashier: async () => (await createCashier(await createOwner())).token,
  atm: async () => (await createTestAtm()).credential,
  treasury: () => DEV_CONFIG.treasuryApiKey,
  supportOperator: async () => (await createTestOperator('supportOperator')).token,
  treasuryOperator: async () => (await createTestOperator('treasuryOperator')).token,
  administrator: async () => (await createTestOperator('administrator')).token,
};
