import { Button, Text } from '@mantine/core';
import { atmFileSchema, type AtmImportRow } from '@wallet/api/console';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { useApi } from '../../api/use-api.ts';
import { useRequestForm } from '../../forms/use-request-form.ts';
import { PATHS } from '../../routes/paths.ts';
import { MissingValue, TextCell } from '../../ui/cells.tsx';
import type { Column } from '../../ui/DataTable.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { showSuccess } from '../../ui/notifications.tsx';
import { PaginatedTable } from '../../ui/PaginatedTable.tsx';
import { Panel } from '../../ui/Panel.tsx';
import { StatusBadge } from '../../ui/StatusBadge.tsx';
import { OpeningHours } from './OpeningHours.tsx';

const ACTION_TONES = { invalid: 'danger', create: 'success', update: 'primary', unchanged: 'neutral' } as const;

interface ImportPreviewProps {
  fileBase64: string;
  rows: AtmImportRow[];
}

function countActions(rows: AtmImportRow[]): Record<AtmImportRow['action'], number> {
  const counts = { invalid: 0, create: 0, update: 0, unchanged: 0 };
  for (const { action } of rows) {
    counts[action] += 1;
  }
  return counts;
}

function RowDetails({ site, errors }: AtmImportRow): ReactNode {
  if (site) {
    const caption = (
      <>
        {site.lat}, {site.lng} · <OpeningHours hours={site.hours} />
      </>
    );
    return <TextCell title={site.address} caption={caption} />;
  }
  return errors.map(({ column, message }) => (
    <Text key={`${column}:${message}`} c="danger">
      {column && <b>{column}: </b>}
      {message}
    </Text>
  ));
}

function ImportSummary({ fileBase64, rows }: ImportPreviewProps): ReactNode {
  const { t } = useTranslation('atmImport');
  const navigate = useNavigate();
  const counts = countActions(rows);
  const { submission } = useRequestForm({
    initialValues: { fileBase64 },
    schema: atmFileSchema,
    sendRequest: useApi().importAtms,
    onSuccess(result) {
      showSuccess(t('success', countActions(result.rows)));
      void navigate(PATHS.atms);
    },
  });

  if (counts.invalid > 0) {
    return (
      <Notice tone="danger" title={t('invalidRows', { count: counts.invalid })}>
        {t('invalidRowsAdvice')}
      </Notice>
    );
  }
  if (counts.unchanged === rows.length) {
    return <Notice tone="neutral">{t('nothingToImport')}</Notice>;
  }
  const importForm = (
    <form onSubmit={submission.handleSubmit}>
      <Button type="submit" loading={submission.isSubmitting}>
        {t('submit', { count: counts.create + counts.update })}
      </Button>
    </form>
  );
  return (
    <>
      <Notice tone="primary" title={t('ready')} action={importForm}>
        {t('summary', counts)}
      </Notice>
      {submission.errorMessage && <Notice tone="danger">{submission.errorMessage}</Notice>}
    </>
  );
}

export function ImportPreview({ fileBase64, rows }: ImportPreviewProps): ReactNode {
  const { t } = useTranslation(['atmImport', 'common']);
  const columns: Column<AtmImportRow>[] = [
    { header: t('row'), width: 76, renderCell: ({ rowNumber }) => <Text c="dimmed">{rowNumber}</Text> },
    {
      header: t('common:rails.atm'),
      width: '28%',
      renderCell: ({ name }) => <Text fw={600}>{name || <MissingValue />}</Text>,
    },
    { header: t('common:details'), renderCell: (row) => <RowDetails {...row} /> },
    {
      header: t('result'),
      width: 150,
      renderCell: ({ action }) => <StatusBadge tone={ACTION_TONES[action]}>{t(`actions.${action}`)}</StatusBadge>,
    },
  ];
  // Errors come first, so that none is hidden on a later page.
  const tableRows = rows
    .map((row) => ({ ...row, id: String(row.rowNumber) }))
    .sort((first, second) => Number(second.action === 'invalid') - Number(first.action === 'invalid'));

  return (
    <>
      <ImportSummary fileBase64={fileBase64} rows={rows} />
      <Panel title={t('preview')} isFlush>
        <PaginatedTable label={t('preview')} columns={columns} rows={tableRows} />
      </Panel>
    </>
  );
}
