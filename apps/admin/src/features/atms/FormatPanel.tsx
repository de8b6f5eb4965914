import { Button, Code } from '@mantine/core';
import { Download } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DataTable } from '../../ui/DataTable.tsx';
import { Panel } from '../../ui/Panel.tsx';

/** Excel reads a CSV file as UTF-8 only if it starts with this character. */
const BYTE_ORDER_MARK = '\uFEFF';

export function FormatPanel(): ReactNode {
  const { t } = useTranslation('atmImport');
  const fileColumns = Object.entries(t('columns', { returnObjects: true })).map(([id, texts]) => ({ id, ...texts }));
  const templateLines = [fileColumns.map(({ header }) => header), fileColumns.map(({ example }) => `"${example}"`)];
  const template = BYTE_ORDER_MARK + templateLines.map((cells) => `${cells.join()}\r\n`).join('');
  const downloadButton = (
    <Button
      component="a"
      href={`data:text/csv;charset=utf-8,${encodeURIComponent(template)}`}
      download={t('templateFileName')}
      variant="default"
      size="xs"
      leftSection={<Download size={14} />}
    >
      {t('downloadTemplate')}
    </Button>
  );
  return (
    <Panel title={t('format')} actions={downloadButton} isFlush>
      <DataTable
        label={t('format')}
        rows={fileColumns}
        columns={[
          { header: t('column'), width: '18%', renderCell: ({ header }) => <Code fz="xs">{header}</Code> },
          { header: t('content'), renderCell: ({ content }) => content },
          { header: t('example'), width: '32%', renderCell: ({ example }) => example },
        ]}
      />
    </Panel>
  );
}
