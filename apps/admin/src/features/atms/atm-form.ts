import type { AtmSite } from '@wallet/api';
import { atmRequestSchema } from '@wallet/api/console';
import { parseCoordinate, parseOpeningHours } from '@wallet/domain';
import type { TFunction } from 'i18next';
import { z } from 'zod';

const ALL_DAY_HOURS = '00:00-24:00';
const DEFAULT_HOURS = '06:00-20:00';

export type AtmFormValues = Record<'name' | 'address' | 'lat' | 'lng' | 'opensAt' | 'closesAt', string> & {
  isOpenAllDay: boolean;
};

export function getInitialValues(site: AtmSite | undefined): AtmFormValues {
  const isOpenAllDay = site !== undefined && !parseOpeningHours(site.hours);
  // A time input has no 24:00.
  const [opensAt = '', closesAt = ''] = (site && !isOpenAllDay ? site.hours : DEFAULT_HOURS)
    .replace('24:00', '00:00')
    .split('-');
  const { name = '', address = '', lat = '', lng = '' } = site ?? {};
  return { name, address, lat: String(lat), lng: String(lng), opensAt, closesAt, isOpenAllDay };
}

/** Applies the API's rules to the form's values, with a translated message for each field that breaks one. */
export function buildAtmFormSchema(t: TFunction<'atms'>): z.ZodType<AtmSite> {
  return z
    .custom<AtmFormValues>()
    .transform(({ name, address, lat, lng, opensAt, closesAt, isOpenAllDay }, context) => {
      const hours = isOpenAllDay ? ALL_DAY_HOURS : `${opensAt}-${closesAt}`;
      const result = atmRequestSchema.safeParse({
        name,
        address,
        lat: parseCoordinate(lat),
        lng: parseCoordinate(lng),
        hours,
      });
      for (const { path } of result.error?.issues ?? []) {
        const field = path[0] as keyof AtmSite;
        context.addIssue({
          code: 'custom',
          path: [field === 'hours' ? 'closesAt' : field],
          message: t(`errors.${field}`),
        });
      }
      return result.data ?? z.NEVER;
    });
}
