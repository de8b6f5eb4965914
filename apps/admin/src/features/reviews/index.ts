export { BusinessCasePage } from './BusinessCasePage.tsx';
export { KycCasePage } from './KycCasePage.tsx';
export { BusinessQueuePage, KycQueuePage, RecoveryQueuePage } from './queue-pages.tsx';
export { BUSINESS_QUEUE, KYC_QUEUE, RECOVERY_QUEUE } from './queues.ts';
export { RecoveryCasePage } from './RecoveryCasePage.tsx';
