import type { BackgroundWork } from '../../jobs/background-work.ts';
import { checkReceipts, sendNotifications } from './deliver-notifications.ts';

export { enqueueNotification } from './outbox.ts';
export { sendNotifications };

const SEND_INTERVAL_MS = 1000;
const RECEIPT_INTERVAL_MS = 60_000;

export const NOTIFICATION_WORK: BackgroundWork = {
  scans: [
    { intervalMs: SEND_INTERVAL_MS, runScan: sendNotifications },
    { intervalMs: RECEIPT_INTERVAL_MS, runScan: checkReceipts },
  ],
};
