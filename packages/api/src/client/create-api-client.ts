import { createAccountClient, type AccountClient } from './account.ts';
import { type AtmsClient, createAtmsClient } from './atms.ts';
import { type AuthClient, createAuthClient } from './auth.ts';
import { type BanksClient, createBanksClient } from './banks.ts';
import { createBusinessesClient, type BusinessesClient } from './businesses.ts';
import { createChargesClient, type ChargesClient } from './charges.ts';
import { type ConversionsClient, createConversionsClient } from './conversions.ts';
import { createDevicesClient, type DevicesClient } from './devices.ts';
import { createInvoicesClient, type InvoicesClient } from './invoices.ts';
import { createKycClient, type KycClient } from './kyc.ts';
import { createRatesClient, type RatesClient } from './rates.ts';
import { createRecoveryClient, type RecoveryClient } from './recovery.ts';
import { createSalesClient, type SalesClient } from './sales.ts';
import { type ClientOptions, createRequestSender } from './send-request.ts';
import { createStatementsClient, type StatementsClient } from './statements.ts';
import { createTaxesClient, type TaxesClient } from './taxes.ts';
import { createTerminalsClient, type TerminalsClient } from './terminals.ts';
import { createTransactionsClient, type TransactionsClient } from './transactions.ts';
import { createTransfersClient, type TransfersClient } from './transfers.ts';
import { createTreasuryClient, type TreasuryClient } from './treasury.ts';
import { createUsersClient, type UsersClient } from './users.ts';
import { createWalletsClient, type WalletsClient } from './wallets.ts';

export type ApiClient = AccountClient &
  AtmsClient &
  AuthClient &
  BanksClient &
  BusinessesClient &
  ChargesClient &
  ConversionsClient &
  DevicesClient &
  InvoicesClient &
  KycClient &
  RatesClient &
  RecoveryClient &
  SalesClient &
  StatementsClient &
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
    ...createAccountClient(sendRequest),
    ...createAtmsClient(sendRequest),
    ...createAuthClient(sendRequest),
    ...createBanksClient(sendRequest),
    ...createBusinessesClient(sendRequest),
    ...createChargesClient(sendRequest),
    ...createConversionsClient(sendRequest),
    ...createDevicesClient(sendRequest),
    ...createInvoicesClient(sendRequest),
    ...createKycClient(sendRequest),
    ...createRatesClient(sendRequest),
    ...createRecoveryClient(sendRequest),
    ...createSalesClient(sendRequest),
    ...createStatementsClient(options),
    ...createTaxesClient(sendRequest),
    ...createTerminalsClient(sendRequest),
    ...createTransactionsClient(sendRequest),
    ...createTransfersClient(sendRequest),
    ...createTreasuryClient(sendRequest),
    ...createUsersClient(sendRequest),
    ...createWalletsClient(sendRequest),
  };
}
