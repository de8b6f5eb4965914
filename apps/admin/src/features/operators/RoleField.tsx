import { Radio, type RadioGroupProps, Stack } from '@mantine/core';
import { OPERATOR_ROLES } from '@wallet/api/console';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function RoleField(props: Omit<RadioGroupProps, 'children'>): ReactNode {
  const { t } = useTranslation(['operators', 'common']);
  return (
    <Radio.Group label={t('role')} {...props}>
      <Stack gap="sm" mt={6}>
        {OPERATOR_ROLES.map((role) => (
          <Radio
            key={role}
            value={role}
            label={t(`common:roles.${role}`)}
            description={t(`roleDescriptions.${role}`)}
          />
        ))}
      </Stack>
    </Radio.Group>
  );
}
