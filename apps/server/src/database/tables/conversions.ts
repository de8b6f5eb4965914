import type { ConversionDirection } from '@wallet/domain';
import type { Generated } from 'kysely';

export interface ConversionTables {
  rateInputs: {
    id: Generated<number>;
    source: 'standingPrice' | 'trade' | 'confirmation';
    tradeId: string | null;
    centsPerBtc: number;
    isApplied: boolean;
    createdAt: Date;
  };
  quotes: {
    walletId: string;
    id: string;
    direction: ConversionDirection;
    inputAmount: number;
    outputAmount: number;
    centsPerBtc: number;
    status: 'open' | 'used' | 'expired';
    expiresAt: Date;
  };
}
