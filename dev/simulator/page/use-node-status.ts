import { useResource } from './requests.ts';

interface NodeStatus {
  isOnline: boolean;
  blockHeight: number;
  unconfirmedTransactionCount: number;
  heldPaymentCount: number;
}

export function useNodeStatus(): NodeStatus | undefined {
  return useResource<NodeStatus>('/node');
}
