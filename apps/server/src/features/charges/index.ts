import type { BackgroundWork } from '../../jobs/background-work.ts';
import { retryCancellations } from './cancel-charges.ts';

export { cancelNodeInvoices, expireTerminalCharges } from './cancel-charges.ts';
export { payCharge } from './pay-charge.ts';
export { findLightningCharge, requireDollarCharge } from './payable-charge.ts';
export { previewChargePayment } from './preview-charge-payment.ts';
export { registerChargeRoutes } from './routes.ts';

const CANCELLATION_INTERVAL_MS = 2000;

export const CHARGE_WORK: BackgroundWork = {
  scans: [{ intervalMs: CANCELLATION_INTERVAL_MS, runScan: retryCancellations }],
};
