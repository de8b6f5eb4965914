import { useMutation } from '@tanstack/react-query';
import { getErrorMessage, hasErrorCode } from '@wallet/api';
import { MAX_ATM_FILE_BYTES } from '@wallet/api/console';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/use-api.ts';
import { useLanguage } from '../../i18n/language.ts';
import { useDescribeError } from '../../i18n/use-describe-error.ts';
import { PATHS } from '../../routes/paths.ts';
import { Notice } from '../../ui/Notice.tsx';
import { Page } from '../../ui/Page.tsx';
import { PanelSkeleton } from '../../ui/skeletons.tsx';
import { FilePicker } from './FilePicker.tsx';
import { FormatPanel } from './FormatPanel.tsx';
import { ImportPreview } from './ImportPreview.tsx';

async function readBase64(file: File): Promise<string> {
  const bytes = new Uint8Array(await file.arrayBuffer());
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
}

export function AtmImportPage(): ReactNode {
  const { t } = useTranslation(['atmImport', 'atms']);
  const api = useApi();
  const language = useLanguage();
  const describeError = useDescribeError();
  const [file, setFile] = useState<File | null>(null);
  const preview = useMutation({
    // The result keeps the bytes, so the import sends what was previewed even if the file changes on disk.
    async mutationFn(chosenFile: File) {
      const fileBase64 = await readBase64(chosenFile);
      return { fileBase64, ...(await api.previewAtmImport({ fileBase64 })) };
    },
  });
  const isTooLarge = file !== null && file.size > MAX_ATM_FILE_BYTES;

  function describeFileError(error: Error | null): string {
    if (hasErrorCode(error, 'csv_missing_column')) {
      // The server gives the column's English name, but the page lists the columns in the operator's language.
      const columns: Record<string, { header: string }> = t('columns', { returnObjects: true });
      const { field = '' } = error.details;
      return getErrorMessage(error.code, language, { field: columns[field]?.header ?? field });
    }
    return isTooLarge ? getErrorMessage('csv_too_large', language) : describeError(error);
  }

  function chooseFile(chosenFile: File): void {
    setFile(chosenFile);
    preview.reset();
    if (chosenFile.size <= MAX_ATM_FILE_BYTES) {
      preview.mutate(chosenFile);
    }
  }

  return (
    <Page title={t('title')} description={t('description')} parent={{ title: t('atms:title'), path: PATHS.atms }}>
      <FilePicker fileName={file?.name} onChoose={chooseFile} />
      {(isTooLarge || preview.isError) && (
        <Notice tone="danger" title={t('unreadableFile')}>
          {describeFileError(preview.error)}
        </Notice>
      )}
      {preview.isPending && <PanelSkeleton lineCount={6} />}
      {preview.isSuccess && <ImportPreview {...preview.data} />}
      {(preview.isIdle || preview.isError) && <FormatPanel />}
    </Page>
  );
}
