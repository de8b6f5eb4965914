import type { ReactNode } from 'react';
import type { ScreenProps } from '../../routes/index.ts';
import { WalletScreen } from '../wallet/index.ts';
import { TerminalPicker } from './TerminalPicker.tsx';

export function SwitchTerminalScreen({ navigation }: ScreenProps<'SwitchTerminal'>): ReactNode {
  return (
    <WalletScreen>
      <TerminalPicker onOpened={() => navigation.goBack()} />
    </WalletScreen>
  );
}
