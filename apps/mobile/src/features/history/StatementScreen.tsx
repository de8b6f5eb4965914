import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServerClock } from '../../api/server-clock.ts';
import { useApi } from '../../api/use-api.ts';
import { useDevice } from '../../device/device-services.ts';
import type { ScreenProps } from '../../routes/index.ts';
import type { DateRange } from '../../routes/periods.ts';
import { Button } from '../../ui/Button.tsx';
import { Chip } from '../../ui/Chip.tsx';
import { ChipRow } from '../../ui/FilterChip.tsx';
import { Heading } from '../../ui/Heading.tsx';
import { ErrorMessage, FooterNote } from '../../ui/messages.tsx';
import { useHapticFeedback } from '../../ui/use-haptic-feedback.ts';
import { getDateRange, toTimestampRange, useDateRangeForm } from '../periods/index.ts';
import { useIsOffline, WalletScreen } from '../wallet/index.ts';

const PRESET_PERIODS = ['thisMonth', 'lastMonth', 'thisYear'] as const;

export function StatementScreen({ route }: ScreenProps<'Statement'>): ReactNode {
  const { t } = useTranslation();
  const { walletId, period = 'thisMonth' } = route.params;
  const walletType = walletId ? 'business' : 'personal';
  const api = useApi();
  const { documents } = useDevice();
  const isOffline = useIsOffline();
  const now = useServerClock().getNow();
  const form = useDateRangeForm(getDateRange(period, now));
  const selectedPreset = PRESET_PERIODS.find((preset) => {
    const { fromDate, toDate } = getDateRange(preset, now);
    return fromDate === form.range.fromDate && toDate === form.range.toDate;
  });
  const download = useMutation({
    mutationFn: (range: DateRange) =>
      documents.shareCsv({
        ...api.buildStatementRequest({ walletId, ...toTimestampRange(range) }),
        fileName: `${t(`history.statement.${walletType}.filePrefix`)}_${range.fromDate}_${range.toDate}.csv`,
      }),
  });

  useHapticFeedback(download.isError ? 'failure' : undefined);

  const footer = (
    <>
      <ErrorMessage message={download.isError ? t('history.statement.failed') : null} isCentered />
      <FooterNote message={isOffline ? t('history.statement.offline') : null} />
      <Button
        icon={Download}
        label={t('history.statement.export')}
        onPress={() => download.mutate(form.range)}
        isDisabled={isOffline}
        isBusy={download.isPending}
      />
    </>
  );
  return (
    <WalletScreen footer={footer}>
      <Heading
        title={t(`history.statement.${walletType}.title`)}
        description={t(`history.statement.${walletType}.description`)}
      />
      <ChipRow>
        {PRESET_PERIODS.map((preset) => (
          <Chip
            key={preset}
            label={t(`periods.names.${preset}`)}
            tone={preset === selectedPreset ? 'primary' : 'neutral'}
            onPress={() => form.setRange(getDateRange(preset, now))}
          />
        ))}
      </ChipRow>
      {form.fields}
    </WalletScreen>
  );
}
