import { useMutation, useQueryClient } from '@tanstack/react-query';
import { type Authorization, type ErrorCode, hasErrorCode } from '@wallet/api';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDevice } from '../device/device-services.ts';
import { IconButton } from '../ui/IconButton.tsx';
import { createThemedStyles } from '../ui/theme.ts';
import type { AuthorizationRequest } from './pin-prompt.ts';
import { PinChallenge } from './PinChallenge.tsx';
import { useSession } from './session-store.ts';
import { BIOMETRIC_ICONS } from './use-biometrics.ts';
import { USER_QUERY_KEY } from './use-user.ts';

const AUTHORIZATION_ERROR_CODES: ErrorCode[] = [
  'wrong_pin',
  'invalid_biometric_token',
  'account_locked',
  'pin_reset_required',
];

export interface PinPromptProps extends AuthorizationRequest<void> {
  onCancel: () => void;
  /** Receives a failure that another attempt cannot fix. */
  onError: (error: Error) => void;
}

/** Tries biometrics first if they are on, and shows the PIN keypad unless they succeed. */
export function PinPrompt({ description, sendRequest, onCancel, onError }: PinPromptProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { biometrics, haptics } = useDevice();
  const queryClient = useQueryClient();
  const biometricType = useSession()?.biometricType;
  const [isKeypadVisible, setIsKeypadVisible] = useState(!biometricType);
  const attempt = useMutation({ mutationFn: sendRequest });

  async function submitAuthorization(authorization: Authorization): Promise<void> {
    try {
      await attempt.mutateAsync(authorization);
    } catch (error) {
      if (!hasErrorCode(error, ...AUTHORIZATION_ERROR_CODES)) {
        onError(error as Error);
        return;
      }
      haptics.playFeedback('failure');
      setIsKeypadVisible(true);
      // The user record tells the other screens about a lockout.
      void queryClient.invalidateQueries({ queryKey: USER_QUERY_KEY });
    }
  }

  async function submitBiometricToken(): Promise<void> {
    setIsKeypadVisible(false);
    const biometricToken = await biometrics.readToken(description);
    if (biometricToken) {
      await submitAuthorization({ biometricToken });
    } else {
      setIsKeypadVisible(true);
    }
  }

  const handleOpen = useEffectEvent(() => biometricType && submitBiometricToken());
  useEffect(() => void handleOpen(), []);

  function cancelUnlessSending(): void {
    if (isKeypadVisible && !attempt.isPending) {
      onCancel();
    }
  }

  const biometricKey = biometricType && {
    label: t(`pin.biometrics.use.${biometricType}`),
    icon: BIOMETRIC_ICONS[biometricType],
    onPress: (): void => void submitBiometricToken(),
  };

  // While the keypad is hidden, the empty modal keeps the user on the screen that started the request.
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={cancelUnlessSending}
    >
      {isKeypadVisible && (
        <View testID="pin-prompt" style={[styles.prompt, { paddingTop: insets.top }]}>
          <View style={styles.header}>
            <IconButton icon={X} label={t('common.close')} onPress={cancelUnlessSending} />
          </View>
          <PinChallenge
            description={description}
            error={attempt.error}
            onComplete={(pin) => submitAuthorization({ pin })}
            biometricKey={biometricKey}
          />
        </View>
      )}
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  prompt: { flex: 1, backgroundColor: colors.background },
  header: { alignItems: 'flex-start', paddingHorizontal: 16, paddingVertical: 8 },
}));
