import { createRequire } from 'node:module';
import path from 'node:path';
import { loadSync, type MethodDefinition } from '@grpc/proto-loader';
// `npm run generate:lnd-types` writes these modules, with the same options as `loadSync` below.
import type { ChainKitDefinition } from '../../../dist/lnd-types/chainrpc/ChainKit.ts';
import type { InvoicesDefinition } from '../../../dist/lnd-types/invoicesrpc/Invoices.ts';
import type { LightningDefinition } from '../../../dist/lnd-types/lnrpc/Lightning.ts';
import type { RouterDefinition } from '../../../dist/lnd-types/routerrpc/Router.ts';
import type { WalletKitDefinition } from '../../../dist/lnd-types/walletrpc/WalletKit.ts';

export type { MethodDefinition };
export type { Invoice, Invoice__Output as InvoiceMessage } from '../../../dist/lnd-types/lnrpc/Invoice.ts';
export type { Payment__Output as PaymentMessage } from '../../../dist/lnd-types/lnrpc/Payment.ts';
export type { Transaction__Output as TransactionMessage } from '../../../dist/lnd-types/lnrpc/Transaction.ts';

const require = createRequire(import.meta.url);

const definitions = loadSync(
  ['lightning.proto', 'router.proto', 'invoices.proto', 'walletkit.proto', 'chainkit.proto'],
  {
    includeDirs: [path.join(path.dirname(require.resolve('lightning')), 'grpc', 'protos')],
    longs: String,
    enums: String,
    defaults: true,
  },
);

export const LIGHTNING = definitions['lnrpc.Lightning'] as unknown as LightningDefinition;
export const ROUTER = definitions['routerrpc.Router'] as unknown as RouterDefinition;
export const INVOICES = definitions['invoicesrpc.Invoices'] as unknown as InvoicesDefinition;
export const CHAIN_KIT = definitions['chainrpc.ChainKit'] as unknown as ChainKitDefinition;
export const WALLET_KIT = definitions['walletrpc.WalletKit'] as unknown as WalletKitDefinition;
