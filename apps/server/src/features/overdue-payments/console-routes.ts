import {
  manualResolutionSchema,
  overduePaymentSchema,
  pageQuerySchema,
  railStatusSchema,
  reasonRequestSchema,
  refusedAtmReportSchema,
  resolutionRequestSchema,
} from '@wallet/api/console';
import { buildPageSchema, emptyResponseSchema, idParamsSchema } from '@wallet/api/schemas';
import { getOperator } from '../../auth/access-control.ts';
import type { Context } from '../../context.ts';
import type { Server } from '../../http/server.ts';
import { getExternalPayment, listOverduePayments } from './overdue-payments.ts';
import { closeRefusedReport, listRefusedReports, proposeCorrection } from './refused-reports.ts';
import { approveResolution, getRailStatus, proposeResolution, rejectResolution } from './resolve-payment.ts';

export function registerOverduePaymentRoutes(server: Server, context: Context): void {
  server.get('/overdue-payments', {
    config: { roles: ['supportOperator'] },
    schema: {
      summary: 'List the overdue pending payments',
      querystring: pageQuerySchema,
      response: { 200: buildPageSchema(overduePaymentSchema) },
    },
    handler: (request) => listOverduePayments(context, request.query),
  });

  server.get('/overdue-payments/:id', {
    config: { roles: ['supportOperator'] },
    schema: { summary: 'Get an external payment', params: idParamsSchema, response: { 200: overduePaymentSchema } },
    handler: (request) => getExternalPayment(context.database, request.params.id),
  });

  server.get('/overdue-payments/:id/rail-status', {
    config: { roles: ['supportOperator'] },
    schema: { summary: 'Query the rail for a payment', params: idParamsSchema, response: { 200: railStatusSchema } },
    handler: (request) => getRailStatus(context, request.params.id),
  });

  server.post('/overdue-payments/:id/resolutions', {
    config: { roles: ['supportOperator'] },
    schema: {
      summary: 'Propose a manual settlement or release',
      params: idParamsSchema,
      body: resolutionRequestSchema,
      response: { 200: manualResolutionSchema },
    },
    handler: (request) => proposeResolution(context, getOperator(request), request.params.id, request.body),
  });

  server.post('/resolutions/:id/approve', {
    config: { roles: ['supportOperator'] },
    schema: { summary: 'Approve a proposal', params: idParamsSchema, response: { 200: manualResolutionSchema } },
    handler: (request) => approveResolution(context, getOperator(request), request.params.id),
  });

  server.post('/resolutions/:id/reject', {
    config: { roles: ['supportOperator'] },
    schema: {
      summary: 'Reject or withdraw a proposal',
      params: idParamsSchema,
      body: reasonRequestSchema,
      response: { 200: manualResolutionSchema },
    },
    handler: (request) => rejectResolution(context, getOperator(request), request.params.id, request.body.reason),
  });
}

export function registerRefusedReportRoutes(server: Server, context: Context): void {
  server.get('/refused-atm-reports', {
    config: { roles: ['supportOperator'] },
    schema: {
      summary: 'List the ATM reports that disagree with the ledger',
      querystring: pageQuerySchema,
      response: { 200: buildPageSchema(refusedAtmReportSchema) },
    },
    handler: (request) => listRefusedReports(context.database, request.query),
  });

  server.post('/refused-atm-reports/:id/resolutions', {
    config: { roles: ['supportOperator'] },
    schema: {
      summary: 'Propose to book a refused report',
      params: idParamsSchema,
      body: reasonRequestSchema,
      response: { 200: manualResolutionSchema },
    },
    handler: (request) => proposeCorrection(context, getOperator(request), request.params.id, request.body.reason),
  });

  server.post('/refused-atm-reports/:id/close', {
    config: { roles: ['supportOperator'] },
    schema: {
      summary: 'Close a refused report without booking it',
      params: idParamsSchema,
      body: reasonRequestSchema,
      response: { 200: emptyResponseSchema },
    },
    handler: async (request) => {
      await closeRefusedReport(context, getOperator(request), request.params.id, request.body.reason);
      return {};
    },
  });
}
