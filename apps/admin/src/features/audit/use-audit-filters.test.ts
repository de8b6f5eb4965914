import { expect, it } from 'vitest';
import { buildAuditQuery } from './use-audit-filters.ts';

it('covers both dates completely in the country’s time zone', () => {
  expect(buildAuditQuery({ firstDate: '2027-01-04', lastDate: '2027-01-05' })).toEqual({
    from: '2027-01-04T06:00:00.000Z',
    to: '2027-01-06T06:00:00.000Z',
  });
});
