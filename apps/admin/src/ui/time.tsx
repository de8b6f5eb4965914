import { getStartOfLocalDate } from '@wallet/domain';
import { formatDate, formatDateTime, formatTime } from '@wallet/presentation';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServerTime } from '../api/server-clock.ts';
import { useLanguage } from '../i18n/language.ts';
import { TextCell } from './cells.tsx';

const DATE_LOCALES = { en: enUS, es };

interface TimeProps {
  /** An ISO 8601 timestamp. It is displayed in the country's time zone. */
  value: string;
}

export function DateTime({ value }: TimeProps): ReactNode {
  return <time dateTime={value}>{formatDateTime(new Date(value), useLanguage())}</time>;
}

export function DateOnly({ value }: TimeProps): ReactNode {
  return <time dateTime={value}>{formatDate(new Date(value), useLanguage())}</time>;
}

/** `date` has the form `YYYY-MM-DD`. */
export function CalendarDate({ date }: { date: string }): ReactNode {
  return <DateOnly value={getStartOfLocalDate(date).toISOString()} />;
}

/** The text is refreshed every `intervalMs`, so it does not count a shorter distance. */
export function RelativeTime({ value, intervalMs = 30_000 }: TimeProps & { intervalMs?: number }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const now = useServerTime(intervalMs);
  const distance = formatDistanceStrict(value, now, {
    addSuffix: true,
    roundingMethod: 'trunc',
    locale: DATE_LOCALES[language],
  });
  return (
    <time dateTime={value} title={formatDateTime(new Date(value), language)}>
      {Math.abs(now.getTime() - Date.parse(value)) < intervalMs ? t('justNow') : distance}
    </time>
  );
}

export function AgeCell({ value }: TimeProps): ReactNode {
  return <TextCell title={<RelativeTime value={value} />} caption={<DateTime value={value} />} />;
}

export function DateCell({ value }: TimeProps): ReactNode {
  return <TextCell title={<DateOnly value={value} />} caption={formatTime(new Date(value), useLanguage())} />;
}
