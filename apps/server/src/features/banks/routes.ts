import {
  bankAccountRequestSchema,
  bankAccountSchema,
  bankSchema,
  bankTransferRequestSchema,
  buildPageSchema,
  emptyResponseSchema,
  idParamsSchema,
  transactionSchema,
  walletSelectorSchema,
} from '@wallet/api/schemas';
import { getSession } from '../../auth/access-control.ts';
import type { Context } from '../../context.ts';
import type { Server } from '../../http/server.ts';
import { listBankAccounts, removeBankAccount } from './bank-accounts.ts';
import { listBanks } from './bank-directory.ts';
import { createBankTransfer } from './create-bank-transfer.ts';
import { linkBankAccount } from './link-bank-account.ts';

export function registerBankRoutes(server: Server, context: Context): void {
  server.get('/banks', {
    config: { roles: ['user'] },
    schema: { summary: 'List the banks of the network', response: { 200: buildPageSchema(bankSchema) } },
    handler: async () => ({ items: await listBanks(context), nextCursor: null }),
  });

  server.get('/bank/accounts', {
    config: { roles: ['user'] },
    schema: {
      summary: 'List the linked bank accounts',
      querystring: walletSelectorSchema,
      response: { 200: buildPageSchema(bankAccountSchema) },
    },
    handler: async (request) => ({
      items: await listBankAccounts(context, getSession(request), request.query),
      nextCursor: null,
    }),
  });

  server.post('/bank/accounts', {
    config: { roles: ['user'] },
    schema: { summary: 'Link a bank account', body: bankAccountRequestSchema, response: { 200: bankAccountSchema } },
    handler: (request) => linkBankAccount(context, getSession(request), request.body),
  });

  server.delete('/bank/accounts/:id', {
    config: { roles: ['user'] },
    schema: { summary: 'Remove a bank account', params: idParamsSchema, response: { 200: emptyResponseSchema } },
    handler: async (request) => {
      await removeBankAccount(context, getSession(request), request.params.id);
      return {};
    },
  });

  server.post('/bank/transfers', {
    config: { roles: ['user'] },
    schema: {
      summary: 'Deposit from or withdraw to a bank account',
      body: bankTransferRequestSchema,
      response: { 200: transactionSchema },
    },
    handler: (request) => createBankTransfer(context, getSession(request), request.body),
  });
}
