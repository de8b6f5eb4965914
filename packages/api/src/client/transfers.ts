import type {
  Page,
  Recipient,
  RecipientLookupRequest,
  Transaction,
  TransferPreview,
  TransferPreviewRequest,
  TransferRequest,
  WalletSelector,
} from '../schemas/index.ts';
import type { SendRequest } from './send-request.ts';

export interface TransfersClient {
  lookUpRecipient: (body: RecipientLookupRequest) => Promise<Recipient>;
  listRecentRecipients: (query?: WalletSelector) => Promise<Page<Recipient>>;
  previewTransfer: (body: TransferPreviewRequest) => Promise<TransferPreview>;
  createTransfer: (body: TransferRequest) => Promise<Transaction>;
}

export function createTransfersClient(sendRequest: SendRequest): TransfersClient {
  return {
    lookUpRecipient: (body) => sendRequest('POST', '/recipients/lookup', { body }),
    listRecentRecipients: (query) => sendRequest('GET', '/recipients/recent', { query }),
    previewTransfer: (body) => sendRequest('POST', '/transfers/preview', { body }),
    createTransfer: (body) => sendRequest('POST', '/transfers', { body }),
  };
}
