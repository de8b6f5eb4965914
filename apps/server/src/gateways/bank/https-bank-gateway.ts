import { bankSchema } from '@wallet/api/schemas';
import { z } from 'zod';
import { createHttpsJsonClient, type HttpsClientConfig, notFoundSchema } from '../https-json-client.ts';
import { type BankGateway, type NetworkTransfer, networkTransferSchema, statementPageSchema } from './bank-gateway.ts';

const bankListSchema = z.object({ items: z.array(bankSchema) }).transform(({ items }) => items);
const verificationSchema = z.object({ isMatch: z.boolean() }).transform(({ isMatch }) => isMatch);

export function createHttpsBankGateway(config: HttpsClientConfig): BankGateway {
  const { sendRequest, close } = createHttpsJsonClient(config);
  return {
    listBanks: () => sendRequest({ method: 'GET', path: '/banks', responseSchemas: { 200: bankListSchema } }),
    verifyHolder: (query) =>
      sendRequest({
        method: 'POST',
        path: '/holder-verifications',
        body: query,
        responseSchemas: { 200: verificationSchema },
      }),
    submitTransfer: (order) =>
      sendRequest({ method: 'POST', path: '/transfers', body: order, responseSchemas: { 200: networkTransferSchema } }),
    findTransfer: (id) =>
      sendRequest<NetworkTransfer | null>({
        method: 'GET',
        path: `/transfers/${id}`,
        responseSchemas: { 200: networkTransferSchema, 404: notFoundSchema },
      }),
    listStatementEntries: (afterId) =>
      sendRequest({
        method: 'GET',
        path: afterId === null ? '/statement-entries' : `/statement-entries?afterId=${encodeURIComponent(afterId)}`,
        responseSchemas: {
          // A page that does not advance would be imported twice, or requested forever.
          200: statementPageSchema.refine(({ items, hasMore }) =>
            items.length === 0 ? !hasMore : items.every(({ id }) => id !== afterId),
          ),
        },
      }),
    close,
  };
}
