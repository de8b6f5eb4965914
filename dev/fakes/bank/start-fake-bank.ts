import { idParamsSchema } from '@wallet/api/schemas';
import { generateDigits } from '@wallet/server/crypto/secrets.ts';
import { type BankGateway, holderQuerySchema, transferOrderSchema } from '@wallet/server/gateways/bank/bank-gateway.ts';
import { createHttpsBankGateway } from '@wallet/server/gateways/bank/https-bank-gateway.ts';
import { ApiError } from '@wallet/server/http/api-error.ts';
import type { Server } from '@wallet/server/http/server.ts';
import { z } from 'zod';
import type { FakeDependencies } from '../fake-dependencies.ts';
import { applyConnectionOutcome, type FakeHttpsServer, startFakeHttpsServer } from '../start-fake-https-server.ts';
import { advanceTransfer, type BankState, type FakeBankAccount, findAccount, loadBankState } from './bank-state.ts';

/** Fictional banks. */
const BANK_NAMES = ['Banco Añil', 'Banco Costa Azul', 'Banco del Volcán', 'Banco Maquilishuat', 'Caja Torogoz'];

const ACCOUNT_DEFAULTS = {
  bankName: 'Banco del Volcán',
  accountType: 'savings',
  balanceCents: 10_000_000,
  outcome: 'complete',
  reason: 'accountClosed',
} as const;

type AccountBehavior = Partial<Pick<FakeBankAccount, 'outcome' | 'reason'>>;

export interface FakeBank {
  /** The production adapter, connected to this fake. */
  gateway: BankGateway;
  server: FakeHttpsServer;
  state: BankState;
  openAccount: (options: Partial<FakeBankAccount> & { holderDocumentNumber: string }) => Promise<FakeBankAccount>;
  /** Also applies the new behavior to the account's pending transfers. */
  setAccountBehavior: (accountNumber: string, behavior: AccountBehavior) => Promise<void>;
  stop: () => Promise<void>;
}

function registerNetworkRoutes(server: Server, state: BankState): void {
  server.get('/banks', () => ({ items: BANK_NAMES.map((name) => ({ name })) }));

  server.post('/holder-verifications', { schema: { body: holderQuerySchema } }, ({ body }) => {
    const documentNumber = findAccount(state, body)?.holderDocumentNumber;
    return { isMatch: documentNumber?.replace(/\D/g, '') === body.holderDocumentNumber.replace(/\D/g, '') };
  });

  server.post('/transfers', { schema: { body: transferOrderSchema } }, async ({ body: order }, reply) => {
    const outcome = findAccount(state, order)?.outcome;
    let transfer = state.transfers.find(({ id }) => id === order.id);
    if (!transfer && outcome !== 'dropRequest') {
      transfer = { ...order, status: 'pending' };
      state.transfers.push(transfer);
      await advanceTransfer(state, transfer);
      await state.saveChanges();
    }
    applyConnectionOutcome(reply, outcome);
    return transfer;
  });

  server.get('/transfers/:id', { schema: { params: idParamsSchema } }, ({ params }, reply) => {
    const transfer = state.transfers.findLast(({ id }) => id === params.id);
    return reply.status(transfer ? 200 : 404).send(transfer ?? {});
  });

  server.get('/statement-entries', {
    schema: { querystring: z.object({ afterId: z.string().optional() }) },
    handler: ({ query }) => state.statement.getPage(query.afterId),
  });
}

/** Starts a server that implements the contract in docs/banks.md. */
export async function startFakeBank(dependencies: Pick<FakeDependencies, 'stateStore' | 'clock'>): Promise<FakeBank> {
  const state = await loadBankState(dependencies);
  const server = await startFakeHttpsServer((httpsServer) => registerNetworkRoutes(httpsServer, state));
  const gateway = createHttpsBankGateway(server.clientConfig);

  return {
    gateway,
    server,
    state,
    async openAccount(options) {
      const account = { ...ACCOUNT_DEFAULTS, accountNumber: generateDigits(12), ...options };
      state.accounts.push(account);
      await state.saveChanges();
      return account;
    },
    async setAccountBehavior(accountNumber, behavior) {
      const account = state.accounts.find((candidate) => candidate.accountNumber === accountNumber);
      if (!account) {
        throw new ApiError('not_found', 'the fake bank has no account with that accountNumber');
      }
      Object.assign(account, behavior);
      const pendingTransfers = state.transfers.filter(({ status }) => status === 'pending');
      await Promise.all(pendingTransfers.map((transfer) => advanceTransfer(state, transfer)));
      await state.saveChanges();
    },
    async stop() {
      await gateway.close();
      await server.stop();
    },
  };
}
