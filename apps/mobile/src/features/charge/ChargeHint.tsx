import type { ChargeRail } from '@wallet/domain';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FooterNote } from '../../ui/messages.tsx';
import { useIsCompact } from '../../ui/theme.ts';

/** Says why Charge is disabled until there is an amount, and then who can pay it. A short phone has no room for it. */
export const ChargeHint = memo(function ChargeHint({
  rail,
  hasAmount,
}: {
  rail: ChargeRail;
  hasAmount: boolean;
}): ReactNode {
  const { t } = useTranslation();
  return !useIsCompact() && <FooterNote message={t(hasAmount ? `charge.railHints.${rail}` : 'wallet.enterAmount')} />;
});
