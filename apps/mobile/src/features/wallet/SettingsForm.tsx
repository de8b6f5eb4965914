import type { UseMutationResult } from '@tanstack/react-query';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessages } from '../../i18n/use-error-messages.ts';
import { Button } from '../../ui/Button.tsx';
import { ErrorMessage, FooterNote } from '../../ui/messages.tsx';
import { useIsOffline } from './queries.ts';
import { useDiscardConfirmation } from './use-discard-confirmation.ts';
import { WalletScreen } from './WalletScreen.tsx';

interface SettingsFormProps<Result> {
  /** The mutation that `onSubmit` starts. */
  saving: Pick<UseMutationResult<Result>, 'data' | 'error' | 'isPending'>;
  isDirty: boolean;
  submitLabel: string;
  onSubmit: () => Promise<void>;
  /** Leaves the screen. */
  onSaved: (result: Result) => void;
  children: ReactNode;
}

/** The screen of a form that saves to the server. It asks before it discards what the user has typed. */
export function SettingsForm<Result>({
  saving,
  isDirty,
  submitLabel,
  onSubmit,
  onSaved,
  children,
}: SettingsFormProps<Result>): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { data: result, error, isPending } = saving;
  useDiscardConfirmation(isDirty && result === undefined);

  // An effect runs after the render that turns the confirmation off, which a mutation callback does not.
  const handleSaved = useEffectEvent(onSaved);
  useEffect(() => {
    if (result !== undefined) {
      handleSaved(result);
    }
  }, [result]);

  const footer = (
    <>
      <ErrorMessage message={useErrorMessages().describeError(error)} isCentered />
      <FooterNote message={isOffline ? t('common.reconnect') : null} />
      <Button label={submitLabel} onPress={() => void onSubmit()} isDisabled={isOffline} isBusy={isPending} />
    </>
  );
  return <WalletScreen footer={footer}>{children}</WalletScreen>;
}
