import { isPaymentUri } from '@wallet/domain';
import { useEffect, useState } from 'react';
import { useAppNavigation } from '../routes/index.ts';
import { createRequiredContext } from '../state/create-required-context.ts';

/** The last link that opened the app. It waits here until a user is signed in. */
interface PendingLink {
  url: string | null;
  clearUrl: () => void;
}

const [PendingLinkContext, usePendingLink] = createRequiredContext<PendingLink>('PendingLink');
export { PendingLinkContext };

/** Opens Send for a pending payment link, and discards any other link. */
export function useOpenPendingLink(): void {
  const navigation = useAppNavigation();
  const { url, clearUrl } = usePendingLink();
  // The navigator stores its initial state after its first screen's effects, which would undo a push from one of them.
  const [isNavigatorMounted, setIsNavigatorMounted] = useState(false);
  useEffect(() => setIsNavigatorMounted(true), []);

  useEffect(() => {
    if (!isNavigatorMounted || url === null) {
      return;
    }
    if (isPaymentUri(url)) {
      navigation.push('SendRecipient', { destination: url });
    }
    clearUrl();
  }, [clearUrl, isNavigatorMounted, navigation, url]);
}
