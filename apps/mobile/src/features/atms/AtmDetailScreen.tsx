import {
  CASH_CODE_LIFETIME_SECONDS,
  DOLLAR_TRANSFER_TYPES,
  isWithinOpeningHours,
  validateAtmService,
} from '@wallet/domain';
import { addSeconds } from 'date-fns/addSeconds';
import Banknote from 'lucide-react-native/icons/banknote';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTimeValue } from '../../api/countdown.ts';
import { useDevice } from '../../device/device-services.ts';
import { useErrorMessages } from '../../i18n/use-error-messages.ts';
import type { ScreenProps } from '../../routes/index.ts';
import { Button } from '../../ui/Button.tsx';
import { Card } from '../../ui/Card.tsx';
import { DetailRow } from '../../ui/DetailRow.tsx';
import { Heading } from '../../ui/Heading.tsx';
import { IconCircle } from '../../ui/IconCircle.tsx';
import { Row } from '../../ui/layout.tsx';
import { FooterNote } from '../../ui/messages.tsx';
import { createThemedStyles, useIsCompact } from '../../ui/theme.ts';
import { SIZES } from '../../ui/tokens.ts';
import { PauseBanner, usePause } from '../availability/index.ts';
import { WalletScreen } from '../wallet/index.ts';
import { AtmMap } from './AtmMap.tsx';
import { useAtms, usePosition } from './queries.ts';
import { useAtmDescription } from './use-atm-description.ts';

export function AtmDetailScreen({ navigation, route: { params } }: ScreenProps<'AtmDetail'>): ReactNode {
  const { t } = useTranslation();
  const { describeCode } = useErrorMessages();
  const { maps } = useDevice();
  const styles = useStyles();
  const isCompact = useIsCompact();
  const atm = useAtms().data?.find(({ id }) => id === params.atm.id) ?? params.atm;
  const { availability, availabilityColor, hours, distance } = useAtmDescription(atm, usePosition().data);
  const isPaused = usePause('atm') !== undefined;
  const primaryType = params.type ?? 'withdraw';
  const serviceError = validateAtmService(atm, primaryType);
  const isClosedUntilExpiry = useTimeValue((now) =>
    [now, addSeconds(now, CASH_CODE_LIFETIME_SECONDS)].every((instant) => !isWithinOpeningHours(atm.hours, instant)),
  );

  const footer = (
    <>
      <FooterNote message={isClosedUntilExpiry ? t('atms.closedNote') : serviceError && describeCode(serviceError)} />
      <Row gap={12}>
        {(params.type ? [params.type] : DOLLAR_TRANSFER_TYPES).map((type) => (
          <Button
            key={type}
            fillsWidth
            variant={type === primaryType || !atm.cashAvailable ? 'primary' : 'secondary'}
            label={t(`atms.actions.${type}`)}
            isDisabled={isPaused || isClosedUntilExpiry || validateAtmService(atm, type) !== null}
            onPress={() =>
              navigation.navigate('DollarAmount', { walletId: params.walletId, type, target: { rail: 'atm', atm } })
            }
          />
        ))}
      </Row>
    </>
  );
  return (
    <WalletScreen footer={footer}>
      <PauseBanner feature="atm" />
      {!isCompact && (
        <View aria-hidden style={[styles.picture, !maps.MapView && styles.withoutMap]}>
          {maps.MapView ? (
            <AtmMap atms={[atm]} focusPoints={[atm]} />
          ) : (
            <IconCircle icon={Banknote} tone="solid" size={88} />
          )}
        </View>
      )}
      <Heading title={atm.name} description={atm.address} />
      <Card hasRows>
        <DetailRow label={t('atms.fields.status')} value={availability} valueColor={availabilityColor} />
        <DetailRow label={t('atms.fields.hours')} value={hours} />
        {distance !== undefined && <DetailRow label={t('atms.fields.distance')} value={distance} />}
      </Card>
      <Button
        variant="link"
        icon={Navigation}
        label={t('atms.directions')}
        onPress={() => void maps.openDirections(atm)}
      />
    </WalletScreen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  picture: {
    flexGrow: 1,
    minHeight: 120,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SIZES.cardRadius,
    backgroundColor: colors.primaryTint,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  withoutMap: { maxHeight: 180 },
}));
