import type { AuditEvent } from '@wallet/api/console';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatSignedAmount } from '../../ui/Amount.tsx';
import { Fact, FactList } from '../../ui/FactList.tsx';
import { Inset } from '../../ui/Panel.tsx';

function formatValue(details: AuditEvent['details'], name: string): string {
  const value = details[name];
  if (typeof value === 'number' && name.endsWith('Cents')) {
    return formatSignedAmount(value, 'USD');
  }
  if (typeof value === 'number' && name === 'amount') {
    // A funding entry stores its currency, and a correction stores its source.
    return formatSignedAmount(value, details.currency === 'BTC' || details.source === 'node' ? 'BTC' : 'USD');
  }
  return String(value);
}

/** Shows every value of an event. One without a translated label keeps the name under which it was stored. */
export function RecordedValues({ details }: Pick<AuditEvent, 'details'>): ReactNode {
  const { t } = useTranslation('audit');
  const labels: Record<string, string> = t('valueLabels', { returnObjects: true });
  const names = Object.keys(details).filter((name) => details[name] !== null);
  return (
    names.length > 0 && (
      <Inset>
        <FactList>
          {names.map((name) => (
            <Fact key={name} label={labels[name] ?? name}>
              {formatValue(details, name)}
            </Fact>
          ))}
        </FactList>
      </Inset>
    )
  );
}
