import { hasErrorCode } from '@wallet/api';
import type { TFunction } from 'i18next';
import { type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { LnurlError } from '../../lnurl/lnurl-error.ts';
import { useAppNavigation } from '../../routes/index.ts';
import { Button } from '../../ui/Button.tsx';
import { Row } from '../../ui/layout.tsx';
import { FooterNote } from '../../ui/messages.tsx';
import { usePauses } from '../availability/index.ts';
import { getPause, isDuplicatePayment, isPermanentFailure } from './preview-errors.ts';
import type { Alternative } from './use-alternative.ts';

/** Calls `onRetry` when the session's poll reports the end of the pause that caused `error`. */
function useRetryAfterPause(error: unknown, onRetry: () => void): void {
  const pause = getPause(error);
  const isPaused = usePauses(pause ? [pause.feature] : []).length > 0;
  const wasPaused = useRef(false);
  const handlePauseEnd = useEffectEvent(onRetry);
  useEffect(() => {
    if (wasPaused.current && !isPaused) {
      handlePauseEnd();
    }
    wasPaused.current = isPaused;
  }, [isPaused]);
}

/** Says where the money is. An LNURL error's own message does that, and a pause needs the space for its alternatives. */
function describeMoneyStatus(error: unknown, t: TFunction): string | null {
  if (isDuplicatePayment(error) || hasErrorCode(error, 'invoice_expired')) {
    return t('send.checkHistory');
  }
  return error instanceof LnurlError || getPause(error) ? null : t('send.noMoneyMoved');
}

interface PreviewFailureFooterProps {
  error: unknown;
  onRetry: () => void;
  alternative?: Alternative;
}

export function PreviewFailureFooter({ error, onRetry, alternative }: PreviewFailureFooterProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  useRetryAfterPause(error, onRetry);
  const backAction = { label: t('send.goBack'), onPress: (): void => navigation.goBack() };
  const retryAction = { label: t('common.retry'), onPress: onRetry };
  const defaultAction = isPermanentFailure(error) ? backAction : retryAction;

  return (
    <>
      <FooterNote message={describeMoneyStatus(error, t)} />
      {alternative ? (
        <>
          <Button variant="secondary" {...defaultAction} />
          <Button {...alternative} />
        </>
      ) : (
        <Row gap={12}>
          {defaultAction === retryAction && <Button fillsWidth variant="secondary" {...backAction} />}
          <Button fillsWidth {...defaultAction} />
        </Row>
      )}
    </>
  );
}
