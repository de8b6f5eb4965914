import type { ReactNode } from 'react';

export function OutsideWalletPanels(): ReactNode {
  return null;
}
