import { BITCOIN_NETWORKS, type BitcoinNetwork } from '@wallet/domain';
import { z } from 'zod';
import { binaryFileSchema, textFileSchema } from '../../config/variable-schemas.ts';
import { type ChainOperations, createChainOperations } from './chain.ts';
import { createLndConnection, type LndSettings } from './connection.ts';
import { createInvoiceOperations, type InvoiceOperations } from './invoices.ts';
import { createNodeOperations, type NodeOperations } from './node.ts';
import { createPaymentOperations, type PaymentOperations } from './payments.ts';
import { createWithdrawalOperations, type WithdrawalOperations } from './withdrawals.ts';

/** The environment variables of this gateway. */
export const LND_VARIABLES = {
  BITCOIN_NETWORK: z.enum(BITCOIN_NETWORKS),
  LND_ADDRESS: z.string().regex(/^[^\s/]+:\d+$/, 'must look like lnd.example.com:10009'),
  LND_TLS_CERT_FILE: textFileSchema,
  LND_MACAROON_FILE: binaryFileSchema,
};

/** Every method throws `bitcoin_unavailable` during an outage. */
export interface LndGateway
  extends NodeOperations, InvoiceOperations, PaymentOperations, ChainOperations, WithdrawalOperations {
  network: BitcoinNetwork;
  close: () => void;
}

/** Performs no I/O, so the server starts even if the node is down. */
export function createLndGateway(settings: LndSettings): LndGateway {
  const connection = createLndConnection(settings);
  return {
    network: settings.network,
    ...createNodeOperations(connection),
    ...createInvoiceOperations(connection),
    ...createPaymentOperations(connection),
    ...createChainOperations(connection),
    ...createWithdrawalOperations(connection),
    close: connection.close,
  };
}

export function createLndGatewayFromEnvironment(environment: z.infer<z.ZodObject<typeof LND_VARIABLES>>): LndGateway {
  return createLndGateway({
    address: environment.LND_ADDRESS,
    tlsCertificate: environment.LND_TLS_CERT_FILE,
    macaroon: environment.LND_MACAROON_FILE,
    network: environment.BITCOIN_NETWORK,
  });
}
