import { type AuditQuery, auditQuerySchema } from '@wallet/api/console';
import { getStartOfLocalDate } from '@wallet/domain';
import { addHours } from 'date-fns/addHours';
import { useSearchParams } from 'react-router';
import { z } from 'zod';

const { operatorId, action } = auditQuerySchema.shape;
const dateSchema = z.iso.date().optional().catch(undefined);

/** A value that no filter control can display is dropped. */
const filtersSchema = z.object({
  operatorId: operatorId.catch(undefined),
  action: action.catch(undefined),
  targetId: z.string().optional(),
  firstDate: dateSchema,
  lastDate: dateSchema,
});
type AuditFilters = z.infer<typeof filtersSchema>;

export interface AuditFilterState {
  filters: AuditFilters;
  hasFilters: boolean;
  setFilter: (name: keyof AuditFilters, value: string | null) => void;
  clearFilters: () => void;
}

/** Keeps the filters in the address, so that a search can be reloaded and shared. */
export function useAuditFilters(): AuditFilterState {
  const [searchParams, setSearchParams] = useSearchParams();
  return {
    filters: filtersSchema.parse(Object.fromEntries(searchParams)),
    hasFilters: searchParams.size > 0,
    setFilter(name, value) {
      const entries = [...searchParams].filter(([otherName]) => otherName !== name);
      setSearchParams(value ? [...entries, [name, value]] : entries, { replace: true });
    },
    clearFilters: () => setSearchParams({}, { replace: true }),
  };
}

/** Both dates are inclusive calendar days in the country's time zone, which has no daylight saving time. */
export function buildAuditQuery({ firstDate, lastDate, ...filters }: AuditFilters): AuditQuery {
  return {
    ...filters,
    from: firstDate && getStartOfLocalDate(firstDate).toISOString(),
    to: lastDate && addHours(getStartOfLocalDate(lastDate), 24).toISOString(),
  };
}
