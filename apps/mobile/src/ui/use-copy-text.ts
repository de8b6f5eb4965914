import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../device/device-services.ts';
import { useAnnouncement } from './use-announcement.ts';

const CONFIRMATION_DURATION_MS = 2000;

/** Copies `text` to the clipboard. `isCopied` stays true briefly, for a visual confirmation. */
export function useCopyText(text: string): { isCopied: boolean; copyText: () => void } {
  const { t } = useTranslation();
  const { clipboard, haptics } = useDevice();
  const [isCopied, setIsCopied] = useState(false);
  useAnnouncement(isCopied ? t('common.copied') : null);

  useEffect(() => {
    if (!isCopied) {
      return undefined;
    }
    const timeoutId = setTimeout(() => setIsCopied(false), CONFIRMATION_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [isCopied]);

  function copyText(): void {
    haptics.playFeedback('key');
    void clipboard.writeText(text).then(() => setIsCopied(true));
  }
  return { isCopied, copyText };
}
