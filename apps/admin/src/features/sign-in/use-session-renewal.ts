import { useWindowEvent } from '@mantine/hooks';
import { useQuery } from '@tanstack/react-query';
import { useRef } from 'react';
import { useApi } from '../../api/use-api.ts';

const SESSION_CHECK_INTERVAL_MS = 30_000;

/** Postpones the idle timeout while the operator works. Without input it only reads, which detects the expiry. */
export function useSessionRenewal(): void {
  const api = useApi();
  const hasNewInput = useRef(true);

  function recordInput(): void {
    hasNewInput.current = true;
  }
  useWindowEvent('keydown', recordInput);
  useWindowEvent('pointerdown', recordInput);
  useWindowEvent('wheel', recordInput);

  useQuery({
    queryKey: ['session'],
    queryFn() {
      const request = hasNewInput.current ? api.renewSession() : api.getSession();
      hasNewInput.current = false;
      return request;
    },
    refetchInterval: SESSION_CHECK_INTERVAL_MS,
    refetchIntervalInBackground: true,
    refetchOnWindowFocus: true,
  });
}
