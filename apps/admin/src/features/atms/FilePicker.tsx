import { Button, FileButton, Group, Paper } from '@mantine/core';
import { MAX_ATM_FILE_ROW_COUNT } from '@wallet/api/console';
import { groupDigits } from '@wallet/domain';
import { FileSpreadsheet, Upload } from 'lucide-react';
import { type DragEvent, type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextCell } from '../../ui/cells.tsx';
import { IconCircle } from '../../ui/IconCircle.tsx';

export function FilePicker({ fileName, onChoose }: { fileName?: string; onChoose: (file: File) => void }): ReactNode {
  const { t } = useTranslation('atmImport');
  const [isDragging, setIsDragging] = useState(false);
  const resetRef = useRef<() => void>(null);

  function chooseFile(file: File | null | undefined): void {
    if (file) {
      onChoose(file);
    }
    // Otherwise, choosing the same file again after correcting it would fire no event.
    resetRef.current?.();
  }

  function trackDrag(event: DragEvent): void {
    event.preventDefault();
    setIsDragging(event.type === 'dragover');
    if (event.type === 'drop') {
      chooseFile(event.dataTransfer.files[0]);
    }
  }

  return (
    <Paper
      radius="lg"
      px="lg"
      py={fileName ? 'md' : 36}
      bd={`1.5px dashed var(${isDragging ? '--color-primary' : '--mantine-color-default-border'})`}
      bg={isDragging ? 'var(--color-primaryTint)' : undefined}
      onDragOver={trackDrag}
      onDragLeave={trackDrag}
      onDrop={trackDrag}
    >
      <Group justify="space-between">
        <TextCell
          icon={<IconCircle icon={fileName ? FileSpreadsheet : Upload} size={44} />}
          title={fileName ?? t('dropFile')}
          caption={
            fileName ? t('notImportedYet') : t('fileLimits', { rowCount: groupDigits(String(MAX_ATM_FILE_ROW_COUNT)) })
          }
        />
        <FileButton accept=".csv,.txt,text/csv" resetRef={resetRef} onChange={chooseFile}>
          {(buttonProps) => (
            <Button variant={fileName ? 'default' : 'filled'} {...buttonProps}>
              {t(fileName ? 'chooseAnotherFile' : 'chooseFile')}
            </Button>
          )}
        </FileButton>
      </Group>
    </Paper>
  );
}
