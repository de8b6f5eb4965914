import {
  businessCaseDetailsSchema,
  businessCaseSchema,
  businessDecisionSchema,
  identityDecisionSchema,
  kycCaseDetailsSchema,
  kycCaseSchema,
  photoParamsSchema,
  photoSchema,
  queueQuerySchema,
  recoveryCaseSchema,
} from '@wallet/api/console';
import { buildPageSchema, emptyResponseSchema, idParamsSchema } from '@wallet/api/schemas';
import { getOperator } from '../../auth/access-control.ts';
import type { Context } from '../../context.ts';
import type { Server } from '../../http/server.ts';
import { decideBusiness, listBusinessCases } from '../businesses/index.ts';
import { decideKyc, listKycCases } from '../kyc/index.ts';
import { decideRecovery, getRecoveryCase, listRecoveryCases } from '../recovery/index.ts';
import { viewBusinessCase, viewBusinessPhoto, viewKycCase, viewKycPhoto, viewRecoveryPhoto } from './view-case.ts';

function registerKycCaseRoutes(server: Server, context: Context): void {
  server.get('/kyc-cases', {
    config: { roles: ['supportOperator'] },
    schema: {
      summary: 'List the pending KYC cases',
      querystring: queueQuerySchema,
      response: { 200: buildPageSchema(kycCaseSchema) },
    },
    handler: (request) => listKycCases(context, request.query),
  });

  server.get('/kyc-cases/:id', {
    config: { roles: ['supportOperator'] },
    schema: { summary: 'Get a KYC case', params: idParamsSchema, response: { 200: kycCaseDetailsSchema } },
    handler: (request) => viewKycCase(context, getOperator(request), request.params.id),
  });

  server.get('/kyc-cases/:id/photos/:kind', {
    config: { roles: ['supportOperator'] },
    schema: { summary: 'Get a photo of a KYC case', params: photoParamsSchema, response: { 200: photoSchema } },
    handler: (request) => viewKycPhoto(context, getOperator(request), request.params.id, request.params.kind),
  });

  server.post('/kyc-cases/:id/decision', {
    config: { roles: ['supportOperator'] },
    schema: {
      summary: 'Decide a KYC case',
      params: idParamsSchema,
      body: identityDecisionSchema,
      response: { 200: emptyResponseSchema },
    },
    handler: async (request) => {
      await decideKyc(context, request.params.id, request.body, getOperator(request));
      return {};
    },
  });
}

function registerRecoveryCaseRoutes(server: Server, context: Context): void {
  server.get('/recovery-cases', {
    config: { roles: ['supportOperator'] },
    schema: {
      summary: 'List the pending recovery cases',
      querystring: queueQuerySchema,
      response: { 200: buildPageSchema(recoveryCaseSchema) },
    },
    handler: (request) => listRecoveryCases(context, request.query),
  });

  server.get('/recovery-cases/:id', {
    config: { roles: ['supportOperator'] },
    schema: { summary: 'Get a recovery case', params: idParamsSchema, response: { 200: recoveryCaseSchema } },
    handler: (request) => getRecoveryCase(context, request.params.id),
  });

  server.get('/recovery-cases/:id/photos/:kind', {
    config: { roles: ['supportOperator'] },
    schema: { summary: 'Get a photo of a recovery case', params: photoParamsSchema, response: { 200: photoSchema } },
    handler: (request) => viewRecoveryPhoto(context, getOperator(request), request.params.id, request.params.kind),
  });

  server.post('/recovery-cases/:id/decision', {
    config: { roles: ['supportOperator'] },
    schema: {
      summary: 'Decide a recovery case',
      params: idParamsSchema,
      body: identityDecisionSchema,
      response: { 200: emptyResponseSchema },
    },
    handler: async (request) => {
      await decideRecovery(context, request.params.id, request.body, getOperator(request));
      return {};
    },
  });
}

function registerBusinessCaseRoutes(server: Server, context: Context): void {
  server.get('/business-cases', {
    config: { roles: ['supportOperator'] },
    schema: {
      summary: 'List the pending business cases, without their tax IDs',
      querystring: queueQuerySchema,
      response: { 200: buildPageSchema(businessCaseSchema) },
    },
    handler: (request) => listBusinessCases(context, request.query),
  });

  server.get('/business-cases/:id', {
    config: { roles: ['supportOperator'] },
    schema: { summary: 'Get a business case', params: idParamsSchema, response: { 200: businessCaseDetailsSchema } },
    handler: (request) => viewBusinessCase(context, getOperator(request), request.params.id),
  });

  server.get('/business-cases/:id/photo', {
    config: { roles: ['supportOperator'] },
    schema: { summary: 'Get the photo of a business case', params: idParamsSchema, response: { 200: photoSchema } },
    handler: (request) => viewBusinessPhoto(context, getOperator(request), request.params.id),
  });

  server.post('/business-cases/:id/decision', {
    config: { roles: ['supportOperator'] },
    schema: {
      summary: 'Decide a business case',
      params: idParamsSchema,
      body: businessDecisionSchema,
      response: { 200: emptyResponseSchema },
    },
    handler: async (request) => {
      await decideBusiness(context, request.params.id, request.body, getOperator(request));
      return {};
    },
  });
}

export function registerReviewRoutes(server: Server, context: Context): void {
  registerKycCaseRoutes(server, context);
  registerRecoveryCaseRoutes(server, context);
  registerBusinessCaseRoutes(server, context);
}
