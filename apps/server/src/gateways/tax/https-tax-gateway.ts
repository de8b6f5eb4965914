import { createHttpsJsonClient, type HttpsClientConfig, notFoundSchema } from '../https-json-client.ts';
import { type AuthorityPayment, authorityPaymentSchema, formStateSchema, type TaxGateway } from './tax-gateway.ts';

export function createHttpsTaxGateway(config: HttpsClientConfig): TaxGateway {
  const { sendRequest, close } = createHttpsJsonClient(config);
  return {
    lookUpForm: (query) =>
      sendRequest({ method: 'POST', path: '/form-lookups', body: query, responseSchemas: { 200: formStateSchema } }),
    submitPayment: (order) =>
      sendRequest({ method: 'POST', path: '/payments', body: order, responseSchemas: { 200: authorityPaymentSchema } }),
    findPayment: (id) =>
      sendRequest<AuthorityPayment | null>({
        method: 'GET',
        path: `/payments/${id}`,
        responseSchemas: { 200: authorityPaymentSchema, 404: notFoundSchema },
      }),
    close,
  };
}
