import { Group, Modal, Text } from '@mantine/core';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

export interface DialogProps {
  title: string;
  description?: ReactNode;
  /** Whether Escape closes the dialog. */
  isDismissible?: boolean;
  onClose: () => void;
  children?: ReactNode;
}

/** A modal dialog that is open while it is mounted. It returns the focus to the control that opened it. */
export function Dialog({ title, description, isDismissible = true, onClose, children }: DialogProps): ReactNode {
  const { t } = useTranslation();
  const [opener] = useState(document.activeElement as HTMLElement | null);
  useEffect(() => () => opener?.focus(), [opener]);
  return (
    <Modal
      opened
      onClose={onClose}
      title={title}
      closeOnEscape={isDismissible}
      // The second click of a double click on the opener lands on the overlay.
      closeOnClickOutside={false}
      // A portal would stay visible when an expired session hides the page.
      withinPortal={false}
      closeButtonProps={{ 'aria-label': t('close'), radius: 'xl' }}
      overlayProps={{ bg: 'var(--color-overlay)' }}
      size={500}
      yOffset="12dvh"
      padding={24}
      radius={20}
      styles={{
        inner: { left: 0 },
        content: { border: '1px solid var(--mantine-color-default-border)' },
        header: { paddingBottom: 8, minHeight: 0, gap: 12 },
        title: { fontSize: 'var(--mantine-font-size-lg)', fontWeight: 600, lineHeight: 1.3, minWidth: 0 },
      }}
    >
      <Text c="dimmed" mb="lg">
        {description}
      </Text>
      {children}
    </Modal>
  );
}

export function DialogActions({ children }: { children: ReactNode }): ReactNode {
  return (
    <Group justify="flex-end" gap="xs" mt={8}>
      {children}
    </Group>
  );
}
