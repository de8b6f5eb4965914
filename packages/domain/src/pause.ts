import { RAILS } from './transaction.ts';

/** What an operator can pause. `internal` is in-app payments. */
export const PAUSABLE_FEATURES = [...RAILS, 'tax', 'conversion'] as const;
export type PausableFeature = (typeof PAUSABLE_FEATURES)[number];
