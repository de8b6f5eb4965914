import type { BackgroundWork } from '../../jobs/background-work.ts';

export const ONCHAIN_WORK: BackgroundWork = {};
