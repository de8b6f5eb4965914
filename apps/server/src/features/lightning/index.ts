import type { BackgroundWork } from '../../jobs/background-work.ts';

export const LIGHTNING_WORK: BackgroundWork = {};
