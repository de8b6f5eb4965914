import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ScreenProps } from '../../routes/index.ts';
import { SegmentedControl } from '../../ui/SegmentedControl.tsx';
import { SIZES } from '../../ui/tokens.ts';
import { PauseGate } from '../availability/index.ts';
import { InAppTab } from './InAppTab.tsx';
import { LightningTab } from './LightningTab.tsx';
import { OnchainTab } from './OnchainTab.tsx';
import { useInvoice } from './use-invoice.ts';

const TAB_RAILS = ['internal', 'onchain', 'lightning'] as const;

export function ReceiveScreen({ route }: ScreenProps<'Receive'>): ReactNode {
  const { t } = useTranslation();
  const [rail, setRail] = useState<(typeof TAB_RAILS)[number]>('internal');
  const receiveAs = route.params?.receiveAs;
  // The invoices belong to the screen, so that switching tabs keeps a code that was already shared.
  const onchainInvoice = useInvoice({ rail: 'onchain', receiveAs }, { isEnabled: rail === 'onchain' });
  const lightningInvoice = useInvoice({ rail: 'lightning', ...route.params }, { isEnabled: rail === 'lightning' });
  const hasCode = {
    internal: true,
    onchain: Boolean(onchainInvoice.invoice),
    lightning: Boolean(lightningInvoice.invoice),
  };

  return (
    <>
      <View style={styles.tabs}>
        <SegmentedControl
          options={TAB_RAILS.map((value) => ({ value, label: t(`wallet.rails.${value}`) }))}
          selectedValue={rail}
          onChange={setRail}
        />
      </View>
      {/* A pause stops only new invoices. The tabs are the alternatives, so it needs no button. */}
      <PauseGate features={hasCode[rail] ? [] : [rail]} action={false}>
        {rail === 'internal' && <InAppTab />}
        {rail === 'onchain' && <OnchainTab {...onchainInvoice} />}
        {rail === 'lightning' && <LightningTab {...lightningInvoice} />}
      </PauseGate>
    </>
  );
}

const styles = StyleSheet.create({ tabs: { paddingHorizontal: SIZES.screenPadding, paddingVertical: 4 } });
