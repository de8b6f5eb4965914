import {
  buildPageSchema,
  businessRequestSchema,
  businessSchema,
  businessSummarySchema,
  businessUpdateSchema,
  businessVerificationRequestSchema,
  businessVerificationSchema,
  idParamsSchema,
} from '@wallet/api/schemas';
import { getSession } from '../../auth/access-control.ts';
import type { Context } from '../../context.ts';
import type { Server } from '../../http/server.ts';
import { PHOTO_BODY_LIMIT_BYTES } from '../kyc/index.ts';
import { findBusiness, loadBusiness, requireBusinessById } from './businesses.ts';
import { createBusiness } from './create-business.ts';
import { getVerification, requestVerification } from './request-verification.ts';
import { updateBusiness } from './update-business.ts';

function registerVerificationRoutes(server: Server, context: Context): void {
  const { database } = context;

  server.get('/businesses/:id/verification', {
    config: { roles: ['user'] },
    schema: {
      summary: 'Get the state of a business’s verification',
      params: idParamsSchema,
      response: { 200: businessVerificationSchema },
    },
    handler: async (request) =>
      getVerification(database, await requireBusinessById(database, getSession(request), request.params.id)),
  });

  server.post('/businesses/:id/verification', {
    config: { roles: ['user'] },
    bodyLimit: PHOTO_BODY_LIMIT_BYTES,
    schema: {
      summary: 'Request the verification of a business',
      params: idParamsSchema,
      body: businessVerificationRequestSchema,
      response: { 200: businessVerificationSchema },
    },
    handler: async (request) => {
      const { id } = await requireBusinessById(database, getSession(request), request.params.id);
      return requestVerification(context, id, request.body);
    },
  });
}

export function registerBusinessRoutes(server: Server, context: Context): void {
  server.post('/businesses', {
    config: { roles: ['user'] },
    schema: { summary: 'Create a business', body: businessRequestSchema, response: { 200: businessSchema } },
    handler: (request) => createBusiness(context, getSession(request), request.body),
  });

  server.get('/businesses', {
    config: { roles: ['user'] },
    schema: {
      summary: 'List the caller’s business, without its tax ID',
      response: { 200: buildPageSchema(businessSummarySchema) },
    },
    handler: async (request) => {
      const business = await findBusiness(context.database, getSession(request));
      return { items: business ? [await loadBusiness(context, business)] : [], nextCursor: null };
    },
  });

  server.get('/businesses/:id', {
    config: { roles: ['user'] },
    schema: { summary: 'Get a business', params: idParamsSchema, response: { 200: businessSchema } },
    handler: async (request) =>
      loadBusiness(context, await requireBusinessById(context.database, getSession(request), request.params.id)),
  });

  server.patch('/businesses/:id', {
    config: { roles: ['user'] },
    schema: {
      summary: 'Edit a business',
      params: idParamsSchema,
      body: businessUpdateSchema,
      response: { 200: businessSchema },
    },
    handler: (request) => updateBusiness(context, getSession(request), request.params.id, request.body),
  });

  registerVerificationRoutes(server, context);
}
