import { Group, Select, TextInput, type TextInputProps } from '@mantine/core';
import { useDebouncedCallback } from '@mantine/hooks';
import { AUDIT_ACTIONS } from '@wallet/api/console';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOperators } from '../operators/index.ts';
import type { AuditFilterState } from './use-audit-filters.ts';

const INPUT_DELAY_MS = 400;

interface DebouncedInputProps extends TextInputProps {
  appliedValue: string | undefined;
  onApply: (value: string) => void;
}

function DebouncedInput({ appliedValue = '', onApply, ...inputProps }: DebouncedInputProps): ReactNode {
  const [value, setValue] = useState(appliedValue);
  const applyValue = useDebouncedCallback(onApply, INPUT_DELAY_MS);
  useEffect(() => setValue(appliedValue), [appliedValue]);
  return (
    <TextInput
      {...inputProps}
      value={value}
      onChange={({ target }) => {
        setValue(target.value);
        applyValue(target.value);
      }}
      onBlur={() => applyValue.flush()}
    />
  );
}

export function AuditFilterBar({ filters, setFilter }: AuditFilterState): ReactNode {
  const { t } = useTranslation(['audit', 'common']);
  const { data: operators = [] } = useOperators();
  const selectProps = {
    searchable: true,
    clearable: true,
    flex: '1 1 11rem',
    placeholder: t('filters.any'),
    nothingFoundMessage: t('common:noMatches.title'),
    clearButtonProps: { 'aria-label': t('filters.clearOne') },
    comboboxProps: { shadow: 'md', width: 320, position: 'bottom-start' },
  } as const;

  return (
    <Group role="search" gap="sm" px="lg" py="md">
      <Select
        {...selectProps}
        label={t('common:operator')}
        data={operators.map(({ id, fullName }) => ({ value: id, label: fullName }))}
        value={filters.operatorId ?? null}
        onChange={(value) => setFilter('operatorId', value)}
      />
      <Select
        {...selectProps}
        label={t('action')}
        data={AUDIT_ACTIONS.map((action) => ({ value: action, label: t(`actions.${action}`) }))}
        value={filters.action ?? null}
        onChange={(value) => setFilter('action', value)}
      />
      <DebouncedInput
        label={t('target')}
        placeholder={t('filters.targetHint')}
        maxLength={100}
        flex="1.4 1 13rem"
        appliedValue={filters.targetId}
        onApply={(value) => setFilter('targetId', value)}
      />
      {(['firstDate', 'lastDate'] as const).map((name) => (
        <DebouncedInput
          key={name}
          type="date"
          label={t(`filters.${name}`)}
          max="2999-12-31"
          w={150}
          appliedValue={filters[name]}
          onApply={(value) => setFilter(name, value)}
        />
      ))}
    </Group>
  );
}
