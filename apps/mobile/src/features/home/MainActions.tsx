import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../routes/index.ts';
import { useIsKycIncomplete } from '../../session/use-user.ts';
import { Button } from '../../ui/Button.tsx';
import { Row } from '../../ui/layout.tsx';
import { useAccountRestriction } from '../wallet/index.ts';

export function MainActions(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const sharedProps = { variant: 'onGradient', fillsWidth: true, isDisabled: useIsKycIncomplete() } as const;
  const isBlocked = useAccountRestriction()?.type === 'blocked';
  return (
    <Row gap={12}>
      <Button
        {...sharedProps}
        isDisabled={sharedProps.isDisabled || isBlocked}
        icon={ArrowUpRight}
        label={t('send.title')}
        onPress={() => navigation.navigate('SendRecipient', {})}
      />
      <Button
        {...sharedProps}
        icon={ArrowDownLeft}
        label={t('receive.title')}
        onPress={() => navigation.navigate('Receive')}
      />
    </Row>
  );
}
