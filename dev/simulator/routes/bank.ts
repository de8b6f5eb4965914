import { phoneSchema } from '@wallet/api/schemas';
import { MAX_AMOUNT } from '@wallet/domain';
import { getHolderDocumentNumber } from '@wallet/server/features/banks/index.ts';
import type { Server } from '@wallet/server/http/server.ts';
import { z } from 'zod';
import type { DevContext } from '../../dev-context.ts';
import { REJECTION_REASONS } from '../../fakes/bank/outcomes.ts';
import { ORDER_OUTCOMES } from '../../fakes/order-outcomes.ts';
import { getWalletId } from '../get-wallet-id.ts';

const MAX_LISTED_ACCOUNT_COUNT = 8;

const behaviorSchema = z.object({
  outcome: z.enum(ORDER_OUTCOMES).optional(),
  reason: z.enum(REJECTION_REASONS).optional(),
});

const accountRequestSchema = z.union([
  behaviorSchema.extend({ holderDocumentNumber: z.string() }),
  behaviorSchema.extend({ holderPhone: phoneSchema }),
]);

const statementEntrySchema = z.object({
  usdCents: z.int().min(-MAX_AMOUNT).max(MAX_AMOUNT),
  description: z.string().max(200).default('Account maintenance fee'),
});

export function registerBankRoutes(simulator: Server, context: DevContext): void {
  const { bank } = context.fakes;

  simulator.get('/bank', () => ({
    isAvailable: bank.server.isAvailable,
    balanceCents: bank.state.statement.getBalanceCents(),
    accounts: bank.state.accounts.slice(-MAX_LISTED_ACCOUNT_COUNT).reverse(),
  }));

  simulator.put('/bank', {
    schema: { body: z.object({ isAvailable: z.boolean() }) },
    handler: ({ body }) => {
      bank.server.isAvailable = body.isAvailable;
      return body;
    },
  });

  simulator.post('/bank/statement-entries', {
    schema: { body: statementEntrySchema },
    handler: async ({ body }) => {
      await bank.state.statement.addEntry(body);
      return {};
    },
  });

  simulator.post('/bank/accounts', {
    schema: { body: accountRequestSchema },
    handler: async ({ body }) => {
      const holderDocumentNumber =
        'holderPhone' in body
          ? await getHolderDocumentNumber(context, await getWalletId(context, body.holderPhone))
          : body.holderDocumentNumber;
      const account = await bank.openAccount({ ...behaviorSchema.parse(body), holderDocumentNumber });
      return { bankName: account.bankName, accountNumber: account.accountNumber, accountType: account.accountType };
    },
  });

  simulator.patch('/bank/accounts', {
    schema: { body: behaviorSchema.extend({ accountNumber: z.string() }) },
    handler: async ({ body: { accountNumber, ...behavior } }) => {
      await bank.setAccountBehavior(accountNumber, behavior);
      return {};
    },
  });
}
