import { type AtmsClient, createAtmsClient } from './atms.ts';
import { type AuthClient, createAuthClient } from './auth.ts';
import { type BanksClient, createBanksClient } from './banks.ts';
import { createBusinessesClient, type BusinessesClient } from './businesses.ts';
import { createChargesClient, type ChargesClient } from './charges.ts';
import { type ConversionsClient, createConversionsClient } from './conversions.ts';
import { createInvoicesClient, type InvoicesClient } from './invoices.ts';
import { createKycClient, type KycClient } from './kyc.ts';
import { createRatesClient, type RatesClient } from './rates.ts';
import { createSalesClient, type SalesClient } from './sales.ts';
import { type ClientOptions, createRequestSender } from './send-request.ts';
import { createTaxesClient, type TaxesClient } from './taxes.ts';
import { createTerminalsClient, type TerminalsClient } from './terminals.ts';
import { createTransactionsClient, type TransactionsClient } from './transactions.ts';
import { createTransfersClient, type TransfersClient } from './transfers.ts';
import { createTreasuryClient, type TreasuryClient } from './treasury.ts';
import { createUsersClient, type UsersClient } from './users.ts';
import { createWalletsClient, type WalletsClient } from './wallets.ts';

export type ApiClient = AtmsClient &
  AuthClient &
  BanksClient &
  BusinessesClient &
  ChargesClient &
  ConversionsClient &
  InvoicesClient &
  KycClient &
  RatesClient &
  SalesClient &
  TaxesClient &
  TerminalsClient &
  TransactionsClient &
  TransfersClient &
  TreasuryClient &
  UsersClient &
  WalletsClient;

export function createApiClient(options: ClientOptions): ApiClient {
  const sendRequest = createRequestSender(options);
  return {
    ...createAtmsClient(sendRequest),
    ...createAuthClient(sendRequest),
    ...createBanksClient(sendRequest),
    ...createBusinessesClient(sendRequest),
    ...createChargesClient(sendRequest),
    ...createConversionsClient(sendRequest),
    ...createInvoicesClient(sendRequest),
    ...createKycClient(sendRequest),
    ...createRatesClient(sendRequest),
    ...createSalesClient(sendRequest),
    ...createTaxesClient(sendRequest),
    ...createTerminalsClient(sendRequest),
    ...createTransactionsClient(sendRequest),
    ...createTransfersClient(sendRequest),
    ...createTreasuryClient(sendRequest),
    ...createUsersClient(sendRequest),
    ...createWalletsClient(sendRequest),
  };
}
