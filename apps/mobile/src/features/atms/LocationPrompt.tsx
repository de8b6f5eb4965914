import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/device-services.ts';
import { usePermission } from '../../device/use-permission.ts';
import { Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { TextButton } from '../../ui/TextButton.tsx';
import { usePosition } from './queries.ts';

/** Asks for the location permission, or explains why the list has no distances. */
export function LocationPrompt(): ReactNode {
  const { t } = useTranslation();
  const { links } = useDevice();
  const { status, requestPermission } = usePermission('location');
  const { isError } = usePosition();
  if (!status || (status === 'granted' && !isError)) {
    return null;
  }
  const canAsk = status === 'undetermined';
  return (
    <Row wraps style={{ columnGap: 12, paddingTop: 8, paddingBottom: 4 }}>
      <Text variant="caption" color="textMuted" style={{ flexGrow: 1, flexBasis: '55%' }}>
        {t(canAsk ? 'atms.locationExplanation' : 'atms.locationOff')}
      </Text>
      <TextButton
        label={t(canAsk ? 'atms.useLocation' : 'common.openSettings')}
        onPress={() => void (canAsk ? requestPermission() : links.openSettings())}
      />
    </Row>
  );
}
