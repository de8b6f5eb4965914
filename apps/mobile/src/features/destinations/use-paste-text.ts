import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/device-services.ts';

interface ClipboardPaste {
  pasteText: () => void;
  clearError: () => void;
  errorMessage: string | null;
}

/** Passes the clipboard's text to `onText`. iOS reports a denied paste as an empty clipboard. */
export function usePasteText(onText: (text: string) => void): ClipboardPaste {
  const { t } = useTranslation();
  const { clipboard } = useDevice();
  const clipboardRead = useMutation({ mutationFn: async () => (await clipboard.readText()).trim() });
  return {
    pasteText: () => clipboardRead.mutate(undefined, { onSuccess: (text) => text !== '' && onText(text) }),
    clearError: clipboardRead.reset,
    errorMessage: clipboardRead.isError || clipboardRead.data === '' ? t('send.nothingToPaste') : null,
  };
}
