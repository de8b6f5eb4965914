import { useMutation } from '@tanstack/react-query';
import { isDefiniteRejection, type SignInCodeRequest } from '@wallet/api';
import { formatPhone, SIGN_IN_CODE_LENGTH } from '@wallet/domain';
import { formatCountdown } from '@wallet/presentation';
import { addSeconds } from 'date-fns/addSeconds';
import Check from 'lucide-react-native/icons/check';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRemainingSeconds } from '../../api/countdown.ts';
import { useDevice } from '../../device/device-services.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Button } from '../../ui/Button.tsx';
import { Heading } from '../../ui/Heading.tsx';
import { Row } from '../../ui/layout.tsx';
import { ErrorMessage } from '../../ui/messages.tsx';
import { ShakeView } from '../../ui/motion.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { Text } from '../../ui/Text.tsx';
import { TextButton } from '../../ui/TextButton.tsx';
import { SIZES } from '../../ui/tokens.ts';
import { useHelpHeaderButton } from '../support/index.ts';
import { CodeInput } from './CodeInput.tsx';

const RESEND_DELAY_SECONDS = 30;

function ResendControl({ onResend }: { onResend: () => Promise<void> }): ReactNode {
  const { t } = useTranslation();
  const { clock } = useDevice();
  const [availableAt, setAvailableAt] = useState(() => addSeconds(clock.getNow(), RESEND_DELAY_SECONDS));
  const remainingSeconds = useRemainingSeconds(availableAt, clock);

  function resendCode(): void {
    setAvailableAt(addSeconds(clock.getNow(), RESEND_DELAY_SECONDS));
    // A failed request sent no code to wait for.
    onResend().catch(() => setAvailableAt(clock.getNow()));
  }
  return (
    <Row style={{ minHeight: SIZES.touchTarget }}>
      {remainingSeconds > 0 ? (
        <Text variant="label" weight="regular" color="textMuted" isTabular>
          {t('signIn.resendIn', { countdown: formatCountdown(remainingSeconds) })}
        </Text>
      ) : (
        <TextButton label={t('signIn.resend')} onPress={resendCode} />
      )}
    </Row>
  );
}

interface CodeFormProps {
  phone: string;
  requestCode: (request: SignInCodeRequest) => Promise<void>;
  verifyCode: (code: string) => Promise<void>;
  describeError: (error: Error | null) => string | null;
}

/** Asks for the one-time code that was sent to `phone`. */
export function CodeForm({ phone, requestCode, verifyCode, describeError }: CodeFormProps): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const [code, setCode] = useState('');
  const verification = useMutation({
    mutationFn: verifyCode,
    onError(error) {
      haptics.playFeedback('failure');
      // After a connection failure the same code is still worth retrying.
      if (isDefiniteRejection(error)) {
        setCode('');
      }
    },
  });
  const codeRequest = useMutation({
    mutationFn: () => requestCode({ phone }),
    onMutate: () => verification.reset(),
    onSuccess: () => setCode(''),
  });
  useHelpHeaderButton();

  function handleChange(nextCode: string): void {
    setCode(nextCode);
    if (nextCode.length === SIGN_IN_CODE_LENGTH && !verification.isPending) {
      codeRequest.reset();
      verification.mutate(nextCode);
    }
  }

  const rejection = isDefiniteRejection(verification.error) ? verification.error : null;
  // The last digit submits the code, so the button only shows that request and repeats it.
  const footer = code.length === SIGN_IN_CODE_LENGTH && (
    <Button label={t('common.continue')} onPress={() => handleChange(code)} isBusy={verification.isPending} />
  );
  return (
    <Screen footer={footer}>
      <Heading
        title={t('signIn.codeTitle')}
        description={t('signIn.codeDescription', { phone: formatPhone(phone).replaceAll(' ', '\u00A0') })}
      />
      <ShakeView failure={rejection}>
        <CodeInput code={code} isInvalid={rejection !== null && code === ''} onChange={handleChange} />
      </ShakeView>
      <ErrorMessage message={describeError(verification.error ?? codeRequest.error)} />
      {codeRequest.isSuccess && <Banner icon={Check} tone="success" message={t('signIn.resent')} />}
      <ResendControl onResend={codeRequest.mutateAsync} />
    </Screen>
  );
}
