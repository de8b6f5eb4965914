import { usePreference } from './preferences.ts';

const MASK = '••••';

/** Returns a function that replaces a formatted amount with dots while the user hides the balances. */
export function useMaskAmount(): (formattedAmount: string) => string {
  const [areBalancesHidden] = usePreference('areBalancesHidden');
  return (formattedAmount) => (areBalancesHidden ? MASK : formattedAmount);
}
