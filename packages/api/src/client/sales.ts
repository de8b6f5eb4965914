import type {
  Page,
  Refund,
  RefundPreview,
  RefundPreviewRequest,
  RefundRequest,
  Sale,
  SaleDetail,
  SalesFilter,
  SalesQuery,
  SalesSummary,
} from '../schemas/index.ts';
import type { SendRequest } from './send-request.ts';

export interface SalesClient {
  listSales: (query?: SalesQuery) => Promise<Page<Sale>>;
  getSalesSummary: (query?: SalesFilter) => Promise<SalesSummary>;
  getSale: (id: string) => Promise<SaleDetail>;
  previewRefund: (body: RefundPreviewRequest) => Promise<RefundPreview>;
  createRefund: (body: RefundRequest) => Promise<Refund>;
}

export function createSalesClient(sendRequest: SendRequest): SalesClient {
  return {
    listSales: (query) => sendRequest('GET', '/sales', { query }),
    getSalesSummary: (query) => sendRequest('GET', '/sales/summary', { query }),
    getSale: (id) => sendRequest('GET', `/sales/${id}`),
    previewRefund: (body) => sendRequest('POST', '/refunds/preview', { body }),
    createRefund: (body) => sendRequest('POST', '/refunds', { body }),
  };
}
