import { SegmentedControl } from '@mantine/core';
import type { ReactNode } from 'react';

interface SegmentedTabsProps<Value extends string> {
  label: string;
  options: { value: Value; label: ReactNode }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedTabs<Value extends string>({
  label,
  options,
  ...props
}: SegmentedTabsProps<Value>): ReactNode {
  return (
    <SegmentedControl
      aria-label={label}
      data={options}
      radius="xl"
      w="fit-content"
      bg="var(--color-neutralTint)"
      withItemsBorders={false}
      styles={{ label: { paddingInline: 14 } }}
      {...props}
    />
  );
}
