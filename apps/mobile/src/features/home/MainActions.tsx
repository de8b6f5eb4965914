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
  const isKycIncomplete = useIsKycIncomplete();
  const isRestricted = useAccountRestriction() !== null;
  return (
    <Row gap={12}>
      <Button
        fillsWidth
        variant="onGradient"
        isDisabled={isRestricted}
        icon={ArrowUpRight}
        label={t('send.title')}
        onPress={() => navigation.navigate('SendRecipient', {})}
      />
      <Button
        fillsWidth
        variant="onGradient"
        isDisabled={isKycIncomplete}
        icon={ArrowDownLeft}
        label={t('receive.title')}
        onPress={() => navigation.navigate('Receive')}
      />
    </Row>
  );
}
