import { ActionIcon, Menu } from '@mantine/core';
import { Ellipsis, type LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface RowMenuItem {
  label: string;
  icon: LucideIcon;
  isDestructive?: boolean;
  isHidden?: boolean;
  onSelect: () => void;
}

export function RowMenu({ rowName, items }: { rowName: string; items: RowMenuItem[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <Menu>
      <Menu.Target>
        <ActionIcon aria-label={t('rowActions', { name: rowName })} style={{ verticalAlign: 'middle' }}>
          <Ellipsis size={18} />
        </ActionIcon>
      </Menu.Target>
      <Menu.Dropdown miw={200}>
        {items
          .filter(({ isHidden }) => !isHidden)
          .map(({ label, icon: Icon, isDestructive, onSelect }) => (
            <Menu.Item
              key={label}
              color={isDestructive ? 'danger' : undefined}
              leftSection={<Icon size={16} />}
              onClick={onSelect}
            >
              {label}
            </Menu.Item>
          ))}
      </Menu.Dropdown>
    </Menu>
  );
}
