import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../routes/index.ts';
import { useReplaceFlow } from '../../routes/use-replace-flow.ts';
import { SegmentedControl } from '../../ui/SegmentedControl.tsx';
import { TransferReview } from './TransferReview.tsx';

const UNIFIED_CODE_RAILS = ['lightning', 'onchain'] as const;

export function SendReviewScreen({ navigation, route: { params } }: ScreenProps<'SendReview'>): ReactNode {
  const { t } = useTranslation();
  const replaceFlow = useReplaceFlow();
  const { initialNote = '', onchainAlternative, ...defaultRequest } = params;
  const [rail, setRail] = useState<(typeof UNIFIED_CODE_RAILS)[number]>('lightning');
  const [note, setNote] = useState(initialNote);

  const request =
    onchainAlternative && rail === 'onchain'
      ? { ...defaultRequest, ...onchainAlternative, amount: onchainAlternative.amount ?? defaultRequest.amount }
      : defaultRequest;
  const railSelector = onchainAlternative && (
    <SegmentedControl
      options={UNIFIED_CODE_RAILS.map((value) => ({ value, label: t(`wallet.rails.${value}`) }))}
      selectedValue={rail}
      onChange={setRail}
    />
  );
  return (
    <TransferReview
      key={request.destination}
      request={request}
      railSelector={railSelector}
      note={note}
      onChangeNote={setNote}
      onChooseSpeed={(feeOptions) => navigation.navigate('OnchainSpeed', { review: params, feeOptions })}
      onSubmitted={(transactionId) =>
        replaceFlow('SendResult', { transactionId, review: { ...params, initialNote: note } })
      }
    />
  );
}
