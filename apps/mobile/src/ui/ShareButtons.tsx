import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../device/device-services.ts';
import { Button } from './Button.tsx';
import { Row } from './layout.tsx';
import { useCopyText } from './use-copy-text.ts';

interface ShareButtonsProps {
  /** Copied exactly, so that it can be pasted into a wallet. */
  text: string;
  /** Defaults to `text`. */
  sharedText?: string;
}

/** The Copy and Share buttons below a QR code. */
export function ShareButtons({ text, sharedText = text }: ShareButtonsProps): ReactNode {
  const { t } = useTranslation();
  const { sharing } = useDevice();
  const { isCopied, copyText } = useCopyText(text);
  return (
    <Row gap={12}>
      <Button
        fillsWidth
        variant="secondary"
        icon={isCopied ? Check : Copy}
        label={t(isCopied ? 'common.copied' : 'common.copy')}
        onPress={copyText}
      />
      <Button fillsWidth icon={Share} label={t('common.share')} onPress={() => void sharing.shareText(sharedText)} />
    </Row>
  );
}
