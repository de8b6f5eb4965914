export { useBitcoinStatus } from './use-bitcoin-status.ts';
export { useOpenDestination } from './use-open-destination.ts';
export { usePasteText } from './use-paste-text.ts';
