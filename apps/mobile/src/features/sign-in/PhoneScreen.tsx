import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/use-api.ts';
import type { ScreenProps } from '../../routes/index.ts';
import { Row } from '../../ui/layout.tsx';
import { TextButton } from '../../ui/TextButton.tsx';
import { PhoneForm } from './PhoneForm.tsx';
import { useDescribeSignInError } from './use-describe-sign-in-error.ts';

export function PhoneScreen({ navigation, route: { params } }: ScreenProps<'Phone'>): ReactNode {
  const { t } = useTranslation();
  const isRecovery = params?.recoveryType !== undefined;
  return (
    <PhoneForm
      title={t(isRecovery ? 'profile.newPhoneTitle' : 'signIn.phoneTitle')}
      description={t(isRecovery ? 'recovery.newPhoneDescription' : 'signIn.phoneDescription')}
      requestCode={useApi().requestSignInCode}
      describeError={useDescribeSignInError()}
      onSent={(phone) => navigation.navigate('SignInCode', { ...params, phone })}
    >
      {!isRecovery && (
        <Row>
          <TextButton label={t('recovery.lostPhone.link')} onPress={() => navigation.navigate('LostPhone')} />
        </Row>
      )}
    </PhoneForm>
  );
}
