import type { AuditEvent } from '@wallet/api/console';
import { PAUSABLE_FEATURES } from '@wallet/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MissingValue } from '../../ui/cells.tsx';
import { Identifier } from '../../ui/Identifier.tsx';
import { useOperators } from '../operators/index.ts';

/** Names an operator or a service. Users stay ids, because an administrator has no access to their identities. */
export function EventTarget({ targetId }: Pick<AuditEvent, 'targetId'>): ReactNode {
  const { t } = useTranslation('pauses');
  const operator = useOperators().data?.find(({ id }) => id === targetId);
  const feature = PAUSABLE_FEATURES.find((name) => name === targetId);
  if (feature) {
    return t(`services.${feature}.name`);
  }
  return operator?.fullName ?? (targetId ? <Identifier value={targetId} /> : <MissingValue />);
}
