import type { Charge } from '@wallet/api';
import { formatAmount } from '@wallet/domain';
import { formatTime } from '@wallet/presentation';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLanguage } from '../../i18n/language.ts';
import type { SaleReceipt } from '../../routes/business.ts';
import { useAppNavigation } from '../../routes/index.ts';
import { Button } from '../../ui/Button.tsx';
import { Circle } from '../../ui/Circle.tsx';
import { GradientBackground, RingPattern } from '../../ui/GradientBackground.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { ZoomInView } from '../../ui/motion.tsx';
import { Text } from '../../ui/Text.tsx';
import { useIsCompact } from '../../ui/theme.ts';
import { SIZES } from '../../ui/tokens.ts';
import { useAnnouncement } from '../../ui/use-announcement.ts';
import { useHapticFeedback } from '../../ui/use-haptic-feedback.ts';
import { describePaymentMethod, useSales } from '../sales/index.ts';

export type Seller = Pick<SaleReceipt, 'businessName' | 'terminalName' | 'cashierName'>;

interface PaidChargeProps {
  charge: Charge;
  seller: Seller;
  onNewCharge: () => void;
  onClose?: () => void;
}

/** Describes the charge until its sale has loaded. Only the sale knows whether the customer paid in sats. */
function useSaleReceipt(
  { id, usdCents, note, terminalId, transaction, createdAt }: Charge,
  seller: Seller,
): SaleReceipt {
  const sale = useSales({ terminalId: terminalId ?? undefined }).sales?.find((item) => item.id === id);
  const paidAt = transaction?.createdAt ?? createdAt;
  return { id, usdCents, refundableCents: usdCents, note, paidAt, ...seller, ...sale };
}

export function PaidCharge({ charge, seller, onNewCharge, onClose }: PaidChargeProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const receipt = useSaleReceipt(charge, seller);
  const amount = formatAmount(charge.usdCents, 'USD');
  const time = formatTime(new Date(receipt.paidAt), useLanguage());
  const isCompact = useIsCompact();
  const iconSize = isCompact ? 72 : 104;
  useHapticFeedback('success');
  useAnnouncement(`${t('charge.paid')} ${amount}`);

  return (
    <GradientBackground
      gradient="paid"
      style={[styles.screen, { paddingTop: insets.top, paddingBottom: Math.max(insets.bottom, 12) }]}
    >
      {onClose && (
        <Row style={styles.header}>
          <IconButton icon={X} tone="onGradient" label={t('common.close')} onPress={onClose} />
        </Row>
      )}
      <Column fillsHeight justify="center" gap={isCompact ? 24 : 64}>
        <Column align="center">
          <RingPattern />
          <ZoomInView>
            <Circle size={iconSize} color="white">
              <Icon icon={Check} size={iconSize / 2} color="darkGreen" strokeWidth={2.5} />
            </Circle>
          </ZoomInView>
        </Column>
        <Column>
          <Text variant="title" role="heading" color="white" align="center">
            {t('charge.paid')}
          </Text>
          <Text variant="display" color="white" align="center" shrinksToFit>
            {amount}
          </Text>
          <Text color="white" align="center" shrinksToFit>
            {[describePaymentMethod(receipt, t), time].filter(Boolean).join(' · ')}
          </Text>
        </Column>
      </Column>
      <Button
        variant="secondaryOnGradient"
        label={t('receive.viewReceipt')}
        onPress={() => navigation.navigate('SaleReceipt', receipt)}
      />
      <Button variant="onPaidGradient" label={t('charge.newCharge')} onPress={onNewCharge} />
    </GradientBackground>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, paddingHorizontal: SIZES.screenPadding, gap: 12 },
  header: { paddingTop: 6 },
});
