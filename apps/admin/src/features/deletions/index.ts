export { DeletionsPage } from './DeletionsPage.tsx';
export { OPEN_DELETIONS } from './queues.ts';
