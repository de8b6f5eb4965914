import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Column } from '../../ui/layout.tsx';
import { FadeInView } from '../../ui/motion.tsx';
import { QrCode } from '../../ui/QrCode.tsx';
import { Skeleton } from '../../ui/Skeleton.tsx';
import { Text } from '../../ui/Text.tsx';
import { useIsCompact } from '../../ui/theme.ts';

/** The height of the header, tabs, title, status and buttons, which the QR code must leave visible. */
const RESERVED_FIXED_HEIGHT = 172;
const RESERVED_TEXT_HEIGHT = 200;
const MIN_QR_SIZE = 180;
const MAX_QR_SIZE = 320;
/** An address has few modules, so its code can be smaller than an invoice's. */
export const SHORT_CODE_QR_SIZE = 272;

function useQrSize(maxQrSize = MAX_QR_SIZE, minQrSize = MIN_QR_SIZE): number {
  const { height, fontScale } = useWindowDimensions();
  const freeHeight = height - RESERVED_FIXED_HEIGHT - RESERVED_TEXT_HEIGHT * fontScale;
  return Math.min(maxQrSize, Math.max(minQrSize, freeHeight));
}

export function CodeTitle({ text }: { text: string }): ReactNode {
  return (
    <Text variant="title" align="center" shrinksToFit>
      {text}
    </Text>
  );
}

interface CodeLayoutProps {
  title?: ReactNode;
  description: string;
  qrValue: string;
  qrLabel: string;
  minQrSize?: number;
  maxQrSize?: number;
  /** Shown below the code. */
  children: ReactNode;
}

/** The content of a tab while it shows a QR code. */
export function CodeLayout({
  title,
  description,
  qrValue,
  qrLabel,
  minQrSize,
  maxQrSize,
  children,
}: CodeLayoutProps): ReactNode {
  const isCompact = useIsCompact();
  return (
    <FadeInView style={isCompact ? { gap: 8 } : { gap: 16, paddingTop: 12 }}>
      <Column>
        {title}
        <Text variant={isCompact ? 'caption' : 'body'} color="textMuted" align="center">
          {description}
        </Text>
      </Column>
      <QrCode value={qrValue} label={qrLabel} maxSize={useQrSize(maxQrSize, minQrSize)} />
      <Column gap={8}>{children}</Column>
    </FadeInView>
  );
}

export function CodeSkeleton(): ReactNode {
  const { t } = useTranslation();
  const qrSize = useQrSize();
  return (
    <Column accessible aria-busy aria-label={t('common.loading')} align="center" gap={16} style={{ paddingTop: 12 }}>
      <Skeleton width={160} height={28} />
      <Skeleton width={220} height={12} />
      <Skeleton width={qrSize} height={qrSize} color="surface" />
      <Skeleton width="100%" height={52} color="surface" />
    </Column>
  );
}
