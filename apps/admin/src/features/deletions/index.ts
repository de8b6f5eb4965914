export { DeletionsPage } from './DeletionsPage.tsx';
export { DELETION_QUEUES } from './queues.ts';
