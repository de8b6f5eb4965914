import { type ClientOptions, createRequestSender } from '../client/send-request.ts';
import { type AtmFleetClient, createAtmFleetClient } from './atms.ts';
import { type AuditClient, createAuditClient } from './audit.ts';
import { CONSOLE_API_PATH } from './common.ts';
import { createDeletionsClient, type DeletionsClient } from './deletions.ts';
import { createOperatorsClient, type OperatorsClient } from './operators.ts';
import { createOverduePaymentsClient, type OverduePaymentsClient } from './overdue-payments.ts';
import { createPartialInvoicesClient, type PartialInvoicesClient } from './partial-invoices.ts';
import { createPausesClient, type PausesClient } from './pauses.ts';
import { createReconciliationClient, type ReconciliationClient } from './reconciliation.ts';
import { createReviewsClient, type ReviewsClient } from './reviews.ts';
import { createSessionClient, type SessionClient } from './session.ts';
import { createTreasuryConsoleClient, type TreasuryConsoleClient } from './treasury.ts';
import { createUserSupportClient, type UserSupportClient } from './users.ts';

export type ConsoleClient = AtmFleetClient &
  AuditClient &
  DeletionsClient &
  OperatorsClient &
  OverduePaymentsClient &
  PartialInvoicesClient &
  PausesClient &
  ReconciliationClient &
  ReviewsClient &
  SessionClient &
  TreasuryConsoleClient &
  UserSupportClient;

/** `options.baseUrl` is the server's origin. The paths of the feature clients are relative to `CONSOLE_API_PATH`. */
export function createConsoleClient(options: ClientOptions): ConsoleClient {
  const sendRequest = createRequestSender({ ...options, baseUrl: options.baseUrl + CONSOLE_API_PATH });
  return {
    ...createAtmFleetClient(sendRequest),
    ...createAuditClient(sendRequest),
    ...createDeletionsClient(sendRequest),
    ...createOperatorsClient(sendRequest),
    ...createOverduePaymentsClient(sendRequest),
    ...createPartialInvoicesClient(sendRequest),
    ...createPausesClient(sendRequest),
    ...createReconciliationClient(sendRequest),
    ...createReviewsClient(sendRequest),
    ...createSessionClient(sendRequest),
    ...createTreasuryConsoleClient(sendRequest),
    ...createUserSupportClient(sendRequest),
  };
}
