import { expect, it } from 'vitest';
import { findNextCase } from './queues.ts';

const FIRST_CASE = { id: 'first', submittedAt: '2027-01-04T15:00:00.000Z' };
const SECOND_CASE = { id: 'second', submittedAt: '2027-01-04T16:00:00.000Z' };
const THIRD_CASE = { id: 'third', submittedAt: '2027-01-04T17:00:00.000Z' };

it('continues after the current case, past one that was skipped', () => {
  expect(findNextCase([FIRST_CASE, SECOND_CASE, THIRD_CASE], SECOND_CASE)).toBe(THIRD_CASE);
});

it('returns to the oldest case after the newest', () => {
  expect(findNextCase([FIRST_CASE, SECOND_CASE, THIRD_CASE], THIRD_CASE)).toBe(FIRST_CASE);
});

it('finds no case if only the current one is pending', () => {
  expect(findNextCase([FIRST_CASE], FIRST_CASE)).toBeUndefined();
});
