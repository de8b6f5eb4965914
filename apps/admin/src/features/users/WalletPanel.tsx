import { Button, SimpleGrid, Stack, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { Freeze, UserWallet } from '@wallet/api/console';
import { Snowflake } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/use-api.ts';
import { ReasonDialog } from '../../forms/dialogs.tsx';
import { BalanceMetric } from '../../ui/Metric.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { Panel } from '../../ui/Panel.tsx';
import { DateTime } from '../../ui/time.tsx';

function FreezeNotice({ freeze, onRemove }: { freeze: Freeze; onRemove: () => void }): ReactNode {
  const { t } = useTranslation('users');
  const removeButton = (
    <Button variant="default" size="xs" onClick={onRemove}>
      {t('unfreeze.submit')}
    </Button>
  );
  return (
    <Notice
      tone="warning"
      title={t(`freezeSources.${freeze.source}`, { name: freeze.operatorName })}
      action={removeButton}
    >
      {freeze.reason ?? t('reversalExplanation')}
      <Text size="xs" c="dimmed" mt={2}>
        <DateTime value={freeze.createdAt} />
      </Text>
    </Notice>
  );
}

export function WalletPanel({ wallet }: { wallet: UserWallet }): ReactNode {
  const { t } = useTranslation('users');
  const api = useApi();
  const [isFreezing, freezeDialog] = useDisclosure();
  const [removedFreeze, setRemovedFreeze] = useState<Freeze | null>(null);
  const textOptions = { returnObjects: true, username: wallet.username } as const;
  const freezeButton = !wallet.freezes.some(({ source }) => source === 'operator') && (
    <Button variant="default" size="xs" leftSection={<Snowflake size={14} />} onClick={freezeDialog.open}>
      {t('freeze.submit')}
    </Button>
  );

  return (
    <Panel title={t(`walletTypes.${wallet.ownerType}`)} actions={freezeButton}>
      <Stack gap="lg">
        {wallet.freezes.map((freeze) => (
          <FreezeNotice key={freeze.id} freeze={freeze} onRemove={() => setRemovedFreeze(freeze)} />
        ))}
        <SimpleGrid cols={{ base: 1, xs: 2 }}>
          <BalanceMetric currency="USD" balance={wallet.usdCents} debt={wallet.owedCents} />
          <BalanceMetric currency="BTC" balance={wallet.btcSats} debt={wallet.owedSats} />
        </SimpleGrid>
      </Stack>
      {isFreezing && (
        <ReasonDialog
          texts={t('freeze', textOptions)}
          isDestructive
          sendRequest={(request) => api.freezeWallet(wallet.id, request)}
          onClose={freezeDialog.close}
        />
      )}
      {removedFreeze && (
        <ReasonDialog
          texts={t('unfreeze', textOptions)}
          sendRequest={(request) => api.removeFreeze(wallet.id, removedFreeze.id, request)}
          onClose={() => setRemovedFreeze(null)}
        >
          {removedFreeze.source === 'reversal' && <Notice tone="warning">{t('debtCollection')}</Notice>}
        </ReasonDialog>
      )}
    </Panel>
  );
}
