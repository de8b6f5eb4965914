import type { ReactNode } from 'react';
import { useApi } from '../../api/use-api.ts';
import { useDevice } from '../../device/device-services.ts';
import type { ScreenProps } from '../../routes/index.ts';
import { useSessionStore } from '../../session/session-store.ts';
import { CodeForm } from './CodeForm.tsx';
import { useDescribeSignInError } from './use-describe-sign-in-error.ts';

export function SignInCodeScreen({ route }: ScreenProps<'SignInCode'>): ReactNode {
  const { phone, recoveryType } = route.params;
  const api = useApi();
  const { biometrics, deviceName } = useDevice();
  const sessionStore = useSessionStore();

  async function verifyCode(code: string): Promise<void> {
    const previousSession = sessionStore.getState().session;
    const session = await api.verifySignInCode({ phone, code, deviceName });
    await sessionStore.saveState({ session: { ...session, recoveryType } });
    // A PIN reset replaces a signed-in session, whose token `api` still has.
    if (previousSession) {
      await Promise.allSettled([api.revokeSession(), biometrics.deleteToken()]);
    }
  }

  return (
    <CodeForm
      phone={phone}
      requestCode={api.requestSignInCode}
      verifyCode={verifyCode}
      describeError={useDescribeSignInError()}
    />
  );
}
