import type { AuditEvent } from '@wallet/api/console';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Fact, FactList } from '../../ui/FactList.tsx';
import { Identifier } from '../../ui/Identifier.tsx';
import { Inset } from '../../ui/Panel.tsx';
import { DETAIL_NAMESPACES, formatDetail } from './format-detail.ts';

/** Shows every detail of an event. One without a translated label keeps the name under which it was stored. */
export function EventDetails({ details }: Pick<AuditEvent, 'details'>): ReactNode {
  const { t } = useTranslation(DETAIL_NAMESPACES);
  const labels: Record<string, string> = t('detailLabels', { returnObjects: true });
  const names = Object.keys(details).filter((name) => details[name] !== null);
  return (
    names.length > 0 && (
      <Inset>
        <FactList>
          {names.map((name) => (
            <Fact key={name} label={labels[name] ?? name}>
              {name.endsWith('Id') ? <Identifier value={String(details[name])} /> : formatDetail(t, details, name)}
            </Fact>
          ))}
        </FactList>
      </Inset>
    )
  );
}
