import { Button, SimpleGrid } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import type { RateInput } from '@wallet/api/console';
import { MAX_RATE_STEP_PERCENT } from '@wallet/domain';
import { Plus } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { POLLED } from '../../api/query-options.ts';
import { useApi } from '../../api/use-api.ts';
import { ConfirmDialog } from '../../forms/dialogs.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { Page } from '../../ui/Page.tsx';
import { PanelColumns } from '../../ui/Panel.tsx';
import { QueryView } from '../../ui/QueryView.tsx';
import { ColumnsSkeleton } from '../../ui/skeletons.tsx';
import { formatPrice, formatPriceChange } from './format-price.ts';
import { FundingDialog } from './FundingDialog.tsx';
import { FundingEntriesPanel } from './FundingEntriesPanel.tsx';
import { InventoryPanel } from './InventoryPanel.tsx';
import { PriceDialog } from './PriceDialog.tsx';
import { RateInputsPanel } from './RateInputsPanel.tsx';
import { RatePanel } from './RatePanel.tsx';

interface PriceStep {
  input: RateInput;
  previousUsdPerBtc: number;
}

function describeStep({ input, previousUsdPerBtc }: PriceStep): Record<'price' | 'previousPrice' | 'change', string> {
  return {
    price: formatPrice(input.usdPerBtc),
    previousPrice: formatPrice(previousUsdPerBtc),
    change: formatPriceChange(previousUsdPerBtc, input.usdPerBtc),
  };
}

function StepNotice({ step, onReview }: { step: PriceStep; onReview: (step: PriceStep) => void }): ReactNode {
  const { t } = useTranslation('treasury');
  const reviewButton = (
    <Button variant="default" onClick={() => onReview(step)}>
      {t('confirmation.submit')}
    </Button>
  );
  return (
    <Notice tone="warning" title={t('largeStep.title', describeStep(step))} action={reviewButton}>
      {t('largeStep.description', { percent: MAX_RATE_STEP_PERCENT })}
    </Notice>
  );
}

export function TreasuryPage(): ReactNode {
  const { t } = useTranslation('treasury');
  const api = useApi();
  const query = useQuery({ queryKey: ['treasury'], queryFn: api.getTreasuryOverview, ...POLLED });
  const [dialogName, setDialogName] = useState<'price' | 'funding' | null>(null);
  // A copy, so that a price that arrives while the dialog is open is not confirmed unseen.
  const [reviewedStep, setReviewedStep] = useState<PriceStep | null>(null);
  const actions = (
    <>
      <Button variant="default" leftSection={<Plus size={16} />} onClick={() => setDialogName('funding')}>
        {t('funding.title')}
      </Button>
      <Button onClick={() => setDialogName('price')}>{t('price.title')}</Button>
    </>
  );

  return (
    <Page title={t('title')} description={t('description')} actions={actions}>
      <QueryView query={query} skeleton={<ColumnsSkeleton />}>
        {({ refusedInput, ...overview }) => (
          <>
            {refusedInput && overview.rate && (
              <StepNotice
                step={{ input: refusedInput, previousUsdPerBtc: overview.rate.usdPerBtc }}
                onReview={setReviewedStep}
              />
            )}
            <PanelColumns aside={<InventoryPanel {...overview} />} hasEqualHeights>
              <RatePanel {...overview} />
            </PanelColumns>
            <SimpleGrid cols={{ base: 1, lg: 2 }} spacing="lg" style={{ alignItems: 'start' }}>
              <RateInputsPanel />
              <FundingEntriesPanel />
            </SimpleGrid>
          </>
        )}
      </QueryView>
      {dialogName === 'price' && (
        <PriceDialog currentUsdPerBtc={query.data?.rate?.usdPerBtc} onClose={() => setDialogName(null)} />
      )}
      {dialogName === 'funding' && <FundingDialog onClose={() => setDialogName(null)} />}
      {reviewedStep && (
        <ConfirmDialog
          texts={t('confirmation', { returnObjects: true, ...describeStep(reviewedStep) })}
          sendRequest={() => api.confirmRateInput(reviewedStep.input.id)}
          onClose={() => setReviewedStep(null)}
        />
      )}
    </Page>
  );
}
