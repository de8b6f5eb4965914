import { skipToken, useQuery } from '@tanstack/react-query';
import { hasErrorCode } from '@wallet/api';
import { useMachine } from '@xstate/react';
import { useEffect } from 'react';
import type { SnapshotFrom } from 'xstate';
import { getPollDelayMs, LONG_POLL_TIMEOUT_SECONDS } from '../../api/long-poll.ts';
import { useApi } from '../../api/use-api.ts';
import { useRefreshCashierStatus } from '../../session/cashier-mode.ts';
import { useRefreshLedger } from '../wallet/index.ts';
import { type ChargeEvent, chargeMachine } from './charge-machine.ts';
import { useStoredCharge } from './use-stored-charge.ts';

/** Runs `chargeMachine`, and sends it the server's updates. */
export function useChargeMachine(
  walletId: string | undefined,
  terminalId: string | undefined,
): [SnapshotFrom<typeof chargeMachine>, (event: ChargeEvent) => void] {
  const api = useApi();
  const refreshLedger = useRefreshLedger();
  const refreshCashierStatus = useRefreshCashierStatus();
  const [storedCharge, storeCharge] = useStoredCharge(terminalId);
  const [state, sendEvent] = useMachine(chargeMachine, {
    input: {
      createCharge: (request) => api.createCharge({ ...request, walletId }),
      cancelCharge: api.cancelCharge,
      charge: storedCharge,
    },
  });
  const { charge, error } = state.context;
  useEffect(() => storeCharge(charge?.status === 'open' ? charge : null), [charge, storeCharge]);

  const { data: polledCharge, error: pollError } = useQuery({
    queryKey: ['charge', charge?.id],
    queryFn: charge ? () => api.getCharge(charge.id, { timeoutSeconds: LONG_POLL_TIMEOUT_SECONDS }) : skipToken,
    refetchInterval: (query) => getPollDelayMs(query.state.data, query.state.status === 'error'),
    gcTime: 0,
  });
  useEffect(() => {
    if (polledCharge) {
      sendEvent({ type: 'update', charge: polledCharge });
    }
    if (polledCharge?.status === 'paid') {
      refreshLedger();
    }
  }, [polledCharge, refreshLedger, sendEvent]);

  const isAccessRevoked = hasErrorCode(pollError ?? error, 'terminal_suspended', 'terminal_removed');
  useEffect(() => {
    if (isAccessRevoked) {
      void refreshCashierStatus();
    }
  }, [isAccessRevoked, refreshCashierStatus]);

  return [state, sendEvent];
}
