export type BitcoinTables = Record<never, never>;
