import type { Atm } from '@wallet/api';
import { getStartOfLocalDay, isWithinOpeningHours, parseOpeningHours } from '@wallet/domain';
import { type ColorName, formatTime } from '@wallet/presentation';
import { addMinutes } from 'date-fns/addMinutes';
import getDistanceMeters from 'haversine-distance';
import { useTranslation } from 'react-i18next';
import { useServerClock } from '../../api/server-clock.ts';
import type { Coordinates } from '../../device/map-services.ts';
import { useLanguage } from '../../i18n/language.ts';

const AVAILABILITY_COLORS = {
  cashAvailable: 'success',
  depositsOnly: 'warning',
  closed: 'warning',
  outOfService: 'danger',
} satisfies Record<string, ColorName>;

interface AtmDescription {
  availability: string;
  availabilityColor: ColorName;
  hours: string;
  /** Undefined without the user's position. */
  distance: string | undefined;
}

function getAvailability(atm: Atm, now: Date): keyof typeof AVAILABILITY_COLORS {
  // A machine that is switched off overnight sends no heartbeat, so `isInService` is also false then.
  if (!isWithinOpeningHours(atm.hours, now)) {
    return 'closed';
  }
  if (!atm.isInService) {
    return 'outOfService';
  }
  return atm.cashAvailable ? 'cashAvailable' : 'depositsOnly';
}

/** Returns true if the machine can dispense cash now. */
export function useHasCashNow(atm: Atm): boolean {
  return getAvailability(atm, useServerClock().getNow()) === 'cashAvailable';
}

function formatDistance(meters: number): string {
  const roundedMeters = Math.ceil(meters / 10) * 10;
  return roundedMeters < 1000
    ? `${roundedMeters}\u00A0m`
    : `${(meters / 1000).toFixed(meters < 10_000 ? 1 : 0)}\u00A0km`;
}

export function useAtmDescription(atm: Atm, position: Coordinates | undefined): AtmDescription {
  const { t } = useTranslation();
  const language = useLanguage();
  const now = useServerClock().getNow();
  const availability = getAvailability(atm, now);
  const range = parseOpeningHours(atm.hours);

  function formatMinute(minute: number): string {
    return formatTime(addMinutes(getStartOfLocalDay(now), minute), language).replace(':00', '');
  }

  return {
    availability: t(`atms.availability.${availability}`),
    availabilityColor: AVAILABILITY_COLORS[availability],
    hours: range ? `${formatMinute(range.openingMinute)}–${formatMinute(range.closingMinute)}` : t('atms.allDay'),
    distance: position && formatDistance(getDistanceMeters(position, atm)),
  };
}
