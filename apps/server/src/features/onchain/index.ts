import type { BackgroundWork } from '../../jobs/background-work.ts';
import { WITHDRAWAL_PROCESSOR } from './process-withdrawal.ts';
import { scanChain } from './scan-chain.ts';

export { hasRequiredConfirmations } from './confirmations.ts';
export { inspectWithdrawal } from './inspect-withdrawal.ts';
export { previewOnchainPayment } from './preview-onchain-payment.ts';
export { recoverWithdrawals } from './recover-withdrawal.ts';
export { RESCAN_BLOCK_COUNT, scanChain } from './scan-chain.ts';
export { sendOnchainPayment } from './send-onchain-payment.ts';

const CHAIN_SCAN_INTERVAL_MS = 5000;

export const ONCHAIN_WORK: BackgroundWork = {
  paymentProcessors: [WITHDRAWAL_PROCESSOR],
  scans: [{ intervalMs: CHAIN_SCAN_INTERVAL_MS, runScan: scanChain }],
};
