import { formatPhone } from '@wallet/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/use-api.ts';
import { useDevice } from '../../device/device-services.ts';
import { useErrorMessages } from '../../i18n/use-error-messages.ts';
import type { ScreenProps } from '../../routes/index.ts';
import { useRequestAuthorization } from '../../session/pin-prompt.ts';
import { CodeForm, PhoneForm } from '../sign-in/index.ts';
import { useCacheChangedUser } from './use-cache-changed-user.ts';

export function ChangePhoneScreen({ navigation }: ScreenProps<'ChangePhone'>): ReactNode {
  const { t } = useTranslation();
  return (
    <PhoneForm
      title={t('profile.newPhoneTitle')}
      description={t('profile.newPhoneDescription')}
      requestCode={useApi().requestPhoneChangeCode}
      describeError={useErrorMessages().describeError}
      onSent={(phone) => navigation.navigate('ChangePhoneCode', { phone })}
    />
  );
}

export function ChangePhoneCodeScreen({ navigation, route }: ScreenProps<'ChangePhoneCode'>): ReactNode {
  const { t } = useTranslation();
  const { phone } = route.params;
  const api = useApi();
  const { haptics } = useDevice();
  const requestAuthorization = useRequestAuthorization();
  const cacheChangedUser = useCacheChangedUser();

  async function changePhone(code: string): Promise<void> {
    const user = await requestAuthorization({
      description: t('profile.changePhonePrompt', { phone: formatPhone(phone) }),
      sendRequest: (authorization) => api.changePhone({ phone, code, authorization }),
    });
    if (user) {
      haptics.playFeedback('success');
      cacheChangedUser(user);
      navigation.popTo('PersonalDetails');
    }
  }

  return (
    <CodeForm
      phone={phone}
      requestCode={api.requestPhoneChangeCode}
      verifyCode={changePhone}
      describeError={useErrorMessages().describeError}
    />
  );
}
