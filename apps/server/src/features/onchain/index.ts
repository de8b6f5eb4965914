import type { BackgroundWork } from '../../jobs/background-work.ts';
import { reconcileNodeAssets } from '../bitcoin/index.ts';
import { WITHDRAWAL_PROCESSOR } from './process-withdrawal.ts';
import { scanChain } from './scan-chain.ts';

export { previewOnchainPayment } from './preview-onchain-payment.ts';
export { scanChain } from './scan-chain.ts';
export { sendOnchainPayment } from './send-onchain-payment.ts';

const CHAIN_SCAN_INTERVAL_MS = 5000;
const RECONCILIATION_INTERVAL_MS = 600_000;

export const ONCHAIN_WORK: BackgroundWork = {
  paymentProcessors: [WITHDRAWAL_PROCESSOR],
  scans: [
    { intervalMs: CHAIN_SCAN_INTERVAL_MS, runScan: scanChain },
    { intervalMs: RECONCILIATION_INTERVAL_MS, runScan: reconcileNodeAssets },
  ],
};
