import { TERMINAL_STATUSES } from '@wallet/domain';
import { z } from 'zod';
import { phoneSchema } from './auth.ts';
import { businessSummarySchema, displayNameSchema } from './businesses.ts';
import { idSchema } from './common.ts';
import { pauseSchema } from './pauses.ts';

export const terminalRequestSchema = z.object({ name: displayNameSchema });
export type TerminalRequest = z.infer<typeof terminalRequestSchema>;

export const terminalUpdateSchema = z.object({
  name: displayNameSchema.optional(),
  employeePhone: phoneSchema
    .nullish()
    .describe('Sends the SMS invite, or sends it again while it is unanswered. Null unassigns the terminal'),
  employeeName: displayNameSchema.nullish(),
  status: z
    .enum(['active', 'suspended', 'removed'])
    .optional()
    .describe('active ends a suspension; an unanswered invite then has the status invited again'),
});
export type TerminalUpdate = z.infer<typeof terminalUpdateSchema>;

export const terminalSchema = z.object({
  id: idSchema,
  businessId: idSchema,
  name: z.string(),
  employeePhone: z.string().nullable(),
  employeeName: z.string().nullable(),
  status: z.enum(TERMINAL_STATUSES),
});
export type Terminal = z.infer<typeof terminalSchema>;

/** A terminal as its employee sees it. Its status is invited, active or suspended. */
const assignedTerminalSchema = terminalSchema
  .pick({ id: true, name: true, employeeName: true, status: true })
  .extend({ businessName: z.string(), settlementCurrency: businessSummarySchema.shape.settlementCurrency });
export type AssignedTerminal = z.infer<typeof assignedTerminalSchema>;

export const cashierStatusSchema = z.object({
  access: z
    .enum(['unselected', 'active', 'suspended', 'removed'])
    .describe('The session’s access to its terminal. removed includes reassignment to someone else'),
  currentTerminal: assignedTerminalSchema.nullable().describe('Null if access is unselected or removed'),
  terminals: z.array(assignedTerminalSchema).describe('Every terminal that is assigned to the caller’s phone'),
  pauses: z.array(pauseSchema).optional().describe('The features that are paused for everyone'),
});
export type CashierStatus = z.infer<typeof cashierStatusSchema>;
