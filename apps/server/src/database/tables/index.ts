import type { AuthTables } from './auth.ts';
import type { BitcoinTables } from './bitcoin.ts';
import type { BusinessTables } from './businesses.ts';
import type { ConsoleTables } from './console.ts';
import type { ConversionTables } from './conversions.ts';
import type { DollarTransferTables } from './dollar-transfers.ts';
import type { KycTables } from './kyc.ts';
import type { LedgerTables } from './ledger.ts';
import type { TreasuryTables } from './treasury.ts';
import type { UserTables } from './users.ts';

export type Tables = AuthTables &
  BitcoinTables &
  BusinessTables &
  ConsoleTables &
  ConversionTables &
  DollarTransferTables &
  KycTables &
  LedgerTables &
  TreasuryTables &
  UserTables;
