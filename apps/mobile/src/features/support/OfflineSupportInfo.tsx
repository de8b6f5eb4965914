import { useSupportInfo } from './use-support-info.ts';

/** Caches the support contacts, so that Get help works offline. */
export function OfflineSupportInfo(): null {
  useSupportInfo();
  return null;
}
