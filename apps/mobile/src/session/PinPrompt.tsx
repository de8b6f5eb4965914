import { useQueryClient } from '@tanstack/react-query';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal } from 'react-native';
import { useDevice } from '../device/device-services.ts';
import { FullScreenPrompt } from '../ui/FullScreenPrompt.tsx';
import { type AuthorizationRequest, isAuthorizationError } from './pin-prompt.ts';
import { PinChallenge } from './PinChallenge.tsx';
import { useAuthorizationAttempts } from './use-authorization-attempts.ts';
import { USER_QUERY_KEY } from './use-user.ts';

export interface PinPromptProps extends AuthorizationRequest<void> {
  onCancel: () => void;
  /** Receives a failure that another attempt cannot fix. */
  onError: (error: Error) => void;
}

/** Tries biometrics first if they are on, and shows the PIN keypad unless they succeed. */
export function PinPrompt({ onCancel, onError, ...request }: PinPromptProps): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const queryClient = useQueryClient();
  const { attempt, isUsingBiometrics, challengeProps } = useAuthorizationAttempts(request, (error) => {
    if (!isAuthorizationError(error)) {
      onError(error);
      return;
    }
    haptics.playFeedback('failure');
    // The user record tells the other screens about a lockout.
    void queryClient.invalidateQueries({ queryKey: USER_QUERY_KEY });
  });

  function cancelUnlessSending(): void {
    if (!isUsingBiometrics && !attempt.isPending) {
      onCancel();
    }
  }

  // While the keypad is hidden, the empty modal keeps the user on the screen that started the request.
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={cancelUnlessSending}
    >
      {!isUsingBiometrics && (
        <FullScreenPrompt
          testID="pin-prompt"
          exitButton={{ icon: X, label: t('common.close'), onPress: cancelUnlessSending }}
        >
          <PinChallenge {...challengeProps} />
        </FullScreenPrompt>
      )}
    </Modal>
  );
}
